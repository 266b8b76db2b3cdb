import * as Progress from '@rn-primitives/progress';
import { formatClock, placeOf, spokenDuration, type Step } from '@veteran-fitness/core/workout';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { Heading, Text } from '@/components/ui/Text';
import { classes } from '@/lib/theme';
import { usePlayer } from '@/stores/player';

// Already large, so it grows only as far as body text does at 200%, which leaves room for the video.
const LARGE_TEXT = {
  maxFontSizeMultiplier: 1.3,
  className: 'text-center web:text-[length:max(28px,1.125rem)] web:leading-[1.2]',
};

/** The part that is read from across the room: how long, and at what. */
export function StepCountdown({ step, paused }: { step: Step; paused: boolean }): ReactElement {
  const lengthSec = (step.endMs - step.startMs) / 1000;
  const secondsLeft = usePlayer((state) => Math.min(state.view?.stepSecondsLeft ?? 0, lengthSec));
  const { width, height } = useWindowDimensions();
  // As large as the screen allows, so the system's text size has nothing to add.
  const fontSize = Math.min(width * (lengthSec < 600 ? 0.36 : 0.29), height * 0.16, 180);
  const resting = step.kind === 'rest';
  const restTitle = step.nextExercise ? `Next: ${step.nextExercise.title}` : 'Nearly done';

  return (
    <View className="gap-2">
      <View>
        <Text variant="title" tone={paused ? 'ink' : 'accent'} {...LARGE_TEXT}>
          {paused ? 'Paused' : resting ? 'Rest' : placeOf(step)}
        </Text>
        <Text
          role="timer"
          aria-label={`${spokenDuration(secondsLeft)} left`}
          allowFontScaling={false}
          tone={paused ? 'muted' : resting ? 'accent' : 'ink'}
          className="text-center font-strong"
          style={{ fontSize, lineHeight: fontSize, fontVariant: ['tabular-nums'] }}
        >
          {formatClock(secondsLeft)}
        </Text>
      </View>
      <Progress.Root
        aria-label="Time left in this step"
        value={secondsLeft}
        max={lengthSec}
        className="h-3 overflow-hidden rounded-full bg-line"
      >
        <Progress.Indicator
          className={classes('h-full rounded-full', paused ? 'bg-edge' : 'bg-accent')}
          style={{ width: `${(100 * secondsLeft) / lengthSec}%` }}
        />
      </Progress.Root>
      {/* A browser reads this region when the step changes. Phones are told by `useStepCues`. */}
      <View aria-live={Platform.OS === 'web' ? 'polite' : 'off'} className="pt-1">
        <Heading variant="title" {...LARGE_TEXT}>
          {resting ? restTitle : step.exercise.title}
        </Heading>
      </View>
    </View>
  );
}
