import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from './Touchable';

interface SummaryButtonProps {
  /** All that a screen reader says for it. It starts with the words that are shown first. */
  sentence: string;
  onPress: () => void;
  className?: string;
  testID?: string;
  children: ReactNode;
}

/** A card or row of many parts that is pressed, and read aloud, as one. */
export function SummaryButton({
  sentence,
  onPress,
  className,
  testID,
  children,
}: SummaryButtonProps): ReactElement {
  return (
    <View testID={testID}>
      <View aria-hidden className={className}>
        {children}
      </View>
      <Touchable
        aria-label={sentence}
        className="absolute inset-0 rounded-lg active:bg-ink active:opacity-10"
        onPress={onPress}
      />
    </View>
  );
}
