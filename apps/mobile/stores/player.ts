import type { LoggedSession } from '@veteran-fitness/core/schemas/sessions';
import {
  pauseWorkout,
  resumeWorkout,
  sessionToLog,
  skipStep,
  startWorkout,
  viewWorkout,
  type PlayerView,
  type QueueEntry,
  type Workout,
  type WorkoutPlan,
} from '@veteran-fitness/core/workout';
import { create } from 'zustand';
import { newId } from '@/lib/new-id';
import { durableStorage } from '@/lib/offline/storage';
import { useAccount } from './auth';
import { queueOf } from './queue';

interface PlayerState {
  /** Null until the member's stored workout has been looked for. */
  userId: string | null;
  workout: Workout | null;
  /** Changes once a second while the workout runs. */
  view: PlayerView | null;
  /** What the last workout logged, for the summary. */
  finished: LoggedSession | null;
}

const CLOSED: PlayerState = { userId: null, workout: null, view: null, finished: null };
/** The most that a crash can set a workout back. */
const CHECKPOINT_MS = 3000;

export const usePlayer = create<PlayerState>(() => CLOSED);

// Steady, unlike the time of day, which the network may correct in the middle of a workout.
const now = (): number => performance.now();
const keyOf = (userId: string): string => `workout.v1:${userId}`;
const ignore = (): void => undefined;

function show(workout: Workout | null): void {
  usePlayer.setState({ workout, view: workout && viewWorkout(workout, now()) });
}

function store(): void {
  const { userId, workout } = usePlayer.getState();
  if (!userId || !workout) return;
  // The workout goes on without a checkpoint; only saving its session must succeed.
  durableStorage.setItem(keyOf(userId), JSON.stringify(pauseWorkout(workout, now()))).catch(ignore);
}

function apply(change: (workout: Workout, now: number) => Workout): void {
  const { workout } = usePlayer.getState();
  if (!workout) return;
  show(change(workout, now()));
  store();
}

export const pause = (): void => apply(pauseWorkout);
export const resume = (): void => apply(resumeWorkout);
export const skip = (): void => apply(skipStep);

export function begin(plan: WorkoutPlan): void {
  usePlayer.setState({ finished: null });
  show(startWorkout(plan, newId(), new Date(), now()));
  store();
}

/** Reads the clock. Calling it late, or not at all, loses no time. */
export function tick(): void {
  const { workout, view: shown } = usePlayer.getState();
  if (!workout || !shown) return;
  const view = viewWorkout(workout, now());
  if (view.totalSecondsLeft === shown.totalSecondsLeft) return;
  usePlayer.setState({ view });
  const checkpointOf = ({ positionMs }: PlayerView): number => Math.floor(positionMs / CHECKPOINT_MS);
  if (view.step?.index !== shown.step?.index || checkpointOf(view) !== checkpointOf(shown)) store();
}

/** What `end` would log at this moment. */
export function pendingSession(): LoggedSession | null {
  const { workout } = usePlayer.getState();
  return workout && sessionToLog(workout, now());
}

/** Ends the workout once its session, if it earns one, is on disk. If that fails it rejects, and the workout stays. */
export async function end(): Promise<void> {
  const { userId, workout } = usePlayer.getState();
  if (!userId || !workout) return;
  const session = pendingSession();
  if (session) await queueOf(userId).hold(session);
  if (usePlayer.getState().workout?.client_id === workout.client_id) {
    usePlayer.setState({ workout: null, view: null, finished: session });
  }
  await durableStorage.removeItem(keyOf(userId)).catch(ignore);
}

export async function loadWorkout(userId: string, queued: readonly QueueEntry[]): Promise<void> {
  const stored = await durableStorage
    .getItem(keyOf(userId))
    .then((text) => JSON.parse(text ?? 'null') as Workout | null)
    .catch(() => null);
  // The app can be killed after queueing a session and before forgetting its workout.
  const logged = queued.some(({ session }) => session.client_id === stored?.client_id);
  if (logged) await durableStorage.removeItem(keyOf(userId)).catch(ignore);
  if (useAccount.getState().account?.userId !== userId) return;
  usePlayer.setState({ userId });
  show(logged ? null : stored);
}

/** Puts the workout away, paused, until its member returns. */
export function closeWorkout(): void {
  store();
  usePlayer.setState(CLOSED);
}

export async function eraseWorkout(userId: string): Promise<void> {
  if (usePlayer.getState().userId === userId) usePlayer.setState(CLOSED);
  await durableStorage.removeItem(keyOf(userId));
}
