import { entryOf } from './lazy';
import { singularsOf } from './spelling';
import type { WordIndex } from './word-index';

const SHORTEST_WORD_WITH_A_SLIP = 4;
// As long as "skullcrushers". People don't close up longer pairs, and those would fill most of the map.
const LONGEST_PAIR = 13;

interface Spellings {
  kinds: Map<string, 'start' | 'whole'>;
  /** Every letter that they use. */
  letters: string[];
}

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
  return { kinds: spellings, letters: Array.from(new Set(Array.from(byWord.keys()).join(''))) };
}

/**
 * What a slip can be mended to: the start of any word, and any two neighbours closed up, so that "pulups" gives
 * "pullups". Most searches have no slip, so it is built when first needed.
 */
export function spellingsOf(index: WordIndex): Spellings {
  return entryOf(spellingsByIndex, index, () => gatherSpellings(index));
}

/** Tries each slip in turn. Without a JIT that is quicker than MiniSearch's fuzzy look-up, which also misses swaps. */
function oneSlipFrom(typed: string, { kinds, letters }: Spellings): string[] {
  const nearby = new Set<string>();
  for (let at = 0; at <= typed.length; at++) {
    const before = typed.slice(0, at);
    const from = typed.slice(at);
    const after = typed.slice(at + 1);
    const tries = [before + after, before + after.charAt(0) + from.charAt(0) + after.slice(1)];
    for (let index = 0; index < letters.length; index++) {
      const start = before + letters[index];
      tries.push(start + after, start + from);
    }
    for (let index = 0; index < tries.length; index++)
      if (kinds.has(tries[index]!)) nearby.add(tries[index]!);
  }
  return Array.from(nearby);
}

/** What the member may have meant, had one letter not been wrong, missing, extra or swapped. */
export function correctionsOf(index: WordIndex, typed: string): string[] {
  return [typed, ...singularsOf(typed)]
    .filter((form) => form.length >= SHORTEST_WORD_WITH_A_SLIP)
    .flatMap((form) => {
      const spellings = spellingsOf(index);
      // Once an ending is taken off, what is left has to be a whole word, not just the start of one.
      return oneSlipFrom(form, spellings).filter(
        (spelling) => form === typed || spellings.kinds.get(spelling) === 'whole',
      );
    });
}
