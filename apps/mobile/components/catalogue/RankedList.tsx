import type { ReactElement } from 'react';
import { List, type ListProps } from '@/components/ui/List';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

const PADDING = { paddingHorizontal: 16, paddingBottom: 16 };
// A new ranking should show its best item, not chase the row that used to be first.
const DO_NOT_FOLLOW_ROWS = { disabled: true };
// Every row that is kept ready is redrawn at each keystroke. FlashList keeps twice this many points ready.
const DRAW_DISTANCE = 150;

interface RankedListProps<Item> extends ListProps<Item> {
  refresh: () => Promise<unknown>;
}

export function RankedList<Item>({ refresh, ...props }: RankedListProps<Item>): ReactElement {
  return (
    <List
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={DO_NOT_FOLLOW_ROWS}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      {...usePullToRefresh(refresh)}
      {...props}
    />
  );
}
