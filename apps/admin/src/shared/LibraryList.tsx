import { Card, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import {
  DataTable,
  Link,
  ListBase,
  Pagination,
  useListContext,
  useRecordContext,
  useResourceContext,
} from 'react-admin';
import { Filters } from './Filters';
import { ListBody } from './ListBody';
import { PageCheckbox, RowCheckbox, SelectionBar } from './selection';

interface Props {
  filters: ReactNode;
  bulkActions: ReactElement;
  whenEmpty: string;
  /** The columns that follow the title. */
  children: ReactNode;
}

function CloseMatchNotice(): ReactNode {
  const { meta } = useListContext();
  return (
    meta?.close_matches && (
      <Typography role="status" sx={{ mb: 1 }}>
        Nothing matches exactly. These are close.
      </Typography>
    )
  );
}

function TitleLink(): ReactElement {
  const { id, title } = useRecordContext()!;
  return (
    <Link to={`/${useResourceContext()}/${id}`} sx={{ fontWeight: 700, overflowWrap: 'anywhere' }}>
      {title}
    </Link>
  );
}

/** The table that exercises and routines share. */
export function LibraryList({ filters, bulkActions, whenEmpty, children }: Props): ReactElement {
  return (
    <ListBase perPage={25} sort={{ field: 'title', order: 'ASC' }}>
      <Filters>{filters}</Filters>
      <CloseMatchNotice />
      <ListBody whenEmpty={whenEmpty}>
        <Card sx={{ overflow: 'visible' }}>
          <SelectionBar>{bulkActions}</SelectionBar>
          <DataTable rowClick={false} bulkActionButtons={false} sx={{ overflowX: 'auto' }}>
            <DataTable.Col label={<PageCheckbox />} field={RowCheckbox} padding="checkbox" />
            <DataTable.Col source="title" label="Title" field={TitleLink} />
            {children}
          </DataTable>
        </Card>
        <Pagination rowsPerPageOptions={[25, 100, 200]} />
      </ListBody>
    </ListBase>
  );
}
