import { placeOf } from '@veteran-fitness/core/workout';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { FixedBar, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePlayer } from '@/stores/player';

/** Sits above the tabs while a workout is in progress, also after a restart. */
export function WorkoutBar(): ReactElement | null {
  const title = usePlayer((state) => state.workout?.plan.title);
  const place = usePlayer(({ view }) => (view?.step ? placeOf(view.step) : 'Finished'));
  if (title === undefined) return null;
  return (
    <Touchable
      aria-label={`Resume workout: ${title}, ${place}`}
      className="flex-row items-center gap-3 bg-accent px-4 py-2"
      onPress={() => router.navigate('/player')}
    >
      <Icon shape={CirclePause} tone="on-accent" size={28} />
      <View className="flex-1">
        <FixedBar value>
          <Text variant="label" tone="on-accent">
            Resume
          </Text>
          <Text variant="caption" tone="on-accent">
            {place} · {title}
          </Text>
        </FixedBar>
      </View>
      <Icon shape={ChevronRight} tone="on-accent" />
    </Touchable>
  );
}
