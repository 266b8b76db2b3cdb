import type { NewSession } from '../schemas/sessions';
import { DAY_MS, daysBetween, utcDateOf } from './calendar';

/** How a workout felt, from easiest to hardest. */
export const EFFORT_LABELS: Record<number, string> = {
  1: 'Very easy',
  2: 'Easy',
  3: 'About right',
  4: 'Hard',
  5: 'Very hard',
};

export interface SessionProblem {
  field: keyof NewSession;
  message: string;
}

/** Why the server cannot take this session, or null. However late a session arrives, it is not too old. */
export function sessionProblem(session: NewSession, now: Date): SessionProblem | null {
  const start = new Date(session.started_at);
  if (session.routine_id && session.exercise_id) {
    return { field: 'exercise_id', message: 'A session is for a routine or for an exercise, not both.' };
  }
  if (start.getTime() - now.getTime() > DAY_MS) {
    return {
      field: 'started_at',
      message: "This workout starts in the future. Check the phone's date and time.",
    };
  }
  // No time zone is more than a day from UTC.
  if (!(Math.abs(daysBetween(utcDateOf(start), session.local_date)) <= 1)) {
    return { field: 'local_date', message: "The date must be within a day of the workout's start." };
  }
  return null;
}
