import {
  CATEGORY_LABELS,
  countOf,
  DIFFICULTY_LABELS,
  durationLabel,
  wholeMinutes,
} from '@veteran-fitness/core/contract';
import { equipmentSummary, type Fit, type ResolvedItems } from '@veteran-fitness/core/ranking';
import type { Exercise } from '@veteran-fitness/core/schemas/catalogue';

export function factLine(facts: readonly (string | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}

// Equipment that is missing has a badge of its own.
function equipmentInHand({ equipment }: Exercise | ResolvedItems, fit: Fit): string | false {
  return fit.eligible && equipment.length > 0 && equipmentSummary(equipment);
}

export function exerciseFacts(exercise: Exercise, fit: Fit): string {
  return factLine([
    durationLabel(exercise.duration_sec),
    DIFFICULTY_LABELS[exercise.difficulty],
    CATEGORY_LABELS[exercise.category],
    equipmentInHand(exercise, fit),
  ]);
}

export function routineFacts(routine: ResolvedItems, fit: Fit): string {
  return factLine([
    `${wholeMinutes(routine.total_sec)} min`,
    DIFFICULTY_LABELS[routine.difficulty],
    countOf(routine.steps.length, 'exercise'),
    equipmentInHand(routine, fit),
  ]);
}
