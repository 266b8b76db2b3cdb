import type { Exercise } from '../schemas/catalogue';

export interface PlanItem {
  exercise: Exercise;
  rest_sec: number;
}

/** What the Player is asked to play. It holds its own copy of each exercise, so it outlives the catalogue. */
export interface WorkoutPlan {
  title: string;
  routine_id?: string | null;
  exercise_id?: string | null;
  items: readonly PlanItem[];
}

export interface Step {
  kind: 'exercise' | 'rest';
  /** Its place in the timeline, rests included. */
  index: number;
  /** The exercise being done, or the one that the rest follows. */
  exercise: Exercise;
  /** Counted from 1. */
  exerciseNumber: number;
  exerciseCount: number;
  nextExercise: Exercise | null;
  startMs: number;
  endMs: number;
}

/** Each exercise, then its rest if it has one. */
export function timelineOf({ items }: WorkoutPlan): Step[] {
  const steps: Step[] = [];
  items.forEach(({ exercise, rest_sec }, position) => {
    const add = (kind: Step['kind'], seconds: number): void => {
      const startMs = steps.at(-1)?.endMs ?? 0;
      steps.push({
        kind,
        index: steps.length,
        exercise,
        exerciseNumber: position + 1,
        exerciseCount: items.length,
        nextExercise: items[position + 1]?.exercise ?? null,
        startMs,
        endMs: startMs + seconds * 1000,
      });
    };
    add('exercise', exercise.duration_sec);
    if (rest_sec > 0) add('rest', rest_sec);
  });
  return steps;
}

export function plannedMs(plan: WorkoutPlan): number {
  return timelineOf(plan).at(-1)?.endMs ?? 0;
}

/** The step that is playing at this position, or null past the end. */
export function stepAt(plan: WorkoutPlan, positionMs: number): Step | null {
  return timelineOf(plan).find((step) => positionMs < step.endMs) ?? null;
}
