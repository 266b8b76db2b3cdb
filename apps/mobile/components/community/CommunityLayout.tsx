import type { ReactElement } from 'react';
import { GetHelpButton } from '@/components/help/GetHelpButton';
import { TopTabPages } from '@/components/navigation/TopTabPages';
import { Screen } from '@/components/ui/Screen';

const PAGES = [
  { name: 'index', label: 'Feed' },
  { name: 'chat', label: 'Chat' },
];

export function CommunityLayout(): ReactElement {
  return (
    <Screen title="Community" action={<GetHelpButton />} scroll={false}>
      <TopTabPages pages={PAGES} />
    </Screen>
  );
}
