export { buildOptions } from './build';
export { candidatesFor, goalNote, type Candidates } from './candidates';
export { validOptions, type DraftOption } from './validate';

export const GENERATION_FAILED = "Couldn't build workouts right now. Try again.";
