import type { Situation } from '@veteran-fitness/core/contract';
import { exerciseFit, exerciseSentence } from '@veteran-fitness/core/ranking';
import type { Exercise } from '@veteran-fitness/core/schemas/catalogue';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { FitBadges } from '@/components/fit/FitBadges';
import { Text } from '@/components/ui/Text';
import { SummaryButton } from '@/components/ui/SummaryButton';
import { exerciseFacts } from './facts';
import { Thumbnail } from './Thumbnail';

interface ExerciseRowProps {
  exercise: Exercise;
  situation: Situation;
}

export const ExerciseRow = memo(function ExerciseRow({
  exercise,
  situation,
}: ExerciseRowProps): ReactElement {
  const fit = exerciseFit(exercise, situation);
  return (
    <SummaryButton
      testID="exercise-row"
      sentence={exerciseSentence(exercise, fit)}
      className="flex-row flex-wrap gap-3 border-b border-line py-3"
      onPress={() => router.push(`/exercise/${exercise.id}`)}
    >
      <Thumbnail exercise={exercise} />
      <View className="grow basis-[11rem] gap-1 shrink">
        <Text variant="strong">{exercise.title}</Text>
        <Text variant="detail" tone="muted">
          {exerciseFacts(exercise, fit)}
        </Text>
        <FitBadges fit={fit} />
      </View>
    </SummaryButton>
  );
});
