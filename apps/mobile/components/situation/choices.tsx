import {
  EQUIPMENT,
  EQUIPMENT_LABELS,
  GOAL_LABELS,
  GOALS,
  LOCATION_LABELS,
  LOCATIONS,
  SESSION_LENGTHS,
  type Equipment,
  type Goal,
  type Location,
  type SessionLength,
} from '@veteran-fitness/core/contract';
import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Building2 from 'lucide-react-native/icons/building-2';
import Loop from 'lucide-react-native/icons/infinity';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import House from 'lucide-react-native/icons/house';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactElement } from 'react';
import { ChooseMany, ChooseOne, type ChoiceLayout, type Option } from '@/components/ui/Choice';

type Extras<Value extends string> = Record<Value, { hint?: string; icon?: LucideIcon }>;

const EQUIPMENT_EXTRAS: Extras<Equipment> = {
  bodyweight: { icon: PersonStanding, hint: 'A chair or a wall is enough' },
  bands: { icon: Loop },
  dumbbells: { icon: Dumbbell },
  pull_up_bar: { icon: ArrowUpToLine },
  full_gym: { icon: Building2, hint: 'Counts as having everything' },
};

const LOCATION_EXTRAS: Extras<Location> = {
  home: { icon: House },
  chair: { icon: Armchair, hint: 'Seated from start to end' },
  outdoors: { icon: Trees },
  gym: { icon: Building2 },
};

const GOAL_EXTRAS: Extras<Goal> = {
  mobility: { hint: 'Move more freely' },
  balance: { hint: 'Feel steadier' },
  strength: { hint: 'Lift, carry and rise with ease' },
  general_fitness: { hint: 'A little of everything' },
};

function optionsFor<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
  extras: Extras<Value>,
  layout: ChoiceLayout | undefined,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value], ...(layout !== 'chips' && extras[value]) }));
}

export interface FieldProps<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
  layout?: ChoiceLayout;
}

export function EquipmentChoice({ value = [], onChange, layout }: FieldProps<Equipment[]>): ReactElement {
  // "Bodyweight only" and the other choices clear each other.
  const keepCompatible = (chosen: Equipment[], toggled: Equipment): void =>
    onChange(chosen.filter((item) => (item === 'bodyweight') === (toggled === 'bodyweight')));
  const options = optionsFor(EQUIPMENT, EQUIPMENT_LABELS, EQUIPMENT_EXTRAS, layout);
  return (
    <ChooseMany
      label="Equipment"
      options={options}
      layout={layout}
      values={value}
      onChange={keepCompatible}
    />
  );
}

export function LengthChoice(props: FieldProps<SessionLength>): ReactElement {
  const unit = props.layout === 'chips' ? 'min' : 'minutes';
  const options = SESSION_LENGTHS.map((value) => ({ value, label: `${value} ${unit}` }));
  return <ChooseOne label="Session length" options={options} {...props} />;
}

export function LocationChoice(props: FieldProps<Location>): ReactElement {
  const options = optionsFor(LOCATIONS, LOCATION_LABELS, LOCATION_EXTRAS, props.layout);
  return <ChooseOne label="Place" options={options} {...props} />;
}

export function GoalsChoice({ value = [], onChange, layout }: FieldProps<Goal[]>): ReactElement {
  const options = optionsFor(GOALS, GOAL_LABELS, GOAL_EXTRAS, layout);
  return (
    <ChooseMany
      label="Goals"
      options={options}
      layout={layout}
      values={value}
      onChange={(goals) => onChange(goals)}
    />
  );
}
