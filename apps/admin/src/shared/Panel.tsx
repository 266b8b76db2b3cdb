import { Card, Typography } from '@mui/material';
import { useId, type ReactElement, type ReactNode } from 'react';

export function Panel({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const id = useId();
  return (
    <Card
      component="section"
      aria-labelledby={id}
      sx={{ p: 2.5, display: 'flex', flexDirection: 'column', gap: 1.5 }}
    >
      <Typography id={id} variant="h2">
        {title}
      </Typography>
      {children}
    </Card>
  );
}
