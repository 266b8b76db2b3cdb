import { Stack } from '@mui/material';
import { TEXT_RULES } from '@veteran-fitness/core/contract';
import type { ReactElement, ReactNode } from 'react';
import { FilterLiveForm, NullableBooleanInput, SelectInput, TextInput } from 'react-admin';
import type { Choice } from './choices';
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

// With its label resting inside it, an unset "Hidden" filter would look set.
const UNSET_AS_ANY = {
  helperText: false,
  slotProps: { inputLabel: { shrink: true }, select: { displayEmpty: true } },
} as const;

export function YesNoFilter(props: { source: string; label: string }): ReactElement {
  return <NullableBooleanInput {...props} {...UNSET_AS_ANY} nullLabel="Any" />;
}

export function ChoiceFilter(props: { source: string; label: string; choices: Choice[] }): ReactElement {
  return <SelectInput {...props} {...UNSET_AS_ANY} emptyText="Any" />;
}
