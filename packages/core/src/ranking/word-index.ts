import SearchableMap from 'minisearch/SearchableMap';
import { entryOf, once } from './lazy';
import { addCommon, addSlots, emptySet, type Slots, type SlotSet } from './slot-set';
import { singularsOf, wordsOf } from './spelling';

const SHORTEST_WORD_WITH_A_SLIP = 4;

/** A title, an alias, or the name of a category or equipment, from one of its words to its end. */
interface Phrase {
  /** The word, and its singular if it is a plural. */
  forms: string[];
  rest: Phrase | null;
  /** The items that go by this name. */
  slots: Slots;
}

interface Word {
  /** Every item that has the word. */
  slots: Slots;
  /** Where it stands before another word, by that word's first letter. */
  followers: Map<string, Phrase[]>;
}

type Extent = 'start' | 'whole';

export interface WordIndex {
  words: Map<string, Word>;
  byStart: SearchableMap<Slots>;
  /** A single letter starts so many words that its items are gathered in advance. */
  byInitial: Map<string, SlotSet>;
  /** What a slip can be mended to. Most searches have none, so it is built when one does. */
  spellings: () => SearchableMap<Extent>;
}

const newList = (): Phrase[] => [];
const newWord = (): Word => ({ slots: [], followers: new Map() });

/** The start of any word, and any two neighbours closed up, so that "pulups" can be mended to "pullups". */
function spellingsOf(words: Map<string, Word>): SearchableMap<Extent> {
  const spellings = new Map<string, Extent>();
  words.forEach((_, word) => {
    for (let end = SHORTEST_WORD_WITH_A_SLIP - 1; end < word.length; end++)
      spellings.set(word.slice(0, end), 'start');
  });
  words.forEach(({ followers }, word) => {
    spellings.set(word, 'whole');
    followers.forEach((phrases) => {
      for (const { forms } of phrases) for (const form of forms) spellings.set(word + form, 'whole');
    });
  });
  return SearchableMap.from(spellings);
}

/** Each distinct name is split into words once, however many items share it. */
export function indexWords(namesOfItems: string[][], firstSlot: number): WordIndex {
  const words = new Map<string, Word>();
  const formsByWord = new Map<string, string[]>();
  const names = new Map<string, { slots: Slots; words: Word[] }>();

  function addName(text: string): { slots: Slots; words: Word[] } {
    const name = { slots: [], words: [] as Word[] };
    let rest: Phrase | null = null;
    // "Sit & Reach" is read aloud, and typed, with an "and".
    for (const written of wordsOf(text.replace(/&/g, ' and ')).reverse()) {
      const forms = entryOf(formsByWord, written, () => [written, ...singularsOf(written)]);
      for (const form of forms) {
        const word = entryOf(words, form, newWord);
        name.words.push(word);
        if (rest) entryOf(word.followers, rest.forms[0]![0]!, newList).push(rest);
      }
      rest = { forms, rest, slots: name.slots };
    }
    return name;
  }

  namesOfItems.forEach((texts, position) => {
    const slot = firstSlot + position;
    for (const text of texts) {
      const name = entryOf(names, text, () => addName(text));
      name.slots.push(slot);
      for (const { slots } of name.words) if (slots[slots.length - 1] !== slot) slots.push(slot);
    }
  });

  const byStart = new SearchableMap<Slots>();
  const byInitial = new Map<string, SlotSet>();
  words.forEach(({ slots }, word) => {
    byStart.set(word, slots);
    addSlots(
      entryOf(byInitial, word[0]!, () => emptySet(firstSlot + namesOfItems.length)),
      slots,
    );
  });
  return { words, byStart, byInitial, spellings: once(() => spellingsOf(words)) };
}

function startsClosedUp({ forms, rest }: Phrase, typed: string): boolean {
  for (let index = 0; index < forms.length; index++) {
    const form = forms[index]!;
    if (form.startsWith(typed)) return true;
    if (rest && typed.startsWith(form) && startsClosedUp(rest, typed.slice(form.length))) return true;
  }
  return false;
}

function findStarts({ words, byStart }: WordIndex, typed: string, found: Set<Slots>): void {
  for (const form of [typed, ...singularsOf(typed)]) {
    // "ches" on the way to "chest" is not the plural of "ch", so a singular has to be a whole word.
    if (form === typed || words.has(form)) {
      for (const slots of byStart.atPrefix(form).values()) found.add(slots);
    }
    for (let split = 1; split < form.length; split++) {
      const phrases = words.get(form.slice(0, split))?.followers.get(form[split]!);
      if (!phrases) continue;
      const rest = form.slice(split);
      for (const phrase of phrases) if (startsClosedUp(phrase, rest)) found.add(phrase.slots);
    }
  }
}

/** Adds the items in which any of the terms starts a word, or a run of words closed up, as "pushup" does "Push-Ups". */
export function addStarts(items: SlotSet, index: WordIndex, terms: Iterable<string>): void {
  const found = new Set<Slots>();
  for (const term of terms) {
    const gathered = index.byInitial.get(term);
    if (gathered) addCommon(items, gathered);
    else findStarts(index, term, found);
  }
  found.forEach((slots) => addSlots(items, slots));
}

/** What the member may have meant, had one letter not been wrong, missing, extra or swapped. */
export function correctionsOf(index: WordIndex, typed: string): Set<string> {
  const corrections = new Set<string>();
  for (const form of [typed, ...singularsOf(typed)]) {
    if (form.length < SHORTEST_WORD_WITH_A_SLIP) continue;
    const spellings = index.spellings();
    const nearby = Array.from(spellings.fuzzyGet(form, 1).keys());
    // The library counts a swap as two edits.
    for (let at = 1; at < form.length; at++) {
      const swapped = form.slice(0, at - 1) + form[at] + form[at - 1] + form.slice(at + 1);
      if (spellings.has(swapped)) nearby.push(swapped);
    }
    // Once the ending is taken off, what is left has to be a whole word, not just the start of one.
    for (const spelling of nearby)
      if (form === typed || spellings.get(spelling) === 'whole') corrections.add(spelling);
  }
  return corrections;
}
