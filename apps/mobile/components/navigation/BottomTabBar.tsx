import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { NoticeBar } from '@/components/community/NoticeBar';
import { WorkoutBar } from '@/components/player/WorkoutBar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { classes } from '@/lib/theme';

const TABS: { name: string; label: string; icon: LucideIcon }[] = [
  { name: 'index', label: 'Home', icon: House },
  { name: 'library', label: 'Library', icon: LibraryBig },
  { name: 'progress', label: 'Progress', icon: CalendarCheck },
  { name: 'community', label: 'Community', icon: UsersRound },
  { name: 'profile', label: 'Profile', icon: UserRound },
];

function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
}

export function BottomTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  if (useKeyboardShown()) return null;
  return (
    <View role="navigation" className="border-t border-line bg-page" style={{ paddingBottom: insets.bottom }}>
      <NoticeBar />
      <WorkoutBar />
      <View role="tablist" className="flex-row">
        {TABS.map(({ name, label, icon }) => {
          const active = state.routes[state.index]?.name === name;
          const tone = active ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={active}
              className="grow items-center pb-1.5 pt-2"
              onPress={() => navigation.navigate(name)}
            >
              <View className={classes('rounded-full px-3 py-1', active && 'bg-tint')}>
                <Icon shape={icon} tone={tone} />
              </View>
              {/* As in the system's own tab bars, five labels have no room to grow. */}
              <Text
                tone={tone}
                maxFontSizeMultiplier={1.1}
                className={classes('text-[14px] leading-[18px]', active && 'font-strong')}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
