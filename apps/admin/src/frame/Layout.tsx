import { Box, Button, ListItemButton, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { useLogout } from 'react-admin';
import { NavLink } from 'react-router-dom';
import { storedAccount } from '../api/account';
import { SECTIONS } from './sections';

const LINK = {
  gap: 1.5,
  flexGrow: 0,
  borderRadius: 1,
  minHeight: 48,
  '&.active': { bgcolor: 'action.selected', color: 'primary.main', fontWeight: 700 },
};

export function Layout({ children }: { children: ReactNode }): ReactElement {
  const account = storedAccount();
  const logout = useLogout();

  return (
    <Stack direction={{ md: 'row' }} sx={{ minHeight: '100vh' }}>
      <Stack
        component="header"
        sx={{
          p: 2,
          gap: 2,
          flexShrink: 0,
          width: { md: 232 },
          height: { md: '100vh' },
          position: { md: 'sticky' },
          top: 0,
          borderRight: 1,
          borderColor: 'divider',
        }}
      >
        <Box sx={{ px: 2, pt: 1.5 }}>
          <Typography variant="h2" component="p">
            Veteran Fitness
          </Typography>
          <Typography color="textSecondary" sx={{ textTransform: 'capitalize' }}>
            {account?.role}
          </Typography>
        </Box>
        <Stack
          component="nav"
          aria-label="Sections"
          direction={{ xs: 'row', md: 'column' }}
          sx={{ gap: 0.5, flexWrap: 'wrap', flexGrow: 1 }}
        >
          {account &&
            SECTIONS[account.role].map(({ name, label, icon: Icon }) => (
              <ListItemButton key={name} component={NavLink} to={`/${name}`} sx={LINK}>
                <Icon />
                {label}
              </ListItemButton>
            ))}
        </Stack>
        <Typography variant="caption" color="textSecondary" sx={{ overflowWrap: 'anywhere' }}>
          {account?.email}
        </Typography>
        <Button variant="outlined" onClick={() => logout(undefined, undefined, false)}>
          Sign out
        </Button>
      </Stack>
      <Box component="main" sx={{ p: { xs: 2, md: 3.5 }, flexGrow: 1, minWidth: 0, maxWidth: 1360 }}>
        {children}
      </Box>
    </Stack>
  );
}
