import manifest from '../clips/manifest.json' with { type: 'json' };
import type { StarterClip } from './types';

export { starterExercises } from './exercises';
export { starterRoutines } from './routines';
export type { StarterClip, StarterExercise, StarterRoutine } from './types';

/** By exercise slug. `npm run render -w content` writes the manifest. */
export const starterClips: Partial<Record<string, StarterClip>> = manifest;
