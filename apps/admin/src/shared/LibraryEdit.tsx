import { LinearProgress } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { EditBase, useEditContext, useNotify, useRefresh, type TransformData } from 'react-admin';
import { LoadFailure } from './LoadFailure';
import { PageHeading } from './PageHeading';

function Loaded({ children }: { children: ReactNode }): ReactElement {
  const { record, error } = useEditContext();
  if (!record) return error ? <LoadFailure error={error} /> : <LinearProgress aria-label="Loading" />;
  return (
    <>
      <PageHeading title={record.title} />
      {children}
    </>
  );
}

/** Loads an exercise or routine for its form, and stays on it after a save. */
export function LibraryEdit({
  transform,
  children,
}: {
  transform?: TransformData;
  children: ReactNode;
}): ReactElement {
  const notify = useNotify();
  const refresh = useRefresh();
  function onSuccess(): void {
    notify('Saved.');
    // An edit can change whether members see it.
    refresh();
  }

  return (
    <EditBase
      mutationMode="pessimistic"
      mutationOptions={{ onSuccess }}
      transform={transform}
      // By default a failed refresh leaves the page, and a successful one can replace what is being typed.
      queryOptions={{ onError: () => undefined, refetchOnWindowFocus: false }}
    >
      <Loaded>{children}</Loaded>
    </EditBase>
  );
}
