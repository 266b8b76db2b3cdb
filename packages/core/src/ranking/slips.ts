import SearchableMap from 'minisearch/SearchableMap';
import { entryOf } from './lazy';
import { singularsOf } from './spelling';
import type { WordIndex } from './word-index';

const SHORTEST_WORD_WITH_A_SLIP = 4;
// As long as "skullcrushers". People don't close up longer pairs, and those would fill most of the tree.
const LONGEST_PAIR = 13;

type Spellings = SearchableMap<'start' | 'whole'>;
const spellingsByIndex = new WeakMap<WordIndex, Spellings>();

function gatherSpellings({ byWord, followers }: WordIndex): Spellings {
  const spellings = new Map<string, 'start' | 'whole'>();
  byWord.forEach((_, word) => {
    for (let end = SHORTEST_WORD_WITH_A_SLIP - 1; end < word.length; end++)
      spellings.set(word.slice(0, end), 'start');
  });
  byWord.forEach((_, word) => spellings.set(word, 'whole'));
  followers.forEach((phrases, key) => {
    const [word] = key.split(' ');
    for (const pair of phrases.flatMap(({ forms }) => forms.map((next) => word + next))) {
      if (pair.length <= LONGEST_PAIR) spellings.set(pair, 'whole');
    }
  });
  return SearchableMap.from(spellings);
}

/**
 * What a slip can be mended to: the start of any word, and any two neighbours closed up, so that "pulups" gives
 * "pullups". Most searches have no slip, so it is built when first needed.
 */
export function spellingsOf(index: WordIndex): Spellings {
  return entryOf(spellingsByIndex, index, () => gatherSpellings(index));
}

function oneSlipFrom(typed: string, spellings: Spellings): string[] {
  const nearby = Array.from(spellings.fuzzyGet(typed, 1).keys());
  // The library counts a swap as two edits.
  for (let at = 1; at < typed.length; at++) {
    const swapped = typed.slice(0, at - 1) + typed[at] + typed[at - 1] + typed.slice(at + 1);
    if (spellings.has(swapped)) nearby.push(swapped);
  }
  return nearby;
}

/** What the member may have meant, had one letter not been wrong, missing, extra or swapped. */
export function correctionsOf(index: WordIndex, typed: string): string[] {
  return [typed, ...singularsOf(typed)]
    .filter((form) => form.length >= SHORTEST_WORD_WITH_A_SLIP)
    .flatMap((form) => {
      const spellings = spellingsOf(index);
      // Once an ending is taken off, what is left has to be a whole word, not just the start of one.
      return oneSlipFrom(form, spellings).filter(
        (spelling) => form === typed || spellings.get(spelling) === 'whole',
      );
    });
}
