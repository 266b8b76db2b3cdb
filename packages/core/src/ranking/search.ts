import type { Shelf } from './catalogue';
import { entryOf } from './lazy';
import { correctionsOf } from './slips';
import { addCommon, emptySet, isEmpty, type SlotSet } from './slot-set';
import { wordsOf } from './spelling';
import { addStarts } from './word-index';

const LONGEST_COMPOUND = 3;

export interface Matches {
  slots: SlotSet | 'all' | 'none';
  close: boolean;
}

/**
 * The items that have every word. A run of words also counts closed up, since "pull ups" has to find "Pullups",
 * so `having[n]` gathers each way of having the first n.
 */
function havingEvery(words: string[], size: number, itemsWith: (term: string) => SlotSet): SlotSet | null {
  const having: (SlotSet | null)[] = [emptySet(size).fill(~0)];
  for (let end = 1; end <= words.length; end++) {
    const found = emptySet(size);
    for (let start = Math.max(0, end - LONGEST_COMPOUND); start < end; start++) {
      const before = having[start];
      if (before) addCommon(found, before, itemsWith(words.slice(start, end).join('')));
    }
    having.push(isEmpty(found) ? null : found);
  }
  return having[words.length]!;
}

/** Close matches are looked for only when there is no exact one. */
export function search(shelf: Shelf<unknown>, typed: string): Matches {
  const words = wordsOf(typed);
  // Punctuation alone names nothing.
  if (words.length === 0) return { slots: typed.trim() === '' ? 'all' : 'none', close: false };

  const size = shelf.entries.length;
  const indexes = shelf.indexes.map((build) => build());
  const byTerm = new Map<string, SlotSet>();
  const itemsWith = (term: string): SlotSet =>
    entryOf(byTerm, term, () => {
      const items = emptySet(size);
      for (const index of indexes) addStarts(items, index, [term]);
      return items;
    });
  const exact = havingEvery(words, size, itemsWith);
  if (exact) return { slots: exact, close: false };

  const unmended = new Set(words);
  const mending = (suspect: (items: SlotSet) => boolean) => (term: string) => {
    const items = itemsWith(term);
    if (suspect(items) && unmended.delete(term)) {
      for (const index of indexes) addStarts(items, index, correctionsOf(index, term));
    }
    return items;
  };
  // A word that matches nothing is the likely slip. The others are doubted only if mending it is not enough.
  const close =
    havingEvery(words, size, mending(isEmpty)) ??
    havingEvery(
      words,
      size,
      mending(() => true),
    );
  return { slots: close ?? 'none', close: true };
}
