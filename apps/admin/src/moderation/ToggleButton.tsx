import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { useRecordContext, useResourceContext } from 'react-admin';
import { api } from '../api/client';
import { useAction } from '../api/use-action';

const WORDS = {
  hidden: { set: ['Hide', 'Hidden from other members.'], clear: ['Unhide', 'Members can see it again.'] },
  suspended: { set: ['Suspend', 'Member suspended.'], clear: ['Restore', 'Member restored.'] },
} as const;

/** Sets or clears one flag of the row's record. The same button undoes it, so it asks no question. */
export function ToggleButton({ flag }: { flag: keyof typeof WORDS }): ReactElement {
  const record = useRecordContext()!;
  const resource = useResourceContext();
  const [label, done] = WORDS[flag][record[flag] ? 'clear' : 'set'];
  const toggle = useAction(async () => {
    await api.patch(`/staff/${resource}/${record.id}`, { [flag]: !record[flag] });
    return done;
  });
  return (
    <Button
      variant="outlined"
      disabled={toggle.isPending}
      onClick={() => toggle.mutate()}
      sx={{ minWidth: 100 }}
    >
      {label}
    </Button>
  );
}
