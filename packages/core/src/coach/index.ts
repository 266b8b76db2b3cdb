export { emergencyWording } from './emergency';
export { crisisCall, US_HELP_CONTACTS } from './help';
export { libraryAnswer } from './library-answer';

export const COACH_FAILED = "The coach couldn't answer right now. Try again.";
