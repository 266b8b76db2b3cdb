import type { Location } from '@veteran-fitness/core/contract';
import type { StarterExercise } from '../types';

export const SEATED: Location[] = ['home', 'chair'];
export const ANYWHERE: Location[] = ['home', 'outdoors', 'gym'];
export const INDOORS: Location[] = ['home', 'gym'];

export const SIT_TALL = 'Sit tall on a firm chair or a braked wheelchair, feet flat on the floor.';
export const SIT_FORWARD = 'Sit toward the front of a firm chair that cannot roll, feet flat.';
export const SIT_ANYWHERE = 'Sit tall on a firm chair, or in a wheelchair with the brakes on.';
export const STAND_TALL = 'Stand tall, feet hip-width apart and knees soft.';
export const HOLD_SUPPORT = 'Face a counter or fixed rail and hold it with both hands.';

/** For a foot that goes forward, where it would kick a counter. */
export const HOLD_RAIL = 'Face a fixed rail and hold it, or stand beside a counter with one hand on it.';

export const HIP_CAUTION = 'After a hip replacement, keep to the limits that your surgeon gave you.';
export const SHOULDER_CAUTION = 'Stop below any height that pinches your shoulder.';
export const SPINE_CAUTION = 'With osteoporosis or a back injury, keep the movement small or skip it.';
export const SUPPORT_CAUTION = 'Hold something that cannot slide or tip. Sit down if you feel unsteady.';
export const TRUNK_CAUTION = 'Lean only as far as you can return from. In a wheelchair, lock the brakes.';

type Shared = Pick<StarterExercise, 'category' | 'locations'> & Partial<Pick<StarterExercise, 'equipment'>>;
type Draft = Pick<StarterExercise, 'slug' | 'title' | 'aliases' | 'easier_way'> &
  Partial<Omit<StarterExercise, 'instructions'>> & { steps: string[] };

/** Exercises that share a category and places. Each is gentle and lasts a minute unless it says otherwise. */
export function defineExercises(shared: Shared, drafts: Draft[]): StarterExercise[] {
  return drafts.map(({ steps, ...draft }) => ({
    difficulty: 'gentle',
    duration_sec: 60,
    equipment: [],
    caution: null,
    ...shared,
    ...draft,
    instructions: steps.join('\n'),
  }));
}
