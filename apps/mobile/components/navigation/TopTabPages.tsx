import { TopTabs, type MaterialTopTabBarProps } from 'expo-router/js-top-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Scene } from '@/components/ui/Screen';
import { FixedBar, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { classes } from '@/lib/theme';

interface TopTabPagesProps {
  /** Each page's route file and label, in order. */
  pages: { name: string; label: string }[];
}

/** Swipeable pages under a row of labels, for a layout route. */
export function TopTabPages({ pages }: TopTabPagesProps): ReactElement {
  const renderLabels = ({ state, navigation }: MaterialTopTabBarProps): ReactElement => (
    <View role="tablist" className="flex-row flex-wrap border-b border-line">
      {pages.map(({ name, label }) => {
        const active = state.routes[state.index]?.name === name;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={active}
            className={classes(
              'min-w-[50%] grow items-center justify-center border-b-2 px-2',
              active ? 'border-accent' : 'border-transparent',
            )}
            onPress={() => navigation.navigate(name)}
          >
            <FixedBar value>
              <Text variant="strong" tone={active ? 'accent' : 'muted'}>
                {label}
              </Text>
            </FixedBar>
          </Touchable>
        );
      })}
    </View>
  );

  return (
    <TopTabs
      tabBar={renderLabels}
      screenOptions={{ lazy: true, animationEnabled: !useReducedMotion() }}
      screenLayout={({ children }: { children: ReactElement }) => <Scene>{children}</Scene>}
    >
      {pages.map(({ name }) => (
        <TopTabs.Screen key={name} name={name} />
      ))}
    </TopTabs>
  );
}
