import { Box, Stack } from '@mui/material';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { DeleteButton, Form, SaveButton, useRecordContext, type RaRecord } from 'react-admin';
import { useFormContext, useFormState } from 'react-hook-form';
import { Panel } from './Panel';

interface Props {
  /** The fields that the form edits, and their values in a new record. */
  blank: Record<string, unknown>;
  side: ReactNode;
  children: ReactNode;
}

// A save that the server only tidied leaves the record as it was, which alone would not clear the form.
function ResetAfterSave(): null {
  const { reset } = useFormContext();
  const { isSubmitSuccessful } = useFormState();
  useEffect(() => void (isSubmitSuccessful && reset()), [isSubmitSuccessful, reset]);
  return null;
}

/** The form that exercises and routines share: fields and Save, with panels beside them. */
export function LibraryForm({ blank, side, children }: Props): ReactElement {
  const record = useRecordContext();
  // The form starts afresh when its record changes, so it holds nothing that a side panel can change.
  const edited =
    record &&
    (Object.fromEntries(['id', ...Object.keys(blank)].map((name) => [name, record[name]])) as RaRecord);

  return (
    <Form noValidate warnWhenUnsavedChanges record={edited} defaultValues={blank}>
      <ResetAfterSave />
      <Box
        sx={{
          display: 'grid',
          gap: 2.5,
          alignItems: 'start',
          gridTemplateColumns: { lg: 'minmax(0, 1fr) 360px' },
        }}
      >
        <Panel title="Details">
          <Stack sx={{ gap: 0.5 }}>{children}</Stack>
          <Stack direction="row" sx={{ justifyContent: 'space-between' }}>
            <SaveButton icon={<></>} alwaysEnable />
            {record && (
              <DeleteButton
                mutationMode="pessimistic"
                confirmTitle={`Delete "${record.title}"?`}
                confirmContent="This can't be undone. Members' past workouts keep their names."
                confirmColor="warning"
              />
            )}
          </Stack>
        </Panel>
        <Stack sx={{ gap: 2.5, position: { lg: 'sticky' }, top: 16 }}>{side}</Stack>
      </Box>
    </Form>
  );
}
