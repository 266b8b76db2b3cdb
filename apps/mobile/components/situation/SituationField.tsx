import { yupResolver } from '@hookform/resolvers/yup';
import { SITUATION_PROMPTS, type Situation } from '@veteran-fitness/core/contract';
import type { ComponentType, ReactElement } from 'react';
import { useController, useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { array, mixed, object, type ObjectSchema } from 'yup';
import { Heading } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { EquipmentChoice, GoalsChoice, LengthChoice, LocationChoice, type FieldProps } from './choices';

const schema: ObjectSchema<Situation> = object({
  equipment: array().required().min(1, SITUATION_PROMPTS.equipment),
  session_minutes: mixed<Situation['session_minutes']>().required(SITUATION_PROMPTS.session_minutes),
  location: mixed<Situation['location']>().required(SITUATION_PROMPTS.location),
  goals: array().required().min(1, SITUATION_PROMPTS.goals),
});

/** The form behind onboarding, and behind changing one of its answers later. */
export function useSituationForm(current?: Situation): UseFormReturn<Situation> {
  return useForm<Situation>({
    resolver: yupResolver(schema),
    mode: 'onChange',
    defaultValues: current ?? { equipment: [], goals: [] },
  });
}

const FIELDS: {
  [Name in keyof Situation]: { question: string; Choice: ComponentType<FieldProps<Situation[Name]>> };
} = {
  equipment: { question: 'What equipment do you have?', Choice: EquipmentChoice },
  session_minutes: { question: 'How long is a good session for you?', Choice: LengthChoice },
  location: { question: 'Where do you like to exercise?', Choice: LocationChoice },
  goals: { question: 'What would you like to work on?', Choice: GoalsChoice },
};

interface SituationFieldProps<Name> {
  control: Control<Situation>;
  name: Name;
}

export function SituationField<Name extends keyof Situation>({
  control,
  name,
}: SituationFieldProps<Name>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { question, Choice } = FIELDS[name];
  return (
    <View className="gap-3">
      <Heading>{question}</Heading>
      <FieldError message={fieldState.error?.message} />
      <Choice value={field.value as Situation[Name]} onChange={field.onChange} />
    </View>
  );
}
