import { instructionSteps } from '@veteran-fitness/core/contract';
import type { Exercise } from '@veteran-fitness/core/schemas/catalogue';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

export function Instructions({ exercise }: { exercise: Exercise }): ReactElement {
  return (
    <View className="gap-3">
      {instructionSteps(exercise.instructions).map((step, index) => (
        <View key={index} className="flex-row gap-3">
          <Text variant="strong" tone="accent" className="shrink-0">
            {index + 1}
          </Text>
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
      {exercise.easier_way && <Notice message={`Easier way: ${exercise.easier_way}`} />}
      {exercise.caution && <Notice kind="warning" message={exercise.caution} />}
    </View>
  );
}
