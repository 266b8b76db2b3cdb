import { Button, Checkbox, Stack, Typography } from '@mui/material';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useListContext, useRecordContext } from 'react-admin';

// react-admin's own row checkboxes have no name that a screen reader can use.
export function RowCheckbox(): ReactElement {
  const { id, title } = useRecordContext()!;
  const { selectedIds, onToggleItem } = useListContext();
  return (
    <Checkbox
      checked={selectedIds.includes(id)}
      onChange={() => onToggleItem(id)}
      slotProps={{ input: { 'aria-label': `Select ${title}` } }}
    />
  );
}

export function PageCheckbox(): ReactElement {
  const { data = [], selectedIds, onSelect } = useListContext();
  const isChecked = selectedIds.length === data.length;
  return (
    <Checkbox
      checked={isChecked}
      onChange={() => onSelect(isChecked ? [] : data.map(({ id }) => id))}
      slotProps={{ input: { 'aria-label': 'Select this page' } }}
    />
  );
}

/** Holds the bulk actions. Only rows on the screen stay selected, so that nothing is vetted or withdrawn unseen. */
export function SelectionBar({ children }: { children: ReactNode }): ReactElement {
  const { data = [], selectedIds, onSelect, onUnselectItems } = useListContext();
  useEffect(() => {
    const shown = selectedIds.filter((id) => data.some((record) => record.id === id));
    if (shown.length < selectedIds.length) onSelect(shown);
  }, [data, selectedIds, onSelect]);

  return (
    <Stack
      direction="row"
      sx={{
        position: 'sticky',
        top: 0,
        zIndex: 3,
        px: 2,
        py: 1,
        gap: 1,
        minHeight: 60,
        alignItems: 'center',
        flexWrap: 'wrap',
        borderRadius: '8px 8px 0 0',
        bgcolor: 'action.selected',
      }}
    >
      <Typography role="status">
        {selectedIds.length > 0 ? `${selectedIds.length} selected` : 'Tick rows to change several at once.'}
      </Typography>
      {selectedIds.length > 0 && (
        <>
          <Button onClick={() => onUnselectItems()} sx={{ mr: 'auto' }}>
            Clear
          </Button>
          {children}
        </>
      )}
    </Stack>
  );
}
