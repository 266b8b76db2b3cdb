import { formatClock, spokenDuration, timelineOf, type WorkoutPlan } from '@veteran-fitness/core/workout';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { goBack } from '@/components/ui/Screen';
import { FixedBar, Heading, Text } from '@/components/ui/Text';
import { usePlayer } from '@/stores/player';

/** With more exercises than this, their segments would be too thin to see. */
const MOST_SEGMENTS = 24;

/** The whole workout at a glance: its title, the time left and a segment for each exercise. */
export function PlayerHeader({ plan }: { plan: WorkoutPlan }): ReactElement {
  const secondsLeft = usePlayer((state) => state.view?.totalSecondsLeft ?? 0);
  const positionMs = usePlayer((state) => state.view?.positionMs ?? 0);
  const exercises = timelineOf(plan).filter((step) => step.kind === 'exercise');
  return (
    <View>
      <View className="flex-row items-center gap-2 py-1 pl-1 pr-4">
        <IconButton label="Pause and go back" icon={ChevronDown} onPress={goBack} />
        <FixedBar value>
          <Heading level={1} variant="label" className="flex-1">
            {plan.title}
          </Heading>
          <Text
            role="timer"
            aria-label={`${spokenDuration(secondsLeft)} left in the workout`}
            tone="muted"
            variant="label"
            className="shrink-0 font-regular"
          >
            {formatClock(secondsLeft)} left
          </Text>
        </FixedBar>
      </View>
      <View aria-hidden className="flex-row px-4" style={{ gap: exercises.length > MOST_SEGMENTS ? 0 : 4 }}>
        {exercises.map(({ index, startMs, endMs }) => (
          <View key={index} className="h-1.5 flex-1 overflow-hidden rounded-full bg-line">
            <View
              className="h-full bg-accent"
              style={{
                width: `${100 * Math.min(1, Math.max(0, (positionMs - startMs) / (endMs - startMs)))}%`,
              }}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
