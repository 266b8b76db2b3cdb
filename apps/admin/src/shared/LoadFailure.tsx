import { Alert, Button } from '@mui/material';
import { useEffect, type ReactElement } from 'react';
import { useLogoutIfAccessDenied, useRefresh } from 'react-admin';

export function LoadFailure({ error }: { error: Error }): ReactElement {
  const refresh = useRefresh();
  const logoutIfAccessDenied = useLogoutIfAccessDenied();
  useEffect(() => void logoutIfAccessDenied(error), [error, logoutIfAccessDenied]);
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
