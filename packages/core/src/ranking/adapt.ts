import { DIFFICULTIES, joinWithAnd, TEXT_RULES } from '../contract';
import type { Exercise } from '../schemas/catalogue';
import type { Entry } from './catalogue';
import { exerciseFit } from './fit';
import type { Ranking } from './order';
import { resolveSteps, type ResolvedItems } from './resolve';
import { judgeExercise, PASSED, scoreOf } from './score';
import { wordsOf } from './spelling';
import { exerciseTraits, type Traits } from './traits';
import { gearPhrase, PLACE_WORDS } from './words';

const MOST_ALTERNATIVES = 3;
const DOABLE = PASSED.equipment | PASSED.place;
const TITLE_NOTE = / \((seated|adapted)\)$/;

export interface Swap {
  from: Exercise;
  to: Exercise;
  /** Why it was swapped, and whether its stand-in is another kind of exercise. */
  sentence: string;
}

export type Adaptation =
  | { kind: 'fits' }
  /** Start it from `routine.steps`, or save `title` and `routine.items` as a personal routine. */
  | { kind: 'adapted'; title: string; routine: ResolvedItems; swaps: Swap[] }
  | { kind: 'no_swap'; exercises: Exercise[]; sentence: string };

function isDoable(traits: Traits, ranking: Ranking): boolean {
  return (judgeExercise(traits, ranking.needs) & DOABLE) === DOABLE;
}

/** Best-ranked first: what the member can do at their place and is no harder, of the same category if any is. */
function standInsFor(exercise: Exercise, ranking: Ranking): Entry<Exercise>[] {
  const hardest = DIFFICULTIES.indexOf(exercise.difficulty);
  const possible = ranking
    .exerciseOrder()
    .filter(
      ({ item, level, traits }) => level <= hardest && item.id !== exercise.id && isDoable(traits, ranking),
    );
  const alike = possible.filter(({ item }) => item.category === exercise.category);
  return alike.length > 0 ? alike : possible;
}

function keepLowest<Item>(items: Item[], cost: (item: Item) => number): Item[] {
  const costs = items.map(cost);
  const lowest = costs.reduce((least, each) => Math.min(least, each), Infinity);
  return items.filter((_, index) => costs[index] === lowest);
}

const namesOf = ({ title, aliases }: Exercise): string[] =>
  [title, ...aliases].map((name) => wordsOf(name).join(' '));

/** How much two exercises' names have in common: a word of the title, or a whole alias such as "warm-up". */
function likenessTo(original: Exercise): (other: Exercise) => number {
  const [title = '', ...aliases] = namesOf(original);
  const words = new Set(title.split(' '));
  return (other) => {
    const [otherTitle = '', ...otherAliases] = namesOf(other);
    const sharedWords = otherTitle.split(' ').filter((word) => words.has(word));
    return sharedWords.length + otherAliases.filter((alias) => aliases.includes(alias)).length;
  };
}

/** The least used, then the highest score, the nearest in time, the most alike, and the first in the ranking. */
function choose(
  original: Exercise,
  standIns: Entry<Exercise>[],
  ranking: Ranking,
  uses: ReadonlyMap<string, number>,
  wantedSec: number,
): Exercise | undefined {
  const fresh = keepLowest(standIns, ({ item }) => uses.get(item.id) ?? 0);
  const best = keepLowest(fresh, ({ traits }) => -scoreOf(judgeExercise(traits, ranking.needs)));
  const nearest = keepLowest(best, ({ seconds }) => Math.abs(seconds - wantedSec));
  const likeness = likenessTo(original);
  return keepLowest(nearest, ({ item }) => -likeness(item))[0]?.item;
}

/** Up to three exercises that "Make it fit" would put in this one's place, in the order that it would. */
export function alternativesFor(ranking: Ranking, exercise: Exercise): Exercise[] {
  const standIns = standInsFor(exercise, ranking);
  const chosen = new Map<string, number>();
  return standIns.slice(0, MOST_ALTERNATIVES).map(() => {
    const next = choose(exercise, standIns, ranking, chosen, exercise.duration_sec)!;
    chosen.set(next.id, 1);
    return next;
  });
}

function swapSentence(from: Exercise, to: Exercise, { situation }: Ranking): string {
  const { missing_equipment } = exerciseFit(from, situation);
  const obstacle =
    missing_equipment.length > 0
      ? `needs ${gearPhrase(missing_equipment)}`
      : `isn't meant to be done ${PLACE_WORDS[situation.location].where}`;
  const swap = `${to.title} replaces ${from.title}, which ${obstacle}.`;
  return to.category === from.category ? swap : `${swap} No ${from.category} exercise could take its place.`;
}

function noSwapSentence(exercises: Exercise[], { situation }: Ranking): string {
  const titles = joinWithAnd(exercises.map((exercise) => exercise.title));
  const { where } = PLACE_WORDS[situation.location];
  return `There is no swap for ${titles}: nothing as gentle can be done ${where} with your equipment.`;
}

function adaptedTitle(title: string, { situation }: Ranking): string {
  const note = situation.location === 'chair' ? ' (seated)' : ' (adapted)';
  const kept = Array.from(title.replace(TITLE_NOTE, '')).slice(0, TEXT_RULES.title.max - note.length);
  return kept.join('').trimEnd() + note;
}

/** So that Standing Curl gets Seated Curl before an exercise with no such twin can take it. */
function bestMatchedFirst(
  exercises: Exercise[],
  ranking: Ranking,
  uses: ReadonlyMap<string, number>,
): Exercise[] {
  const matches = exercises.map((from) => {
    const to = choose(from, standInsFor(from, ranking), ranking, uses, from.duration_sec);
    return { from, likeness: to ? likenessTo(from)(to) : 0 };
  });
  return matches.sort((a, b) => b.likeness - a.likeness).map(({ from }) => from);
}

/**
 * A copy in which each exercise that needs missing equipment, or isn't for the member's place, is replaced.
 * One that recurs gets the same stand-in each time, so that a circuit stays a circuit.
 */
export function makeItFit(ranking: Ranking, routine: ResolvedItems & { title: string }): Adaptation {
  const uses = new Map<string, number>();
  const offending = new Map<string, Exercise>();
  for (const { exercise } of routine.steps) {
    uses.set(exercise.id, (uses.get(exercise.id) ?? 0) + 1);
    if (!isDoable(exerciseTraits(exercise), ranking)) offending.set(exercise.id, exercise);
  }
  if (offending.size === 0) return { kind: 'fits' };

  const swaps = new Map<string, Swap>();
  const stuck: Exercise[] = [];
  // Each choice makes up for the time that the earlier ones gained or lost.
  let gainedSec = 0;
  bestMatchedFirst(Array.from(offending.values()), ranking, uses).forEach((from) => {
    const times = uses.get(from.id)!;
    const to = choose(from, standInsFor(from, ranking), ranking, uses, from.duration_sec - gainedSec / times);
    if (!to) {
      stuck.push(from);
      return;
    }
    swaps.set(from.id, { from, to, sentence: swapSentence(from, to, ranking) });
    uses.set(to.id, (uses.get(to.id) ?? 0) + times);
    gainedSec += (to.duration_sec - from.duration_sec) * times;
  });
  if (stuck.length > 0)
    return { kind: 'no_swap', exercises: stuck, sentence: noSwapSentence(stuck, ranking) };

  const steps = routine.steps.map((step) => ({
    ...step,
    exercise: swaps.get(step.exercise.id)?.to ?? step.exercise,
  }));
  return {
    kind: 'adapted',
    title: adaptedTitle(routine.title, ranking),
    routine: resolveSteps(steps),
    swaps: Array.from(offending.keys(), (id) => swaps.get(id)!),
  };
}
