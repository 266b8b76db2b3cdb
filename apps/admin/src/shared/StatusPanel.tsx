import { Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Panel } from './Panel';

interface Props {
  badge: ReactElement;
  explanation: string;
  children: ReactNode;
}

/** Its buttons act on what is saved, so they wait while the form shows something else. */
export function StatusPanel({ badge, explanation, children }: Props): ReactElement {
  const { isDirty } = useFormState();
  return (
    <Panel title="Status">
      <div>{badge}</div>
      <Typography>{explanation}</Typography>
      {isDirty ? (
        <Typography color="textSecondary">Save your changes before changing this.</Typography>
      ) : (
        children
      )}
    </Panel>
  );
}
