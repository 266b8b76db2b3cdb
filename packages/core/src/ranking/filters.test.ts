import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  activeFilterCount,
  exerciseFilterCounts,
  exerciseFit,
  listExercises,
  listRoutines,
  NO_FILTERS,
  routineFilterCounts,
  toggleFilter,
} from '.';
import { anyFilters, anyLibrary, anySituation, rankLibrary, SEEDED } from './testing/arbitraries';
import { exerciseRows, passes, routineRows } from './testing/reference';
import { exercise, ids, rank } from './testing/samples';

test('filters choose what the reference chooses, and never reorder', () => {
  fc.assert(
    fc.property(anyLibrary, anySituation, anyFilters, (library, situation, filters) => {
      const ranking = rankLibrary(library, situation);
      expect(ids(listExercises(ranking, filters).items)).toEqual(
        ids(exerciseRows(library, situation).filter((row) => passes(row, filters))),
      );
      expect(ids(listRoutines(ranking, filters).items)).toEqual(
        ids(routineRows(library, situation).filter((row) => passes(row, filters))),
      );
    }),
    SEEDED,
  );
});

test.each([
  ['exercises', exerciseFilterCounts, listExercises],
  ['routines', routineFilterCounts, listRoutines],
])('each count of %s is the length of the list that its choice gives', (_, countChoices, list) => {
  const anySearch = fc.constantFrom('', 'pre', 'marhc');
  fc.assert(
    fc.property(anyLibrary, anySituation, anyFilters, anySearch, (library, situation, filters, q) => {
      const ranking = rankLibrary(library, situation);
      const counts = Object.entries(countChoices(ranking, { ...filters, q })).flatMap(([name, byValue]) =>
        Object.entries(byValue).map(([value, count]) => ({ name, value, count })),
      );
      expect(counts).toHaveLength(23);
      expect(counts).toEqual(
        counts.map(({ name, value }) => {
          const choice = { [name]: name === 'max_sec' ? Number(value) : [value] };
          return { name, value, count: list(ranking, { ...filters, q, ...choice }).items.length };
        }),
      );
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

test('an exercise that needs nothing is listed under Bodyweight, and suits a member with only dumbbells', () => {
  const squat = exercise('Squat');
  const ranking = rank([squat, exercise('Curl', { equipment: ['dumbbells'] })], [], {
    equipment: ['dumbbells'],
  });
  expect(listExercises(ranking, { equipment: ['bodyweight'] }).items).toEqual([squat]);
  expect(exerciseFit(squat, ranking.situation)).toMatchObject({ eligible: true, score: 3 });
});

test('the button counts each choice that is on', () => {
  const seated = toggleFilter(NO_FILTERS, 'location', 'chair');
  const more = { ...toggleFilter(seated, 'category', 'balance'), max_sec: 60 };
  expect([NO_FILTERS, seated, more].map(activeFilterCount)).toEqual([0, 1, 3]);
  expect(toggleFilter(seated, 'location', 'chair')).toEqual(NO_FILTERS);
});
