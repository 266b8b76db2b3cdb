import { Button } from '@mui/material';
import { durationLabel, LIMITS, TEXT_RULES } from '@veteran-fitness/core/contract';
import type { Exercise, RoutineItem } from '@veteran-fitness/core/schemas/catalogue';
import type { ReactElement } from 'react';
import {
  ArrayInput,
  AutocompleteInput,
  NumberInput,
  ReferenceInput,
  SimpleFormIterator,
  TextInput,
  useSimpleFormIterator,
} from 'react-admin';
import { checkedText, chosen, wholeSeconds } from '../shared/validators';

export const BLANK_ROUTINE = { title: '', items: [] };

function describe({ title, duration_sec, vetted, published }: Exercise): string {
  return `${title} (${durationLabel(duration_sec)}${vetted && published ? '' : ', not live'})`;
}

function countProblem(items: RoutineItem[]): string | undefined {
  if (items.length === 0) return 'Add at least one exercise.';
  return items.length > LIMITS.routineItems
    ? `A routine can have at most ${LIMITS.routineItems} exercises.`
    : undefined;
}

function AddExerciseButton(): ReactElement {
  const { add } = useSimpleFormIterator();
  return (
    <Button variant="outlined" onClick={() => add({ exercise_id: null, rest_sec: 0 })} sx={{ mt: 1.5 }}>
      Add an exercise
    </Button>
  );
}

export function RoutineFields(): ReactElement {
  return (
    <>
      <TextInput source="title" label={TEXT_RULES.title.label} validate={checkedText(TEXT_RULES.title)} />
      <ArrayInput source="items" label="Exercises, in order" validate={countProblem}>
        <SimpleFormIterator
          inline
          fullWidth
          disableClear
          addButton={<AddExerciseButton />}
          getItemLabel={(index) => `${index + 1}`}
          sx={{
            '& .RaSimpleFormIterator-line': { py: 0.5, alignItems: 'center' },
            '& .RaSimpleFormIterator-index': { width: 24, my: 0 },
            '& .RaSimpleFormIterator-action': { visibility: 'visible !important', my: 0 },
          }}
        >
          <ReferenceInput source="exercise_id" reference="exercises" sort={{ field: 'title', order: 'ASC' }}>
            <AutocompleteInput
              label="Exercise"
              optionText={describe}
              validate={chosen('Choose an exercise.')}
              helperText={false}
            />
          </ReferenceInput>
          <NumberInput
            source="rest_sec"
            label="Rest after (sec)"
            validate={wholeSeconds(0, LIMITS.restSec)}
            helperText={false}
            sx={{ width: 140, flexShrink: 0 }}
          />
        </SimpleFormIterator>
      </ArrayInput>
    </>
  );
}
