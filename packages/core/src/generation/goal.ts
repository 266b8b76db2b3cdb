import { CATEGORIES } from '../contract';
import { wordsOf } from '../ranking';
import {
  AILMENTS,
  AIMS,
  FILLER,
  GENTLE,
  HARD,
  PHRASES,
  REFUSALS,
  SEATED,
  STANDING,
  WISHES,
} from './goal-words';

const SHORTEST_TERM = 3;
const MOST_TERMS = 12;
const SENTENCE_END = /[.;!?\n]|\b(?:but|however|though|so)\b/i;
const CLAUSE_END =
  /[,:()]|\s[-–—]\s|\b(?:for|because|since|despite|and(?= (?:I |I.d )?(?:want|need|would)))\b/i;

/** A member's words, sorted into what to look for and what to leave out. A phrase is joined by "_". */
export interface TypedGoal {
  wanted: string[];
  avoided: string[];
  seated: boolean;
  noEquipment: boolean;
  effort: 'gentle' | 'hard' | null;
}

function termsOf(clause: string): string[] {
  const text = PHRASES.reduce(
    (so, [phrase, meaning]) => so.replace(phrase, meaning),
    wordsOf(clause).join(' '),
  );
  return text.split(' ');
}

const aimOf = (term: string): string | undefined => Object.keys(AIMS).find((aim) => AIMS[aim]!.has(term));
const isAilment = (term: string): boolean => AILMENTS.has(term);

function noteTerm(goal: TypedGoal, term: string, refused: boolean, ailing: boolean): void {
  const aim = aimOf(term);
  const unwanted = refused || ailing;
  if (aim) goal.wanted.push(aim);
  else if (SEATED.has(term)) goal.seated ||= !refused || term === 'wheelchair';
  else if (STANDING.has(term) && unwanted) goal.seated = true;
  else if (term === 'no_equipment') goal.noEquipment = true;
  else if (term === 'equipment') goal.noEquipment ||= refused;
  else if (GENTLE.has(term)) goal.effort = 'gentle';
  else if (HARD.has(term)) goal.effort ??= refused ? 'gentle' : 'hard';
  // "Bad balance" asks for balance work; only "no balance work" turns it down.
  else if (CATEGORIES.some((category) => category === term)) goal[refused ? 'avoided' : 'wanted'].push(term);
  else if (term.length >= SHORTEST_TERM && !FILLER.has(term))
    goal[unwanted ? 'avoided' : 'wanted'].push(term);
}

/** Where it is unsure it leaves out: "no squats, lunges" and "bad knees, hips" ask for neither. */
export function readGoal(typed: string): TypedGoal {
  const goal: TypedGoal = { wanted: [], avoided: [], seated: false, noEquipment: false, effort: null };
  for (const sentence of typed.split(SENTENCE_END)) {
    const clauses = sentence.split(CLAUSE_END).map(termsOf);
    let refused = false;
    for (const terms of clauses) {
      const isWish = terms.some((term) => WISHES.has(term) || aimOf(term));
      const ailing = (isWish ? terms : clauses.flat()).some(isAilment);
      if (isWish) refused = false;
      for (const term of terms) {
        if (REFUSALS.has(term)) refused = true;
        else if (!isAilment(term)) noteTerm(goal, term, refused, ailing);
      }
    }
  }
  const avoided = new Set(goal.avoided);
  const wanted = Array.from(new Set(goal.wanted)).filter((term) => !avoided.has(term));
  return { ...goal, wanted: wanted.slice(0, MOST_TERMS), avoided: Array.from(avoided) };
}
