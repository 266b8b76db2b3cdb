import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { GEAR, type Situation } from '../contract';
import type { Exercise } from '../schemas/catalogue';
import {
  droppedNotice,
  exerciseFit,
  findExercise,
  findRoutine,
  homeRoutines,
  listExercises,
  listRoutines,
  prepareCatalogue,
  rankCatalogue,
  resolveItems,
  routineFit,
  withPersonalRoutines,
  type Fit,
  type Ranking,
} from '.';
import { anyLibrary, anySituation, rankLibrary, SEEDED } from './testing/arbitraries';
import worked from './testing/ranking-cases.json';
import { exerciseRows, routineRows, type Row } from './testing/reference';
import { exercise, ids, member, rank, routine } from './testing/samples';

const line = (id: string, score: number, missing: string[]) =>
  `${id} ${missing.length > 0 ? `needs ${missing.join('+')}` : score}`;
const lineOfRow = ({ id, score, missing }: Row) => line(id, score, missing);
const lineOfFit = (id: string, fit: Fit) => line(id, fit.score, fit.missing_equipment);

function results(ranking: Ranking) {
  const { at_your_place, elsewhere } = homeRoutines(ranking);
  return {
    exercises: listExercises(ranking).items.map((it) => lineOfFit(it.id, exerciseFit(it, ranking.situation))),
    routines: listRoutines(ranking).items.map((it) => lineOfFit(it.id, routineFit(it, ranking.situation))),
    home: ids([...at_your_place.routines, ...elsewhere.routines]),
  };
}

test.each(worked.cases)('$shows', ({ member: situation, exercises, routines, home }) => {
  const ranking = rank(
    worked.exercises.map((fields) => exercise(fields.id, fields as Partial<Exercise>)),
    worked.routines.map((fields) => routine(fields.id, [], fields)),
    situation as Situation,
  );
  expect(results(ranking)).toEqual({ exercises, routines, home });
});

describe('for any library and member', () => {
  test('scores, order and Home agree with the plain reference', () => {
    fc.assert(
      fc.property(anyLibrary, anySituation, (library, situation) => {
        const routines = routineRows(library, situation);
        const doable = routines.filter((row) => row.missing.length === 0 && row.exercises.length > 0);
        expect(results(rankLibrary(library, situation))).toEqual({
          exercises: exerciseRows(library, situation).map(lineOfRow),
          routines: routines.map(lineOfRow),
          home: ids([...doable.filter((row) => row.here), ...doable.filter((row) => !row.here)]),
        });
      }),
      SEEDED,
    );
  });

  test('the order of the input never matters', () => {
    const shuffle = <Item>(items: Item[]) => fc.shuffledSubarray(items, { minLength: items.length });
    const twice = anyLibrary.chain((library) =>
      fc.tuple(
        fc.constant(library),
        fc.record({ exercises: shuffle(library.exercises), routines: shuffle(library.routines) }),
      ),
    );
    fc.assert(
      fc.property(twice, anySituation, ([library, shuffled], situation) => {
        expect(results(rankLibrary(shuffled, situation))).toEqual(results(rankLibrary(library, situation)));
      }),
      SEEDED,
    );
  });

  test('more equipment never lowers a score', () => {
    fc.assert(
      fc.property(anyLibrary, anySituation, fc.constantFrom(...GEAR), (library, situation, extra) => {
        const ranking = rankLibrary(library, situation);
        const richer = { ...situation, equipment: [...situation.equipment, extra] };
        for (const item of listExercises(ranking).items) {
          expect(exerciseFit(item, richer).score).toBeGreaterThanOrEqual(exerciseFit(item, situation).score);
        }
        for (const item of listRoutines(ranking).items) {
          expect(routineFit(item, richer).score).toBeGreaterThanOrEqual(routineFit(item, situation).score);
        }
      }),
      SEEDED,
    );
  });
});

test('owning one of two needed items gives 0, the last place and the tag', () => {
  const both = exercise('A press', { equipment: ['dumbbells', 'bands'] });
  const poorFit = exercise('Z walk', {
    category: 'balance',
    locations: ['outdoors'],
    difficulty: 'challenging',
  });
  const ranking = rank([both, poorFit], [], { equipment: ['dumbbells'] });
  expect(results(ranking).exercises).toEqual(['Z walk 0', 'A press needs bands']);
  expect(exerciseFit(both, ranking.situation).reasons[0]?.label).toBe('Needs equipment: resistance bands');
});

test('the longest routine that can be saved keeps its place in the order', () => {
  const hour = exercise('Hour', { duration_sec: 3600 });
  const harder = exercise('Harder', { difficulty: 'moderate' });
  const items = Array(100).fill({ exercise_id: 'Hour', rest_sec: 600 });
  const ranking = rank([hour, harder], [routine('Harder', [harder]), routine('Longest', [], { items })]);
  expect(ids(listRoutines(ranking).items)).toEqual(['Longest', 'Harder']);
});

describe('a withdrawn exercise', () => {
  const [march, gone] = [exercise('March'), exercise('Gone', { vetted: false })];
  const curated = prepareCatalogue({
    exercises: [march, gone],
    routines: [routine('Curated', [gone, march])],
  });
  const mine = withPersonalRoutines(curated, [routine('Mine', [gone, march]), routine('Empty', [gone])]);

  test('is not found, and hides the curated routine that holds it', () => {
    expect(findExercise(mine, 'March')).toBe(march);
    expect(findExercise(mine, 'Gone')).toBeUndefined();
    expect(findRoutine(mine, 'Curated')).toBeUndefined();
  });

  test('is dropped from a personal routine, which says so', () => {
    const kept = findRoutine(mine, 'Mine')!;
    expect(kept).toMatchObject({ items: [{ exercise_id: 'March' }], total_sec: 60, dropped: 1 });
    expect(droppedNotice(kept)).toBe('1 exercise is no longer in the library, and is left out.');
    expect(findRoutine(curated, 'Mine')).toBeUndefined();
  });

  test('can empty a personal routine, which stays in Library to be deleted but leaves Home', () => {
    expect(results(rankCatalogue(mine, member()))).toMatchObject({
      routines: ['Mine 3', 'Empty 0'],
      home: ['Mine'],
    });
  });
});

test('an unsaved list of items is totalled with every rest, and takes its hardest level and all its equipment', () => {
  const { catalogue } = rank([
    exercise('Hang', { equipment: ['pull_up_bar'], difficulty: 'moderate', locations: ['gym', 'home'] }),
    exercise('Row', { equipment: ['bands'], duration_sec: 45 }),
  ]);
  const items = ['Hang', 'Row', 'Row'].map((exercise_id) => ({ exercise_id, rest_sec: 10 }));
  expect(resolveItems(catalogue, items)).toMatchObject({
    ...{ items, total_sec: 180, difficulty: 'moderate', dropped: 0 },
    ...{ equipment: ['bands', 'pull_up_bar'], locations: ['home'] },
  });
});
