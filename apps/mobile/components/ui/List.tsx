import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { ListCell } from './ListCell';

export interface ListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** Every long list. */
export function List<Item>(props: ListProps<Item>): ReactElement {
  return <FlashList CellRendererComponent={ListCell} {...props} />;
}
