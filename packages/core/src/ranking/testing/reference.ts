// The rules read off the page, as plainly as they can be put. It shares no code with the ranking.
import type { Situation } from '../../contract';
import type { Exercise } from '../../schemas/catalogue';
import type { Filters } from '..';
import type { Library } from './arbitraries';

export interface Row {
  id: string;
  score: number;
  missing: string[];
  here: boolean;
  seconds: number;
  exercises: Exercise[];
  names: string[];
  sortKey: (number | string)[];
}

const LEVELS = ['gentle', 'moderate', 'challenging'];
const GEAR_NAMES = {
  bands: 'resistance bands',
  dumbbells: 'dumbbells',
  pull_up_bar: 'pull up bar',
  full_gym: 'full gym',
};

const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);
const isVisible = (exercise: Exercise) => exercise.published && exercise.vetted;
const needed = (exercises: Exercise[]) =>
  [...new Set(exercises.flatMap(({ equipment }) => equipment))].sort();
export const hardest = (exercises: Exercise[]) =>
  Math.max(0, ...exercises.map((it) => LEVELS.indexOf(it.difficulty)));
const allAt = (exercises: Exercise[], place: string) =>
  exercises.length > 0 &&
  exercises.every(({ locations }) => locations.some((location) => location === place));
const plain = (text: string) =>
  [...text.normalize('NFKD')]
    .filter((character) => character < '\u0300' || character > '\u036f')
    .join('')
    .toLowerCase();

function missingFor(exercises: Exercise[], { equipment }: Situation) {
  return equipment.includes('full_gym') ? [] : needed(exercises).filter((item) => !equipment.includes(item));
}

function meetsGoal({ category }: Exercise, { goals }: Situation) {
  return goals.join() === 'general_fitness' || goals.some((goal) => goal === category);
}

function namesOfKinds(exercises: Exercise[]) {
  const gear = needed(exercises).map((item) => GEAR_NAMES[item]);
  return [
    ...exercises.map(({ category }) => category),
    ...(gear.length > 0 ? gear : ['bodyweight only no equipment']),
  ];
}

function inOrder(rows: Row[]) {
  return rows.sort((a, b) => {
    const at = a.sortKey.findIndex((part, index) => part !== b.sortKey[index]);
    return a.sortKey[at]! < b.sortKey[at]! ? -1 : 1;
  });
}

export function exerciseRows({ exercises }: Library, situation: Situation) {
  const rows = exercises.filter(isVisible).map((exercise): Row => {
    const { id, title, aliases, duration_sec } = exercise;
    const missing = missingFor([exercise], situation);
    const here = allAt([exercise], situation.location);
    const score = missing.length > 0 ? 0 : (here ? 2 : 0) + (meetsGoal(exercise, situation) ? 1 : 0);
    return {
      ...{ id, score, missing, here, seconds: duration_sec, exercises: [exercise] },
      names: [title, ...aliases, ...namesOfKinds([exercise])],
      sortKey: [Math.sign(missing.length), -score, hardest([exercise]), plain(title), id],
    };
  });
  return inOrder(rows);
}

export function routineRows(library: Library, situation: Situation) {
  const find = (id: string) =>
    library.exercises.find((exercise) => exercise.id === id && isVisible(exercise));
  const rows = library.routines.flatMap(({ id, title, owner_id, items }): Row[] => {
    const kept = items.filter((item) => find(item.exercise_id));
    if (owner_id === null && kept.length < items.length) return [];
    const exercises = kept.map((item) => find(item.exercise_id)!);
    const workSec = sum(exercises.map((it) => it.duration_sec));
    const goalSec = sum(exercises.filter((it) => meetsGoal(it, situation)).map((it) => it.duration_sec));
    const seconds = workSec + sum(kept.map((item) => item.rest_sec));
    const gap = Math.abs(seconds - situation.session_minutes * 60);
    const missing = missingFor(exercises, situation);
    const here = allAt(exercises, situation.location);

    let score = 0;
    if (here) score += 2;
    if (goalSec / workSec >= 0.5) score += 1;
    if (gap <= situation.session_minutes * 15) score += 2;
    if (missing.length > 0) score = 0;
    const sortKey = [
      Math.sign(missing.length),
      -score,
      here ? 0 : 1,
      hardest(exercises),
      gap,
      plain(title),
      id,
    ];
    const names = [title, ...exercises.map((it) => it.title), ...namesOfKinds(exercises)];
    return [{ id, score, missing, here, seconds, exercises, names, sortKey }];
  });
  return inOrder(rows);
}

export function passes({ exercises, seconds }: Row, filters: Filters) {
  const anyOf = <Value>(chosen: Value[], test: (value: Value) => boolean) =>
    chosen.length === 0 || chosen.some(test);
  const gear = needed(exercises);
  return (
    anyOf(filters.category, (category) => exercises.some((it) => it.category === category)) &&
    anyOf(filters.difficulty, (difficulty) => LEVELS[hardest(exercises)] === difficulty) &&
    anyOf(filters.equipment, (item) => (item === 'bodyweight' ? gear.length === 0 : gear.includes(item))) &&
    anyOf(filters.location, (location) => allAt(exercises, location)) &&
    (filters.max_sec === null || seconds <= filters.max_sec)
  );
}

function isOneSlipApart(a: string, b: string) {
  let same = 0;
  while (same < a.length && a[same] === b[same]) same++;
  const [x, y] = [a.slice(same), b.slice(same)];
  const swapped = x[0] === y[1] && x[1] === y[0] && x.slice(2) === y.slice(2);
  return x.slice(1) === y.slice(1) || x.slice(1) === y || x === y.slice(1) || swapped;
}

/** Search without plurals and compounds, which have properties of their own. */
export function searchRows(rows: Row[], typed: string) {
  const typedWords = plain(typed).split(' ');
  const has = ({ names }: Row, word: string, mayHaveSlip: boolean) =>
    plain(names.join(' '))
      .split(' ')
      .flatMap((name) => [...name].map((_, index) => name.slice(0, index + 1)))
      .some((start) => start === word || (mayHaveSlip && word.length >= 4 && isOneSlipApart(start, word)));
  const withSlipsIn = (doubted: string[]) =>
    rows.filter((row) => typedWords.every((word) => has(row, word, doubted.includes(word))));

  const unknown = typedWords.filter((word) => !rows.some((row) => has(row, word, false)));
  const tries = [[], unknown, typedWords].map(withSlipsIn);
  const first = tries.findIndex((found) => found.length > 0);
  return { rows: tries[first] ?? [], close: first > 0 };
}
