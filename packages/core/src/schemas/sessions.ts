import { z } from 'zod';
import { LIMITS, MILESTONE_TYPES, TEXT_RULES } from '../contract';
import { calendarDate, id, pageQuery, text, timestamp } from './common';
import { post } from './community';

const LONGEST_PLAN_MINUTES = (LIMITS.routineItems * (LIMITS.exerciseSec + LIMITS.restSec)) / 60;
const MINUTES_RULE = `Minutes must be a whole number from 1 to ${LONGEST_PLAN_MINUTES}.`;
const EFFORT_RULE = 'Effort must be a whole number from 1 to 5.';

const day = calendarDate.refine((date) => date >= '1969-12-31', 'That date is too long ago.');

export const newSession = z.object({
  client_id: id,
  routine_id: id.nullish(),
  exercise_id: id.nullish(),
  /** Without one, the session takes its routine's or exercise's title. */
  title: text({ ...TEXT_RULES.title, min: 0 }).nullish(),
  started_at: timestamp,
  local_date: day,
  minutes: z.int(MINUTES_RULE).min(1, MINUTES_RULE).max(LONGEST_PLAN_MINUTES, MINUTES_RULE),
  completed: z.boolean(),
  effort: z.int(EFFORT_RULE).min(1, EFFORT_RULE).max(5, EFFORT_RULE).nullish(),
});

export const session = z.object({
  id,
  user_id: id,
  client_id: id,
  routine_id: id.nullable(),
  exercise_id: id.nullable(),
  title: z.string(),
  started_at: timestamp,
  local_date: calendarDate,
  minutes: z.int(),
  completed: z.boolean(),
  effort: z.int().nullable(),
});

export const sessionsQuery = pageQuery.extend({ from: day.optional(), to: day.optional() });

export const milestone = z.object({ type: z.enum(MILESTONE_TYPES), value: z.int() });

export const trainedDay = z.object({
  date: calendarDate,
  minutes: z.int(),
  /** How many days in a row were trained, up to and including this one. */
  streak: z.int(),
});

/** All that a phone needs to work out its totals on any later day, at a size that does not grow. */
export const history = z.object({
  total_minutes: z.int(),
  workout_count: z.int(),
  longest_streak: z.int(),
  /** The latest days with a completed session, oldest first. */
  days: z.array(trainedDay),
  /** The latest uploads, so that a phone which missed a reply does not count its session again. */
  latest_client_ids: z.array(id),
});

export const progressQuery = z.object({ today: day.optional() });

export const totals = z.object({
  current_streak: z.int(),
  longest_streak: z.int(),
  total_minutes: z.int(),
  workout_count: z.int(),
  week_minutes: z.int(),
});

export const progress = totals.extend({ history });

export const savedSession = z.object({
  /** Null when this is a retry of a session that has since been deleted. */
  session: session.nullable(),
  /** Newly earned. A suspended member earns them without posts. */
  milestones: z.array(milestone),
  milestone_posts: z.array(post),
  history,
});

export type NewSession = z.infer<typeof newSession>;
export type Session = z.infer<typeof session>;
export type SessionsQuery = z.infer<typeof sessionsQuery>;
export type Milestone = z.infer<typeof milestone>;
export type TrainedDay = z.infer<typeof trainedDay>;
export type History = z.infer<typeof history>;
export type Totals = z.infer<typeof totals>;
export type Progress = z.infer<typeof progress>;
export type SavedSession = z.infer<typeof savedSession>;
/** A session as the phone logs it, before the server has given it an id. */
export type LoggedSession = Omit<Session, 'id' | 'user_id'>;
