import { wordsOf } from './spelling';
import type { Listing } from './lists';

const MOST_SUGGESTIONS = 3;
const MOST_WORDS_TRIED = 8;
/** Each starts some exercise's name, but says nothing of what the member wants. */
const SMALL_WORDS = new Set(
  'a an and bad can for i in is it me my no not of on or the to up with exercise exercises workout workouts'.split(
    ' ',
  ),
);
/** Everyday words, and what the library calls them. */
const LIBRARY_WORDS = new Map([
  ['sitting', 'seated'],
  ['wheelchair', 'seated'],
  ['tummy', 'core'],
  ['belly', 'core'],
  ['stiff', 'mobility'],
  ['arthritis', 'mobility'],
  ['flexibility', 'mobility'],
  ['falls', 'balance'],
  ['weights', 'dumbbells'],
]);

export interface Suggestion {
  q: string;
  total: number;
}

/** For a search that finds nothing: single words from it that do find something, as "back" for "back pain". */
export function suggestSearches(typed: string, list: (q: string) => Listing<unknown>): Suggestion[] {
  const words = wordsOf(typed)
    .filter((word) => !SMALL_WORDS.has(word))
    .slice(0, MOST_WORDS_TRIED);
  const found = words.flatMap((word) => {
    for (const q of [word, LIBRARY_WORDS.get(word), word.match(/^(.{4,})ing$/)?.[1]]) {
      const listing = q && list(q);
      if (listing && listing.items.length > 0 && !listing.close_matches)
        return [[q, listing.items.length] as const];
    }
    return [];
  });
  return Array.from(new Map(found), ([q, total]) => ({ q, total })).slice(0, MOST_SUGGESTIONS);
}
