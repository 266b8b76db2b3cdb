import type { StaffMember } from '@veteran-fitness/core/schemas/staff';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { Badge } from '../shared/Badge';
import { YesNoFilter } from '../shared/Filters';
import { PageHeading } from '../shared/PageHeading';
import { GrowingList, PlainTable } from './GrowingList';
import { ToggleButton } from './ToggleButton';
import { timeLabel } from './words';

const Column = DataTable.Col<StaffMember>;

export function MemberList(): ReactElement {
  return (
    <>
      <PageHeading
        title="Members"
        about="A suspended member can still train and read, but can't post, comment, like or chat."
      />
      <GrowingList
        filters={<YesNoFilter source="suspended" label="Suspended" />}
        whenEmpty="No one has joined yet."
      >
        <PlainTable>
          <Column label="Name" render={({ display_name }) => display_name} />
          <Column label="Role" render={({ role }) => role} sx={{ textTransform: 'capitalize' }} />
          <Column label="Joined" render={({ created_at }) => timeLabel(created_at)} />
          <Column
            label="Status"
            render={({ suspended }) => (suspended ? <Badge tone="error" label="Suspended" /> : 'Active')}
          />
          <Column
            label="Action"
            render={({ role, suspended }) =>
              (role === 'member' || suspended) && <ToggleButton flag="suspended" />
            }
          />
        </PlainTable>
      </GrowingList>
    </>
  );
}
