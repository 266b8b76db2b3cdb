import { PEOPLE, type Person } from '../drawing/people';
import { motions } from '../motions';
import type { Motion } from '../motions/motion';

export interface Demonstration {
  slug: string;
  motion: Motion;
  person: Person;
}

/** The demonstrations of these exercises, or of all if none is named. The people take turns. */
export function demonstrations(slugs: string[] = []): Demonstration[] {
  const unknown = slugs.filter((slug) => !Object.hasOwn(motions, slug));
  if (unknown.length > 0) throw new Error(`No motion in content/motions for: ${unknown.join(', ')}`);
  return Object.entries(motions)
    .map(([slug, motion], index) => ({ slug, motion, person: PEOPLE[index % PEOPLE.length]! }))
    .filter(({ slug }) => slugs.length === 0 || slugs.includes(slug));
}
