import { joinWithAnd, type Situation } from '../contract';
import { eligibleExercises, listExercises, rankCatalogue, singularsOf, wordsOf } from '../ranking';
import type { PreparedCatalogue, Ranking } from '../ranking';
import type { Exercise } from '../schemas/catalogue';
import { readGoal, type TypedGoal } from './goal';
import { ALSO_SPARED, RELATED } from './goal-words';

// In a sentence, a shorter word that is one letter from an exercise's name is usually just another word.
const SHORTEST_TERM_WITH_A_SLIP = 6;

/** The only exercises that may be put in a workout or suggested to this member. */
export interface Candidates {
  /** For the situation as the typed goal narrows it. */
  ranking: Ranking;
  /** Best fit first, after those that the goal asks for. */
  exercises: Exercise[];
  /** How many of the goal's words each exercise answers to. */
  wanted: ReadonlyMap<Exercise, number>;
  /** Its lists hold only the words that matched an exercise. */
  goal: TypedGoal;
}

const spaced = (term: string): string => term.replace(/_/g, ' ');

function named(ranking: Ranking, term: string): Exercise[] {
  return [spaced(term), ...(RELATED.get(term) ?? [])].flatMap((q) => {
    const { items, close_matches } = listExercises(ranking, { q });
    return close_matches && q.length < SHORTEST_TERM_WITH_A_SLIP ? [] : items;
  });
}

// A caution names the joint at risk where a title may not. Few are distinct, and reading one is slow.
function cautionedAgainst(exercises: Exercise[], terms: string[]): Map<string, Exercise[]> {
  const forms = (word: string): string[] => [word, ...singularsOf(word)];
  const wordsIn = new Map<string | null, Set<string>>();
  for (const { caution } of terms.length > 0 ? exercises : []) {
    if (!wordsIn.has(caution)) wordsIn.set(caution, new Set(wordsOf(caution ?? '').flatMap(forms)));
  }
  return new Map(
    terms.map((term) => {
      const sought = forms(term.replace(/^(upper|lower)_back$/, 'back'));
      return [
        term,
        exercises.filter(({ caution }) => sought.some((word) => wordsIn.get(caution)!.has(word))),
      ];
    }),
  );
}

/** Visible and eligible, seated for a member in a chair, and not ruled out by what they typed. */
export function candidatesFor(catalogue: PreparedCatalogue, situation: Situation, typed = ''): Candidates {
  const goal = readGoal(typed);
  const ranking = rankCatalogue(catalogue, {
    ...situation,
    ...(goal.seated && { location: 'chair' }),
    ...(goal.noEquipment && { equipment: ['bodyweight'] }),
  });
  const seated = ranking.situation.location === 'chair';
  const eligible = eligibleExercises(ranking).filter(
    ({ locations, difficulty }) =>
      (!seated || locations.includes('chair')) && (goal.effort !== 'gentle' || difficulty === 'gentle'),
  );

  const allowed = new Set(eligible);
  const cautioned = cautionedAgainst(eligible, goal.avoided);
  const avoided = goal.avoided.filter((term) => {
    const neighbours = [term, ...singularsOf(term)].flatMap((form) => ALSO_SPARED.get(form) ?? []);
    const matches = [
      ...[term, ...neighbours].flatMap((each) => named(ranking, each)),
      ...cautioned.get(term)!,
    ];
    matches.forEach((exercise) => allowed.delete(exercise));
    return matches.length > 0;
  });

  const wanted = new Map<Exercise, number>();
  const found = goal.wanted.filter((term) => {
    const matches = new Set(named(ranking, term).filter((exercise) => allowed.has(exercise)));
    matches.forEach((exercise) => wanted.set(exercise, (wanted.get(exercise) ?? 0) + 1));
    return matches.size > 0;
  });

  const exercises = Array.from(allowed);
  if (wanted.size > 0) exercises.sort((a, b) => (wanted.get(b) ?? 0) - (wanted.get(a) ?? 0));
  return { ranking, exercises, wanted, goal: { ...goal, wanted: found, avoided } };
}

/** How the member's words were read, so that a misreading shows. Null when they changed nothing. */
export function goalNote({ goal }: Candidates): string | null {
  const quoted = (terms: string[]): string => joinWithAnd(terms.map((term) => `“${spaced(term)}”`));
  const sentences = [
    goal.wanted.length > 0 && `Looked for ${quoted(goal.wanted)}.`,
    goal.avoided.length > 0 && `Left out what is listed as involving ${quoted(goal.avoided)}.`,
    goal.seated && 'Seated exercises only.',
    goal.noEquipment && 'No equipment.',
    goal.effort === 'gentle' && 'Gentle exercises only.',
    goal.effort === 'hard' && 'Challenging exercises allowed.',
  ];
  return sentences.filter(Boolean).join(' ') || null;
}
