import type { StaffAction } from '@veteran-fitness/core/schemas/staff';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { PageHeading } from '../shared/PageHeading';
import { GrowingList, PlainTable } from './GrowingList';
import { timeLabel, TARGET_NAMES } from './words';

const Column = DataTable.Col<StaffAction>;

const VERBS: Record<StaffAction['action'], string> = {
  hide: 'Hid',
  unhide: 'Unhid',
  dismiss: 'Dismissed reports about',
  suspend: 'Suspended',
  restore: 'Restored',
};

export function ActionList(): ReactElement {
  return (
    <>
      <PageHeading title="Record" about="What each moderator did, newest first." />
      <GrowingList whenEmpty="No moderator has done anything yet.">
        <PlainTable>
          <Column label="When" render={({ created_at }) => timeLabel(created_at)} />
          <Column label="Moderator" render={({ staff_email }) => staff_email ?? 'A deleted account'} />
          <Column
            label="What"
            render={({ action, target_type }) =>
              `${VERBS[action]} a ${TARGET_NAMES[target_type].toLowerCase()}`
            }
          />
          <Column label="Member" render={({ member_name }) => member_name} />
        </PlainTable>
      </GrowingList>
    </>
  );
}
