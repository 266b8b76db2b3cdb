import { Button } from '@mui/material';
import { countOf } from '@veteran-fitness/core/contract';
import type { ReactElement } from 'react';
import { api } from '../api/client';
import type { RoutineRecord } from '../api/library';
import { useAction } from '../api/use-action';
import { Badge } from '../shared/Badge';

export function RoutineBadge({ routine: { live, published } }: { routine: RoutineRecord }): ReactElement {
  if (live) return <Badge tone="success" label="Live" />;
  return published ? <Badge tone="warning" label="Waiting for an exercise" /> : <Badge label="Draft" />;
}

interface Props {
  ids: string[];
  published: boolean;
  onDone?: () => void;
}

export function PublishRoutinesButton({ ids, published, onDone }: Props): ReactElement {
  const change = useAction(async () => {
    await api.patch('/staff/routines', { ids, published });
    onDone?.();
    return `${published ? 'Published' : 'Withdrew'} ${countOf(ids.length, 'routine')}.`;
  });
  return (
    <Button
      variant={published ? 'contained' : 'outlined'}
      disabled={change.isPending}
      onClick={() => change.mutate()}
      sx={{ alignSelf: 'start' }}
    >
      {published ? 'Publish' : 'Withdraw'}
    </Button>
  );
}
