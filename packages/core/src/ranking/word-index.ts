import SearchableMap from 'minisearch/SearchableMap';
import { entryOf } from './lazy';
import { addCommon, addSlots, emptySet, type Slots, type SlotSet } from './slot-set';
import { singularsOf, wordsOf } from './spelling';

/** A title, an alias, or the name of a category or equipment, from one of its words to its end. */
interface Phrase {
  /** The word, and its singular if it is a plural. */
  forms: string[];
  rest: Phrase | null;
  /** The items that go by this name. */
  slots: Slots;
}

export interface WordIndex {
  /** The items that have each word. */
  byWord: Map<string, Slots>;
  /** The same, for looking up by the start of a word. */
  byStart: SearchableMap<Slots>;
  /** A single letter starts so many words that its items are gathered in advance. */
  byInitial: Map<string, SlotSet>;
  /** What follows a word, under that word and the next letter: "push u" for "Push-Up". */
  followers: Map<string, Phrase[]>;
}

function append<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/** Each distinct name is split into words once, however many items share it. */
export function indexWords(namesOfItems: string[][], firstSlot: number): WordIndex {
  const slotsByName = new Map<string, Slots>();
  namesOfItems.forEach((names, position) =>
    names.forEach((name) => append(slotsByName, name, firstSlot + position)),
  );

  const byWord = new Map<string, Slots>();
  const followers = new Map<string, Phrase[]>();
  const formsByWord = new Map<string, string[]>();
  slotsByName.forEach((slots, name) => {
    // "Sit & Reach" is read aloud, and typed, with an "and".
    wordsOf(name.replace(/&/g, ' and ')).reduceRight((rest: Phrase | null, word) => {
      const forms = entryOf(formsByWord, word, () => [word, ...singularsOf(word)]);
      forms.forEach((form) => {
        slots.forEach((slot) => append(byWord, form, slot));
        if (rest) append(followers, `${form} ${rest.forms[0]![0]}`, rest);
      });
      return { forms, rest, slots };
    }, null);
  });

  const byInitial = new Map<string, SlotSet>();
  const noItems = (): SlotSet => emptySet(firstSlot + namesOfItems.length);
  byWord.forEach((slots, word) => addSlots(entryOf(byInitial, word[0]!, noItems), slots));
  return { byWord, byStart: SearchableMap.from(byWord), byInitial, followers };
}

function startsClosedUp({ forms, rest }: Phrase, typed: string): boolean {
  for (let index = 0; index < forms.length; index++) {
    const form = forms[index]!;
    if (form.startsWith(typed)) return true;
    if (rest && typed.startsWith(form) && startsClosedUp(rest, typed.slice(form.length))) return true;
  }
  return false;
}

/** Whatever starts with "pressu" also starts with "press", so only the shorter needs looking up. */
function shortestOf(terms: string[]): string[] {
  return terms.filter(
    (term, at) => !terms.some((other, index) => (other === term ? index < at : term.startsWith(other))),
  );
}

/** Adds the items in which any of the terms starts a word, or a run of words closed up, as "pushup" does "Push-Ups". */
export function addStarts(items: SlotSet, index: WordIndex, terms: string[]): void {
  const singulars = terms.flatMap(singularsOf);
  // "ches" on the way to "chest" is not the plural of "ch", so a singular has to be a whole word.
  for (const term of shortestOf([...terms, ...singulars.filter((singular) => index.byWord.has(singular))])) {
    const gathered = index.byInitial.get(term);
    if (gathered) addCommon(items, gathered);
    else for (const slots of index.byStart.atPrefix(term).values()) addSlots(items, slots);
  }
  for (const term of shortestOf([...terms, ...singulars])) {
    for (let split = 1; split < term.length; split++) {
      index.followers.get(`${term.slice(0, split)} ${term[split]}`)?.forEach((phrase) => {
        if (startsClosedUp(phrase, term.slice(split))) addSlots(items, phrase.slots);
      });
    }
  }
}
