import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

const PADDING = { paddingHorizontal: 16, paddingBottom: 16 };
// A new ranking should show its best item, not chase the row that used to be first.
const DO_NOT_FOLLOW_ROWS = { disabled: true };

interface RankedListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  refresh: () => Promise<unknown>;
}

export function RankedList<Item>({ refresh, ...props }: RankedListProps<Item>): ReactElement {
  return (
    <FlashList
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={DO_NOT_FOLLOW_ROWS}
      keyboardShouldPersistTaps="handled"
      {...usePullToRefresh(refresh)}
      {...props}
    />
  );
}
