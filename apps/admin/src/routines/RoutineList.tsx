import { DIFFICULTY_LABELS, durationLabel } from '@veteran-fitness/core/contract';
import type { ReactElement } from 'react';
import { DataTable, useListContext } from 'react-admin';
import type { RoutineRecord } from '../api/library';
import { YesNoFilter } from '../shared/Filters';
import { LibraryList } from '../shared/LibraryList';
import { PageHeading } from '../shared/PageHeading';
import { PublishRoutinesButton, RoutineBadge } from './RoutineStatus';

const Column = DataTable.Col<RoutineRecord>;

const filters = (
  <>
    <YesNoFilter source="published" label="Published" />
    <YesNoFilter source="live" label="Live" />
  </>
);

function BulkActions(): ReactElement {
  const { selectedIds, onUnselectItems } = useListContext<RoutineRecord>();
  return (
    <>
      <PublishRoutinesButton ids={selectedIds} published onDone={onUnselectItems} />
      <PublishRoutinesButton ids={selectedIds} published={false} onDone={onUnselectItems} />
    </>
  );
}

export function RoutineList(): ReactElement {
  return (
    <>
      <PageHeading
        title="Routines"
        about="Members see a routine once it is published and every exercise in it is live."
        link={{ label: 'New routine', to: '/routines/create' }}
      />
      <LibraryList
        filters={filters}
        bulkActions={<BulkActions />}
        whenEmpty='There are no routines yet. Choose "New routine" to add one.'
      >
        <Column label="Exercises" render={({ items }) => items.length} />
        <Column source="total_sec" label="Length" render={({ total_sec }) => durationLabel(total_sec)} />
        <Column label="Difficulty" render={({ difficulty }) => DIFFICULTY_LABELS[difficulty]} />
        <Column label="Status" render={(routine) => <RoutineBadge routine={routine} />} />
      </LibraryList>
    </>
  );
}
