import { Chip } from '@mui/material';
import type { ReactElement } from 'react';

interface Props {
  label: string;
  tone?: 'default' | 'success' | 'warning' | 'error';
}

export function Badge({ label, tone = 'default' }: Props): ReactElement {
  return <Chip component="span" size="small" variant="outlined" color={tone} label={label} />;
}
