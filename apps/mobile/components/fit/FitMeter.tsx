import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export const FitMeter = memo(function FitMeter({
  score,
  outOf,
}: {
  score: number;
  outOf: number;
}): ReactElement {
  return (
    <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
      <View className="flex-row gap-0.5">
        {Array.from({ length: outOf }, (_, point) => (
          <View key={point} className={`h-2 w-3.5 rounded-full ${point < score ? 'bg-accent' : 'bg-line'}`} />
        ))}
      </View>
      <Text variant="label" tone={score === outOf ? 'accent' : 'muted'}>
        {`Fit ${score} of ${outOf}`}
      </Text>
    </View>
  );
});
