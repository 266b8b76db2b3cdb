import type { ReactElement } from 'react';
import { CreateBase, useEditContext } from 'react-admin';
import type { RoutineRecord } from '../api/library';
import { LibraryEdit } from '../shared/LibraryEdit';
import { LibraryForm } from '../shared/LibraryForm';
import { PageHeading } from '../shared/PageHeading';
import { StatusPanel } from '../shared/StatusPanel';
import { BLANK_ROUTINE, RoutineFields } from './RoutineFields';
import { PublishRoutinesButton, RoutineBadge } from './RoutineStatus';
import { RoutineSummary } from './RoutineSummary';

function SidePanels(): ReactElement {
  const routine = useEditContext<RoutineRecord>().record!;
  const explanation = routine.live
    ? 'Members can see this routine.'
    : 'Members will see it once it is published and every exercise in it is live.';
  return (
    <>
      <StatusPanel badge={<RoutineBadge routine={routine} />} explanation={explanation}>
        <PublishRoutinesButton ids={[routine.id]} published={!routine.published} />
      </StatusPanel>
      <RoutineSummary />
    </>
  );
}

export function RoutineEdit(): ReactElement {
  return (
    <LibraryEdit>
      <LibraryForm blank={BLANK_ROUTINE} side={<SidePanels />}>
        <RoutineFields />
      </LibraryForm>
    </LibraryEdit>
  );
}

export function RoutineCreate(): ReactElement {
  return (
    <CreateBase redirect="edit">
      <PageHeading title="New routine" about="It is saved as a draft, which you can then publish." />
      <LibraryForm blank={BLANK_ROUTINE} side={<RoutineSummary />}>
        <RoutineFields />
      </LibraryForm>
    </CreateBase>
  );
}
