import SearchableMap from 'minisearch/SearchableMap';
import { singularsOf, wordsOf } from './spelling';

export const SHORTEST_WORD_WITH_A_SLIP = 4;

/** One place where a word stands: in a title, an alias, or the name of a category or equipment. */
interface Use {
  /** The items that go by that name. */
  slots: number[];
  /** The rest of the name, closed up: "up" after "push" in "Wall Push-Up". */
  following: string;
}

export interface WordIndex {
  words: SearchableMap<Use[]>;
  /** What a slip can be mended to: the start of a word, or two neighbouring words closed up. */
  spellings: SearchableMap<true>;
}

function append<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/** Indexes each distinct name and word once, however many items share it. */
export function indexWords(namesOfItems: string[][], firstSlot: number): WordIndex {
  const slotsByName = new Map<string, number[]>();
  namesOfItems.forEach((names, position) => {
    for (const name of names) append(slotsByName, name, firstSlot + position);
  });

  const usesByWord = new Map<string, Use[]>();
  const spellings = new Set<string>();
  slotsByName.forEach((slots, name) => {
    let following = '';
    let nextForms: string[] = [];
    for (const word of wordsOf(name).reverse()) {
      const forms = [word, ...singularsOf(word)];
      const use = { slots, following };
      for (const form of forms) append(usesByWord, form, use);
      for (const next of nextForms) spellings.add(word + next);
      following = word + following;
      nextForms = forms;
    }
  });
  usesByWord.forEach((_, word) => {
    for (let end = SHORTEST_WORD_WITH_A_SLIP - 1; end <= word.length; end++)
      spellings.add(word.slice(0, end));
  });

  return {
    words: SearchableMap.from(usesByWord),
    spellings: SearchableMap.from(Array.from(spellings, (spelling): [string, true] => [spelling, true])),
  };
}

/** Calls `found` with the items in which `typed` starts a word, or a run of words closed up. */
export function findStarts({ words }: WordIndex, typed: string, found: (slots: number[]) => void): void {
  for (const form of [typed, ...singularsOf(typed)]) {
    // "ches" on the way to "chest" is not the plural of "ch", so a singular has to be a whole word.
    if (form === typed || words.has(form)) {
      for (const uses of words.atPrefix(form).values()) uses.forEach((use) => found(use.slots));
    }
    for (let split = 1; split < form.length; split++) {
      const rest = form.slice(split);
      words.get(form.slice(0, split))?.forEach((use) => {
        if (use.following.startsWith(rest)) found(use.slots);
      });
    }
  }
}

/** What the member may have meant, had one letter not been wrong, missing, extra or swapped. */
export function correctionsOf({ spellings }: WordIndex, typed: string): string[] {
  const corrections = new Set(spellings.fuzzyGet(typed, 1).keys());
  // The library counts a swap as two edits.
  for (let at = 1; at < typed.length; at++) {
    corrections.add(typed.slice(0, at - 1) + typed[at] + typed[at - 1] + typed.slice(at + 1));
  }
  return Array.from(corrections);
}
