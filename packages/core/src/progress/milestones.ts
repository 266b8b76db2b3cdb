import { MILESTONE_TYPES, type MilestoneType } from '../contract';
import type { History, Milestone } from '../schemas/sessions';
import { runLengthAround } from './history';

export const MILESTONE_THRESHOLDS: Record<MilestoneType, readonly number[]> = {
  streak: [3, 7, 14, 30, 60, 100],
  count: [1, 10, 25, 50, 100, 250],
};

/**
 * Every threshold that is met once a session completed on this date is in the history.
 * It looks at the run around that date, so sessions that arrive late earn what they would have earned then.
 */
export function milestonesReached(history: History, date: string): Milestone[] {
  const reached: Record<MilestoneType, number> = {
    streak: runLengthAround(history, date),
    count: history.workout_count,
  };
  return MILESTONE_TYPES.flatMap((type) =>
    MILESTONE_THRESHOLDS[type].filter((value) => value <= reached[type]).map((value) => ({ type, value })),
  );
}

/** "3-day streak", "First workout" or "10 workouts". */
export function milestoneLabel({ type, value }: Milestone): string {
  if (type === 'streak') return `${value}-day streak`;
  return value === 1 ? 'First workout' : `${value} workouts`;
}
