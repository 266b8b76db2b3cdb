import { Stack } from '@mui/material';
import type { ReportGroup } from '@veteran-fitness/core/schemas/staff';
import type { ReactElement } from 'react';
import { useListContext } from 'react-admin';
import { PageHeading } from '../shared/PageHeading';
import { GrowingList } from './GrowingList';
import { ReportCard } from './ReportCard';

function Cards(): ReactElement {
  const { data } = useListContext<ReportGroup>();
  return (
    <Stack sx={{ gap: 2, maxWidth: 820 }}>
      {data?.map((group) => (
        <ReportCard key={group.id} group={group} />
      ))}
    </Stack>
  );
}

export function ReportList(): ReactElement {
  return (
    <>
      <PageHeading title="Reports" about="What members have reported, longest wait first." />
      <GrowingList whenEmpty="There are no open reports.">
        <Cards />
      </GrowingList>
    </>
  );
}
