import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { Heading } from '@/components/ui/Text';

export function HomeScreen(): ReactElement {
  return (
    <Screen title="Veteran Fitness">
      <Heading>Fits you</Heading>
    </Screen>
  );
}
