import { Alert, Button } from '@mui/material';
import type { ReactElement } from 'react';
import { useRefresh } from 'react-admin';

export function LoadFailure({ error }: { error: Error }): ReactElement {
  const refresh = useRefresh();
  return (
    <Alert
      severity="error"
      variant="outlined"
      action={<Button onClick={refresh}>Try again</Button>}
      sx={{ alignItems: 'center' }}
    >
      {error.message}
    </Alert>
  );
}
