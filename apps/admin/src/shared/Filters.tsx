import { Stack } from '@mui/material';
import { TEXT_RULES } from '@veteran-fitness/core/contract';
import type { ReactElement, ReactNode } from 'react';
import { FilterLiveForm, NullableBooleanInput, TextInput } from 'react-admin';
import { checkedText } from './validators';

/** A search box, then a list's own filters. */
export function Filters({ children }: { children: ReactNode }): ReactElement {
  return (
    <FilterLiveForm>
      <Stack
        role="search"
        direction="row"
        sx={{
          mb: 1.5,
          columnGap: 1.5,
          flexWrap: 'wrap',
          '& > .ra-input': { width: 160, minWidth: 0 },
          '& > .ra-input-q': { width: 280 },
        }}
      >
        <TextInput
          source="q"
          label="Search"
          type="search"
          validate={checkedText(TEXT_RULES.search)}
          helperText={false}
        />
        {children}
      </Stack>
    </FilterLiveForm>
  );
}

export function YesNoFilter({ source, label }: { source: string; label: string }): ReactElement {
  return <NullableBooleanInput source={source} label={label} nullLabel="Any" helperText={false} />;
}
