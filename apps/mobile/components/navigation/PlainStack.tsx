import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** A stack without headers, as each `Screen` draws its own. */
export function PlainStack({ children }: PropsWithChildren): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  return <Stack screenOptions={{ headerShown: false, animation }}>{children}</Stack>;
}
