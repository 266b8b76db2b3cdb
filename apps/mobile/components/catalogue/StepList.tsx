import { durationLabel } from '@veteran-fitness/core/contract';
import type { Step } from '@veteran-fitness/core/ranking';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Thumbnail } from './Thumbnail';

interface StepListProps {
  steps: Step[];
  /** Something to show under a step, such as what it replaces. */
  noteFor?: (step: Step, position: number) => ReactNode;
}

/** A workout's exercises in order. Each opens its own page. */
export function StepList({ steps, noteFor }: StepListProps): ReactElement {
  return (
    <View role="list">
      {steps.map((step, position) => (
        <View key={position} role="listitem" className="border-t border-line">
          <Touchable
            className="flex-row flex-wrap items-center gap-3 py-2"
            onPress={() => router.push(`/exercise/${step.exercise.id}`)}
          >
            <Thumbnail exercise={step.exercise} size={56} />
            <View className="shrink grow basis-[10rem] gap-0.5">
              <Text variant="strong">{`${position + 1}. ${step.exercise.title}`}</Text>
              <Text variant="detail" tone="muted">
                {durationLabel(step.exercise.duration_sec)}
                {step.rest_sec > 0 && `, then rest ${durationLabel(step.rest_sec)}`}
              </Text>
              {noteFor?.(step, position)}
            </View>
          </Touchable>
        </View>
      ))}
    </View>
  );
}
