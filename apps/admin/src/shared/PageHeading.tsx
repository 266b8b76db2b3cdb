import { Box, Button, Stack, Typography } from '@mui/material';
import { useEffect, type ReactElement } from 'react';
import { Link } from 'react-router-dom';

interface Props {
  title: string;
  about?: string;
  /** The page's main action, where it leads to another page. */
  link?: { label: string; to: string };
}

export function PageHeading({ title, about, link }: Props): ReactElement {
  useEffect(() => void (document.title = `${title} · Veteran Fitness staff`), [title]);
  return (
    <Stack direction="row" sx={{ mb: 2, gap: 2, alignItems: 'start', justifyContent: 'space-between' }}>
      <Box>
        <Typography variant="h1" sx={{ overflowWrap: 'anywhere' }}>
          {title}
        </Typography>
        {about && (
          <Typography color="textSecondary" sx={{ mt: 0.5 }}>
            {about}
          </Typography>
        )}
      </Box>
      {link && (
        <Button variant="contained" component={Link} to={link.to} sx={{ flexShrink: 0 }}>
          {link.label}
        </Button>
      )}
    </Stack>
  );
}
