const ACCENTS = /[\u0300-\u036f]/g;
// Apostrophes, soft hyphens and zero-width characters stand inside a word, not between two.
const INSIDE_A_WORD = /['`\u2018\u2019\u02bc\u00ad\u200b-\u200d]/g;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;

const PLURAL_ENDINGS: [plural: RegExp, singular: string][] = [
  [/(.[^s])s$/, '$1'],
  [/(s|x|z|y|ch|sh)es$/, '$1'],
  [/(..)ies$/, '$1y'],
  [/lves$/, 'lf'],
];

/** Without accents or capitals, and the same on every device, which `localeCompare` is not. */
export function fold(text: string): string {
  return text.normalize('NFKD').replace(ACCENTS, '').toLowerCase();
}

export function wordsOf(text: string): string[] {
  // Folding would turn an acute accent, typed for an apostrophe, into a space.
  return (
    fold(text.replace(/\u00b4/g, ''))
      .replace(INSIDE_A_WORD, '')
      .match(WORD) ?? []
  );
}

/** What the word could be the plural of. Some guesses are not words, and those match nothing. */
export function singularsOf(word: string): string[] {
  if (!word.endsWith('s')) return [];
  return PLURAL_ENDINGS.filter(([plural]) => plural.test(word)).map(([plural, singular]) =>
    word.replace(plural, singular),
  );
}
