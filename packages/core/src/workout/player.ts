import { wholeMinutes } from '../contract';
import { localDateOf } from '../progress';
import type { LoggedSession } from '../schemas/sessions';
import { plannedMs, stepAt, type Step, type WorkoutPlan } from './timeline';

/**
 * A workout in progress. Every function here takes `now`, a reading in milliseconds of a steady clock,
 * and derives the rest from it, so late or missed ticks lose no time.
 */
export interface Workout {
  client_id: string;
  started_at: string;
  local_date: string;
  plan: WorkoutPlan;
  /** Where the timeline stood at `runningSince`, or where it stands while paused. */
  positionMs: number;
  /** How much of that position was skipped over. */
  skippedMs: number;
  /** Null while paused. */
  runningSince: number | null;
}

export interface PlayerView {
  /** Null once the end is reached. */
  step: Step | null;
  paused: boolean;
  /** Rounded up, so that a countdown starts on its full length and never shows zero. */
  stepSecondsLeft: number;
  totalSecondsLeft: number;
  positionMs: number;
  /** Time really spent: rests count, pauses and skipped time do not. */
  elapsedMs: number;
}

const SHARE_NEEDED_TO_LOG = 0.5;

export function startWorkout(plan: WorkoutPlan, clientId: string, startedAt: Date, now: number): Workout {
  return {
    client_id: clientId,
    started_at: startedAt.toISOString(),
    local_date: localDateOf(startedAt),
    plan,
    positionMs: 0,
    skippedMs: 0,
    runningSince: now,
  };
}

function positionAt({ plan, positionMs, runningSince }: Workout, now: number): number {
  const ranMs = runningSince === null ? 0 : Math.max(0, Math.round(now - runningSince));
  return Math.min(positionMs + ranMs, plannedMs(plan));
}

export function viewWorkout(workout: Workout, now: number): PlayerView {
  const positionMs = positionAt(workout, now);
  const step = stepAt(workout.plan, positionMs);
  return {
    step,
    paused: workout.runningSince === null,
    stepSecondsLeft: step ? Math.ceil((step.endMs - positionMs) / 1000) : 0,
    totalSecondsLeft: Math.ceil((plannedMs(workout.plan) - positionMs) / 1000),
    positionMs,
    elapsedMs: positionMs - workout.skippedMs,
  };
}

/** A paused workout refers to no clock, so this is also the form in which one is stored. */
export function pauseWorkout(workout: Workout, now: number): Workout {
  return { ...workout, positionMs: positionAt(workout, now), runningSince: null };
}

export function resumeWorkout(workout: Workout, now: number): Workout {
  return { ...workout, runningSince: workout.runningSince ?? now };
}

/** Moves to the start of the next step. A paused workout stays paused. */
export function skipStep(workout: Workout, now: number): Workout {
  const { step, positionMs, paused } = viewWorkout(workout, now);
  if (!step) return workout;
  return {
    ...workout,
    positionMs: step.endMs,
    skippedMs: workout.skippedMs + step.endMs - positionMs,
    runningSince: paused ? null : now,
  };
}

/** What is logged if the workout stops now: completed at its end, ended early from half way, nothing before. */
export function sessionToLog(workout: Workout, now: number): LoggedSession | null {
  const { client_id, started_at, local_date, plan } = workout;
  const { step, elapsedMs } = viewWorkout(workout, now);
  if (step && elapsedMs < plannedMs(plan) * SHARE_NEEDED_TO_LOG) return null;
  return {
    client_id,
    routine_id: plan.routine_id ?? null,
    exercise_id: plan.routine_id ? null : (plan.exercise_id ?? null),
    title: plan.title,
    started_at,
    local_date,
    minutes: wholeMinutes(elapsedMs / 1000),
    completed: !step,
    effort: null,
  };
}
