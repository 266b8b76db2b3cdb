import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function Avatar({ name }: { name: string }): ReactElement {
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map((word) => Array.from(word)[0])
    .join('');
  return (
    <View aria-hidden className="h-11 w-11 items-center justify-center rounded-full bg-tint">
      <Text tone="accent" allowFontScaling={false} className="font-strong text-[16px] leading-[22px]">
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}
