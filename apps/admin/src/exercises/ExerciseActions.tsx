import { Button, Stack } from '@mui/material';
import { countOf } from '@veteran-fitness/core/contract';
import type { Exercise } from '@veteran-fitness/core/schemas/catalogue';
import { useState, type ReactElement } from 'react';
import { Confirm, Link } from 'react-admin';
import { api } from '../api/client';
import { isLive, loadLibrary, type RoutineRecord } from '../api/library';
import { useAction } from '../api/use-action';

const CHANGES = [
  { label: 'Mark as vetted', flag: 'vetted', value: true, done: 'Vetted' },
  { label: 'Publish', flag: 'published', value: true, done: 'Published' },
  { label: 'Remove vetting', flag: 'vetted', value: false, done: 'Removed the vetting of' },
  { label: 'Withdraw', flag: 'published', value: false, done: 'Withdrew' },
] as const;

type Change = (typeof CHANGES)[number];

interface Props {
  ids: string[];
  /** Given one exercise, only the changes that apply to it are offered. */
  exercise?: Exercise;
  onDone?: () => void;
}

function HiddenRoutines({ routines }: { routines: RoutineRecord[] }): ReactElement {
  return (
    <>
      <p>
        {routines.length === 0
          ? 'No live routine is affected.'
          : `That also hides ${countOf(routines.length, 'routine')}:`}
      </p>
      {routines.length > 0 && (
        <ul>
          {routines.map(({ id, title }) => (
            <li key={id}>
              <Link to={`/routines/${id}`}>{title}</Link>
            </li>
          ))}
        </ul>
      )}
      <p>Members&apos; own routines carry on without what you hide, and say so.</p>
    </>
  );
}

/** Vets, publishes and withdraws. Before taking anything from members, it shows the routines that would go too. */
export function ExerciseActions({ ids, exercise, onDone }: Props): ReactElement {
  const [asking, setAsking] = useState<{ change: Change; liveCount: number; routines: RoutineRecord[] }>();

  const apply = useAction(async (change: Change) => {
    if (!change.value && !asking) {
      const library = await loadLibrary();
      const leaving = new Set(ids.filter((id) => isLive(library, id)));
      const routines = [...library.routines.values()].filter(
        ({ live, items }) => live && items.some((item) => leaving.has(item.exercise_id)),
      );
      if (leaving.size > 0) return setAsking({ change, liveCount: leaving.size, routines });
    }
    await api
      .patch('/staff/exercises', { ids, [change.flag]: change.value })
      .finally(() => setAsking(undefined));
    onDone?.();
    return `${change.done} ${countOf(ids.length, 'exercise')}.`;
  });

  return (
    <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
      {CHANGES.filter(({ flag, value }) => exercise?.[flag] !== value).map((change) => (
        <Button
          key={change.label}
          variant={change.value ? 'contained' : 'outlined'}
          disabled={apply.isPending}
          onClick={() => apply.mutate(change)}
        >
          {change.label}
        </Button>
      ))}
      {asking && (
        <Confirm
          isOpen
          loading={apply.isPending}
          title={`Hide ${countOf(asking.liveCount, 'exercise')} from members?`}
          content={<HiddenRoutines routines={asking.routines} />}
          confirm={asking.change.label}
          confirmColor="warning"
          onConfirm={() => apply.mutate(asking.change)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </Stack>
  );
}
