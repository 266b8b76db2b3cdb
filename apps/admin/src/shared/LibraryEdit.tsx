import { LinearProgress } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { EditBase, useEditContext, type TransformData } from 'react-admin';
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
  return (
    <EditBase
      mutationMode="pessimistic"
      redirect={false}
      transform={transform}
      // By default a failed refresh leaves the page, and a successful one can replace what is being typed.
      queryOptions={{ onError: () => undefined, refetchOnWindowFocus: false }}
    >
      <Loaded>{children}</Loaded>
    </EditBase>
  );
}
