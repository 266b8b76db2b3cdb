export interface TextRule {
  /** How messages name the field. */
  label: string;
  min: number;
  max: number;
  /** Outer spaces count as part of the value, as in a password. */
  verbatim?: boolean;
}

/** Forms and the server both check text against these, through `textProblem`. */
export const TEXT_RULES = {
  displayName: { label: 'Display name', min: 2, max: 30 },
  branch: { label: 'Branch of service', min: 0, max: 40 },
  password: { label: 'Password', min: 8, max: 128, verbatim: true },
  /** At sign-in, a short password is simply a wrong one. */
  passwordAttempt: { label: 'Password', min: 1, max: 128, verbatim: true },
  search: { label: 'Search', min: 0, max: 100 },
  title: { label: 'Title', min: 1, max: 100 },
  alias: { label: 'Alias', min: 1, max: 100 },
  instructions: { label: 'Instructions', min: 0, max: 4000 },
  exerciseNote: { label: 'Note', min: 0, max: 500 },
  goalText: { label: 'Goal', min: 0, max: 200 },
  post: { label: 'Post', min: 1, max: 1000 },
  comment: { label: 'Comment', min: 1, max: 500 },
  chatMessage: { label: 'Message', min: 1, max: 500 },
  reportReason: { label: 'Reason', min: 1, max: 500 },
  coachQuestion: { label: 'Question', min: 1, max: 1000 },
} as const satisfies Record<string, TextRule>;

// Postgres cannot store a NUL or half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;
// Spaces, and the zero-width and filler characters that draw nothing.
const BLANK = /^[\s\u00AD\u200B-\u200F\u2060\u2800\u3164]*$/;

/** Length in Unicode code points, so that an emoji counts the same everywhere. */
export function textLength(text: string): number {
  return Array.from(text).length;
}

/** The value as it is checked and stored. */
export function cleanText(rule: TextRule, text: string): string {
  return rule.verbatim ? text : text.trim();
}

/** What is wrong with the text, in words fit to show, or null. */
export function textProblem(rule: TextRule, text: string): string | null {
  const value = cleanText(rule, text);
  // A code point is at most two units, so a huge input is refused without counting it.
  if (value.length > rule.max * 2 || textLength(value) > rule.max) {
    return `${rule.label} can have at most ${rule.max} characters.`;
  }
  if (UNSTORABLE.test(value)) return `${rule.label} has a character that can't be saved.`;
  if (rule.min > 0 && BLANK.test(value)) return `${rule.label} can't be empty.`;
  if (textLength(value) < rule.min) return `${rule.label} needs at least ${rule.min} characters.`;
  return null;
}

/** An exercise's instructions hold one step per line; numbers or bullets that a curator typed are dropped. */
export function instructionSteps(instructions: string): string[] {
  return instructions
    .split('\n')
    .map((line) => line.replace(/^\s*(\d+[.)]|[-*•])\s+/, '').trim())
    .filter(Boolean);
}
