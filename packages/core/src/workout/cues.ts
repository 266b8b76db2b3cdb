import { countOf } from '../contract';
import type { Step } from './timeline';

/** "0:45", "12:05". */
export function formatClock(totalSec: number): string {
  return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}

/** In full words, as a voice reads "sec" and "0:45" badly. */
export function spokenDuration(totalSec: number): string {
  const minutes = Math.floor(totalSec / 60);
  const seconds = countOf(totalSec % 60, 'second');
  if (minutes === 0) return seconds;
  return totalSec % 60 === 0 ? countOf(minutes, 'minute') : `${countOf(minutes, 'minute')} ${seconds}`;
}

export function placeOf({ exerciseNumber, exerciseCount }: Step): string {
  return `Exercise ${exerciseNumber} of ${exerciseCount}`;
}

/** What the voice and the screen reader say when a step begins. */
export function cueFor(step: Step): string {
  const length = spokenDuration((step.endMs - step.startMs) / 1000);
  if (step.kind === 'exercise') return `${placeOf(step)}. ${step.exercise.title}, ${length}.`;
  return step.nextExercise ? `Rest, ${length}. Next: ${step.nextExercise.title}.` : `Rest, ${length}.`;
}
