import { LinearProgress, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useListContext } from 'react-admin';
import { LoadFailure } from './LoadFailure';

/** A list's rows, or why there are none. */
export function ListBody({ whenEmpty, children }: { whenEmpty: string; children: ReactNode }): ReactNode {
  const { data, error, isPending, filterValues } = useListContext();
  if (error) return <LoadFailure error={error} />;
  if (isPending) return <LinearProgress aria-label="Loading" />;
  if (data.length > 0) return children;
  return (
    <Typography role="status" color="textSecondary" sx={{ py: 6, textAlign: 'center' }}>
      {Object.keys(filterValues).length > 0
        ? 'Nothing matches. Change the search or the filters.'
        : whenEmpty}
    </Typography>
  );
}
