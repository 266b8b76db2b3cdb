import { LIMITS, TEXT_RULES, textProblem } from '../contract';
import { resolveSteps, sessionWindow, type Step } from '../ranking';
import type { Exercise } from '../schemas/catalogue';
import type { WorkoutOption } from '../schemas/coach';

const FEWEST_EXERCISES = 2;

/** An option as proposed, by a model or by the builder. Nothing in it is trusted. */
export interface DraftOption {
  title: string;
  items: { id: string; rest_sec: number }[];
}

/** Cuts from the end until the rest fits, and leaves no rest after the last exercise. */
function trimmed(steps: Step[], maxSec: number): Step[] {
  const kept: Step[] = [];
  let elapsedSec = 0;
  for (const step of steps.slice(0, LIMITS.routineItems)) {
    if (elapsedSec + step.exercise.duration_sec > maxSec) break;
    elapsedSec += step.exercise.duration_sec + step.rest_sec;
    kept.push(step);
  }
  return kept.map((step, position) => (position === kept.length - 1 ? { ...step, rest_sec: 0 } : step));
}

/** One that the member can save and tell from the others. */
function usableTitle(proposed: string, earlier: WorkoutOption[]): string {
  const title = proposed.replace(/\s+/g, ' ').trim();
  const taken = earlier.some((option) => option.title === title);
  return taken || textProblem(TEXT_RULES.title, title) ? `Workout ${earlier.length + 1}` : title;
}

/**
 * Drops ids that were not offered, trims to the time, and then drops any option that is too short, has
 * fewer than two different exercises, or has just the exercises of an earlier one.
 */
export function validOptions(
  drafts: readonly DraftOption[],
  offered: ReadonlyMap<string, Exercise>,
  sessionMinutes: number,
): WorkoutOption[] {
  const { min_sec, max_sec } = sessionWindow(sessionMinutes);
  const options: WorkoutOption[] = [];
  const seen = new Set<string>();
  for (const draft of drafts) {
    const known = draft.items.flatMap(({ id, rest_sec }) => {
      const exercise = offered.get(id);
      const rest = Math.min(Math.max(Math.round(rest_sec) || 0, 0), LIMITS.restSec);
      return exercise ? [{ exercise, rest_sec: rest }] : [];
    });
    const { items, total_sec } = resolveSteps(trimmed(known, max_sec));
    const ids = Array.from(new Set(items.map((item) => item.exercise_id))).sort();
    if (total_sec < min_sec || ids.length < FEWEST_EXERCISES || seen.has(ids.join())) continue;
    seen.add(ids.join());
    options.push({ title: usableTitle(draft.title, options), items, total_sec });
  }
  return options.slice(0, LIMITS.generatedOptions);
}
