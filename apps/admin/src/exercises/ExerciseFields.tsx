import { Stack } from '@mui/material';
import {
  CATEGORIES,
  CATEGORY_LABELS,
  DIFFICULTIES,
  DIFFICULTY_LABELS,
  EQUIPMENT_LABELS,
  GEAR,
  LIMITS,
  LOCATION_LABELS,
  LOCATIONS,
  placesProblem,
  TEXT_RULES,
  textProblem,
  type Location,
} from '@veteran-fitness/core/contract';
import type { NewExercise } from '@veteran-fitness/core/schemas/staff';
import type { ReactElement } from 'react';
import { CheckboxGroupInput, NumberInput, SelectInput, TextInput } from 'react-admin';
import { choicesOf } from '../shared/choices';
import { checkedText, chosen, wholeSeconds } from '../shared/validators';

export const BLANK_EXERCISE = {
  title: '',
  aliases: [],
  category: null,
  difficulty: null,
  duration_sec: 45,
  equipment: [],
  locations: [],
  instructions: '',
  easier_way: null,
  caution: null,
};

const filledLines = (lines: string[] = []): string[] => lines.filter((line) => line.trim());

/** The form's values as the server takes them. */
export function tidyExercise(values: NewExercise): NewExercise {
  return { ...values, aliases: filledLines(values.aliases), instructions: values.instructions ?? '' };
}

function aliasesProblem(lines: string[]): string | undefined {
  const aliases = filledLines(lines);
  if (aliases.length > LIMITS.aliases) return `Give at most ${LIMITS.aliases} other names.`;
  return aliases.flatMap((alias) => textProblem(TEXT_RULES.alias, alias) ?? [])[0];
}

export function ExerciseFields(): ReactElement {
  return (
    <>
      <TextInput source="title" label={TEXT_RULES.title.label} validate={checkedText(TEXT_RULES.title)} />
      <Stack direction={{ sm: 'row' }} sx={{ columnGap: 2 }}>
        <SelectInput
          source="category"
          label="Category"
          choices={choicesOf(CATEGORIES, CATEGORY_LABELS)}
          validate={chosen('Choose a category.')}
        />
        <SelectInput
          source="difficulty"
          label="Difficulty"
          choices={choicesOf(DIFFICULTIES, DIFFICULTY_LABELS)}
          validate={chosen('Choose a difficulty.')}
        />
        <NumberInput
          source="duration_sec"
          label="Length in seconds"
          validate={wholeSeconds(1, LIMITS.exerciseSec)}
        />
      </Stack>
      <CheckboxGroupInput
        source="locations"
        label="Places"
        choices={choicesOf(LOCATIONS, LOCATION_LABELS)}
        validate={(places: Location[], { category }: NewExercise) =>
          placesProblem(category, places) ?? undefined
        }
        helperText={`"${LOCATION_LABELS.chair}" means seated from start to end. No place implies another.`}
      />
      <CheckboxGroupInput
        source="equipment"
        label="Equipment"
        choices={choicesOf(GEAR, EQUIPMENT_LABELS)}
        helperText="Tick all that it needs. A chair, wall or mat is not equipment."
      />
      <TextInput
        source="instructions"
        label={TEXT_RULES.instructions.label}
        multiline
        minRows={4}
        validate={checkedText(TEXT_RULES.instructions)}
        helperText="One step on each line."
      />
      <TextInput
        source="easier_way"
        label="An easier way"
        multiline
        validate={checkedText(TEXT_RULES.exerciseNote)}
        helperText="Optional."
      />
      <TextInput
        source="caution"
        label="Caution"
        multiline
        validate={checkedText(TEXT_RULES.exerciseNote)}
        helperText="Optional. Who should take care, or leave it out."
      />
      <TextInput
        source="aliases"
        label="Other names"
        multiline
        format={(aliases?: string[]) => aliases?.join('\n') ?? ''}
        parse={(typed: string) => (typed ? typed.split('\n') : [])}
        validate={aliasesProblem}
        helperText="Optional. One on each line. Search finds the exercise by these too."
      />
    </>
  );
}
