import { Button, Card } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { DataTable, InfiniteListBase, useInfinitePaginationContext } from 'react-admin';
import { Filters } from '../shared/Filters';
import { ListBody } from '../shared/ListBody';

function ShowMore(): ReactNode {
  const { hasNextPage, fetchNextPage, isFetchingNextPage } = useInfinitePaginationContext();
  return (
    hasNextPage && (
      <Button variant="outlined" disabled={isFetchingNextPage} onClick={() => fetchNextPage()} sx={{ mt: 2 }}>
        Show more
      </Button>
    )
  );
}

interface Props {
  filters?: ReactNode;
  whenEmpty: string;
  children: ReactNode;
}

/** A list in the server's order, which grows a page at a time. */
export function GrowingList({ filters, whenEmpty, children }: Props): ReactElement {
  return (
    // A filter remembered from last time could hide new items unnoticed.
    <InfiniteListBase perPage={50} storeKey={false}>
      {filters && <Filters>{filters}</Filters>}
      <ListBody whenEmpty={whenEmpty}>
        {children}
        <ShowMore />
      </ListBody>
    </InfiniteListBase>
  );
}

export function PlainTable({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card sx={{ overflowX: 'auto' }}>
      <DataTable rowClick={false} bulkActionButtons={false} hover={false}>
        {children}
      </DataTable>
    </Card>
  );
}
