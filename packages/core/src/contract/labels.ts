import type { Category, Difficulty, Equipment, Goal, Location, Situation, VideoKind } from './vocabulary';

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  bodyweight: 'Bodyweight only',
  bands: 'Resistance bands',
  dumbbells: 'Dumbbells',
  pull_up_bar: 'Pull-up bar',
  full_gym: 'Full gym',
};

export const LOCATION_LABELS: Record<Location, string> = {
  home: 'At home',
  chair: 'In a chair',
  outdoors: 'Outdoors',
  gym: 'At the gym',
};

export const GOAL_LABELS: Record<Goal, string> = {
  mobility: 'Mobility',
  balance: 'Balance',
  strength: 'Strength',
  general_fitness: 'General fitness',
};

export const CATEGORY_LABELS: Record<Category, string> = {
  chair: 'Chair',
  mobility: 'Mobility',
  balance: 'Balance',
  strength: 'Strength',
};

export const DIFFICULTY_LABELS: Record<Difficulty, string> = {
  gentle: 'Gentle',
  moderate: 'Moderate',
  challenging: 'Challenging',
};

export const VIDEO_KIND_LABELS: Record<VideoKind, string> = {
  filmed: 'Video demonstration',
  animated: 'Animated demonstration',
};

/** What to say when an answer is missing. */
export const SITUATION_PROMPTS: Record<keyof Situation, string> = {
  equipment: 'Choose at least one kind of equipment.',
  session_minutes: 'Choose a session length.',
  location: 'Choose a place.',
  goals: 'Choose at least one goal.',
};

/** "45 sec", "2 min" or "1 min 30 sec". */
export function durationLabel(totalSec: number): string {
  const minutes = Math.floor(totalSec / 60);
  const seconds = totalSec % 60;
  if (minutes === 0) return `${seconds} sec`;
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} sec`;
}

/** Rounded half up, and never less than one. */
export function wholeMinutes(totalSec: number): number {
  return Math.max(1, Math.round(totalSec / 60));
}

/** "1 workout", "3 workouts". */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "a", "a and b", "a, b and c". */
export function joinWithAnd(parts: readonly string[]): string {
  return parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}
