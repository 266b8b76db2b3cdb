import { QueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Admin, Resource } from 'react-admin';
import type { StaffRole } from './api/account';
import { authProvider } from './api/auth-provider';
import { dataProvider } from './api/data-provider';
import { Layout } from './frame/Layout';
import { NotFound } from './frame/NotFound';
import { SECTIONS } from './frame/sections';
import { SignInPage } from './frame/SignInPage';
import { THEMES } from './frame/theme';
import { wording } from './frame/wording';

const queryClient = new QueryClient({
  defaultOptions: {
    // A failure shows at once, where waiting for the network would look like a save that worked.
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

function resourcesFor(role: StaffRole | null): ReactElement[] {
  return (role ? SECTIONS[role] : []).map(({ name, list, edit, create }) => (
    <Resource key={name} name={name} list={list} edit={edit} create={create} />
  ));
}

export function App(): ReactElement {
  return (
    <Admin
      disableTelemetry
      requireAuth
      authProvider={authProvider}
      dataProvider={dataProvider}
      i18nProvider={wording}
      queryClient={queryClient}
      layout={Layout}
      loginPage={SignInPage}
      catchAll={NotFound}
      lightTheme={THEMES.light}
      darkTheme={THEMES.dark}
    >
      {resourcesFor}
    </Admin>
  );
}
