import type { Shelf } from './catalogue';
import { wordsOf } from './spelling';
import { correctionsOf, findStarts, type Slots } from './word-index';

// Each typed word takes one bit of a small integer.
const MOST_WORDS = 30;
const LONGEST_COMPOUND = 3;

export interface Matches {
  /** By slot, a bit for each typed word that the item has. It matches when that equals `everyWord`. */
  wordsFound: Int32Array;
  everyWord: number;
  close: boolean;
}

/** Each typed word, and each run of them closed up, since "pull ups" has to find "Pullups". */
function termsOf(words: string[]): Map<string, number> {
  const terms = new Map<string, number>();
  words.forEach((_, first) => {
    let term = '';
    let bits = 0;
    words.slice(first, first + LONGEST_COMPOUND).forEach((word, offset) => {
      term += word;
      bits |= 1 << (first + offset);
      terms.set(term, (terms.get(term) ?? 0) | bits);
    });
  });
  return terms;
}

function mark(wordsFound: Int32Array, found: Set<Slots>, bits: number): void {
  found.forEach((slots) => {
    for (let index = slots.length - 1; index >= 0; index--) wordsFound[slots[index]!]! |= bits;
  });
}

/** Null when nothing is typed. Close matches are looked for only when there is no exact one. */
export function search(shelf: Shelf<unknown>, typed: string): Matches | null {
  if (typed.trim() === '') return null;
  const words = wordsOf(typed).slice(0, MOST_WORDS);
  const indexes = shelf.indexes.map((build) => build());
  const wordsFound = new Int32Array(shelf.entries.length);
  // Punctuation alone names nothing, so it asks for a word that no item has.
  const everyWord = 2 ** words.length - 1 || 1;

  termsOf(words).forEach((bits, term) => {
    const found = new Set<Slots>();
    for (const index of indexes) findStarts(index, term, found);
    mark(wordsFound, found, bits);
  });
  if (wordsFound.includes(everyWord)) return { wordsFound, everyWord, close: false };

  words.forEach((word, position) => {
    const found = new Set<Slots>();
    for (const index of indexes) {
      for (const correction of correctionsOf(index, word)) findStarts(index, correction, found);
    }
    mark(wordsFound, found, 1 << position);
  });
  return { wordsFound, everyWord, close: true };
}
