import { LIMITS } from './limits';
import type { Category, Location } from './vocabulary';

export const UPLOAD_LIMIT_TEXT = `${LIMITS.uploadBytes / 1024 / 1024} MB`;
export const UPLOAD_TOO_LARGE = `That file is over ${UPLOAD_LIMIT_TEXT}. Trim the video, or record it at a lower resolution.`;

export function placesProblem(category: Category, locations: readonly Location[]): string | null {
  if (locations.length === 0) return 'Choose at least one place.';
  return category === 'chair' && !locations.includes('chair')
    ? 'A chair exercise is seated throughout, so its places must include "In a chair".'
    : null;
}
