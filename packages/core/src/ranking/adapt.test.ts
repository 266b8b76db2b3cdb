import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TEXT_RULES, textProblem, type Situation } from '../contract';
import type { Exercise } from '../schemas/catalogue';
import { alternativesFor, findRoutine, listRoutines, makeItFit, routineFit } from '.';
import { anyLibrary, anySituation, rankLibrary, SEEDED } from './testing/arbitraries';
import { exerciseRows, hardest } from './testing/reference';
import { exercise, ids, rank, routine } from './testing/samples';

const banded = (title: string, fields: Partial<Exercise> = {}) =>
  exercise(title, { equipment: ['bands'], ...fields });

function adapt(steps: Exercise[], others: Exercise[], situation: Partial<Situation> = {}, title = 'Steady') {
  const ranking = rank([...new Set(steps), ...others], [routine(title, steps)], situation);
  return makeItFit(ranking, findRoutine(ranking.catalogue, title)!);
}

function adaptedIds(...args: Parameters<typeof adapt>) {
  const result = adapt(...args);
  return result.kind === 'adapted' ? result.routine.items.map((item) => item.exercise_id) : result.kind;
}

test('an adapted routine always passes the gate, is at the place, is never harder, and changes only what it must', () => {
  const seen = new Set<string>();
  fc.assert(
    fc.property(anyLibrary, anySituation, (library, situation) => {
      const ranking = rankLibrary(library, situation);
      const doable = exerciseRows(library, situation)
        .filter((row) => row.here && row.missing.length === 0)
        .flatMap((row) => row.exercises);
      const standIns = (from: Exercise) => doable.filter((to) => hardest([to]) <= hardest([from]));

      for (const original of listRoutines(ranking).items) {
        const result = makeItFit(ranking, original);
        seen.add(result.kind);
        const offending = [...new Set(original.steps.map((step) => step.exercise))].filter(
          (it) => !doable.includes(it),
        );
        const stuck = offending.filter((from) => standIns(from).length === 0);
        expect(result.kind).toBe(offending.length === 0 ? 'fits' : stuck.length > 0 ? 'no_swap' : 'adapted');
        if (result.kind === 'no_swap') expect(ids(result.exercises)).toEqual(ids(stuck));
        if (result.kind !== 'adapted') continue;

        expect(routineFit(result.routine, situation).eligible).toBe(true);
        expect(result.routine.locations).toContain(situation.location);
        expect(ids(result.swaps.map((swap) => swap.from))).toEqual(ids(offending));
        original.steps.forEach(({ exercise: from, rest_sec }, position) => {
          const step = result.routine.steps[position]!;
          const alike = standIns(from).filter((to) => to.category === from.category);
          const allowed = doable.includes(from) ? [from] : alike.length > 0 ? alike : standIns(from);
          expect([allowed.includes(step.exercise), step.rest_sec]).toEqual([true, rest_sec]);
        });
      }
    }),
    SEEDED,
  );
  expect(seen.size).toBe(3);
});

test('it says what was swapped for what, and why', () => {
  const squat = exercise('Squat');
  const curl = banded('Curl', { category: 'mobility', locations: ['chair'] });
  const others = ['Leg Lift', 'Arm Press'].map((title) => exercise(title, { locations: ['chair'] }));
  expect(adapt([squat, curl], others, { location: 'chair' })).toMatchObject({
    title: 'Steady (seated)',
    swaps: [
      { sentence: "Arm Press replaces Squat, which isn't meant to be done seated." },
      {
        sentence:
          'Leg Lift replaces Curl, which needs resistance bands. No mobility exercise could take its place.',
      },
    ],
  });
});

test('it avoids repeats while it can, but a circuit stays a circuit', () => {
  const [row, curl, kept] = [banded('Row'), banded('Curl'), exercise('A')];
  expect(adaptedIds([row, curl, row, kept], [exercise('B'), exercise('C')])).toEqual(['B', 'C', 'B', 'A']);
  expect(adaptedIds([row, kept], [exercise('Other kind', { category: 'balance' })])).toEqual(['A', 'A']);
});

test('a later swap makes up for the time that an earlier one lost', () => {
  const others = [30, 40, 100, 80].map((duration_sec) => exercise(`${duration_sec} s`, { duration_sec }));
  const steps = [banded('Row', { duration_sec: 50 }), banded('Curl', { duration_sec: 88 })];
  expect(adaptedIds(steps, others)).toEqual(['40 s', '100 s']);
});

test('outside the category, it takes one that meets a goal', () => {
  const others = [
    exercise('A', { category: 'mobility' }),
    exercise('B', { category: 'balance', duration_sec: 30 }),
  ];
  expect(adaptedIds([banded('Row')], others, { goals: ['balance'] })).toEqual(['B']);
});

test('it says so when only a harder exercise could stand in', () => {
  expect(adapt([banded('Row')], [exercise('Push-Up', { difficulty: 'moderate' })])).toMatchObject({
    kind: 'no_swap',
    sentence: 'There is no swap for Row: nothing as gentle can be done at home with your equipment.',
  });
});

test('the title can always be saved, and is marked once', () => {
  const titleFor = (title: string) => Object(adapt([banded('Row')], [exercise('A')], {}, title)).title;
  expect(titleFor('Steady (seated)')).toBe('Steady (adapted)');
  expect(textProblem(TEXT_RULES.title, titleFor('💪'.repeat(100)))).toBeNull();
});

test('an exercise has up to three alternatives, nearest in time first, and is never its own', () => {
  const others = [30, 45, 60, 120].map((duration_sec) => exercise(`${duration_sec} s`, { duration_sec }));
  const row = banded('Row');
  const ranking = rank([row, ...others, exercise('Harder', { difficulty: 'moderate' })]);
  expect(ids(alternativesFor(ranking, row))).toEqual(['60 s', '45 s', '30 s']);
  expect(ids(alternativesFor(ranking, others[2]!))).toEqual(['45 s', '30 s', '120 s']);
  expect(alternativesFor(rank([row]), row)).toEqual([]);
});

test('among equal stand-ins each exercise gets its twin, even if an earlier one has none', () => {
  const steps = [banded('Deadlift'), banded('Band Curl'), banded('Band Row')];
  const others = ['Air Curl', 'Towel Row', 'Wall Sit'].map((title) => exercise(title));
  expect(adaptedIds(steps, others)).toEqual(['Wall Sit', 'Air Curl', 'Towel Row']);
});
