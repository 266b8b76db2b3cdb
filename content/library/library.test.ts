import {
  CATEGORIES,
  instructionSteps,
  LIMITS,
  TEXT_RULES,
  textProblem,
} from '@veteran-fitness/core/contract';
import { findRoutine } from '@veteran-fitness/core/ranking';
import { describe, expect, test } from 'vitest';
import { catalogue, isSeated } from '../testing/catalogue';
import { starterExercises, starterRoutines } from '.';

test.each([
  ['exercises', starterExercises, 60],
  ['routines', starterRoutines, 48],
])('there are enough %s, each with its own slug and title', (_, items, least) => {
  expect(items.length).toBeGreaterThanOrEqual(least);
  expect(new Set(items.map(({ slug }) => slug)).size).toBe(items.length);
  expect(new Set(items.map(({ title }) => title)).size).toBe(items.length);
});

describe('the exercises', () => {
  test('are mostly gentle', () => {
    const gentle = starterExercises.filter(({ difficulty }) => difficulty === 'gentle');
    expect(gentle.length).toBeGreaterThan(starterExercises.length / 2);
  });

  test.each(CATEGORIES)('include seated %s work for the upper body alone', (category) => {
    const seated = starterExercises.filter(
      (exercise) => exercise.category === category && isSeated(exercise),
    );
    expect(seated.flatMap(({ aliases }) => aliases)).toContain('upper body');
  });

  test.each(['bands', 'dumbbells'])('include seated and standing work with %s', (gear) => {
    const postures = starterExercises.filter(({ equipment }) => equipment.includes(gear)).map(isSeated);
    expect(new Set(postures)).toEqual(new Set([true, false]));
  });

  test.each(starterExercises)('$slug would pass the form that curators use', (exercise) => {
    const problems = [
      textProblem(TEXT_RULES.title, exercise.title),
      textProblem(TEXT_RULES.instructions, exercise.instructions),
      textProblem(TEXT_RULES.exerciseNote, exercise.easier_way),
      textProblem(TEXT_RULES.exerciseNote, exercise.caution ?? ''),
      ...exercise.aliases.map((alias) => textProblem(TEXT_RULES.alias, alias)),
    ];
    expect(problems.filter(Boolean)).toEqual([]);
    expect(instructionSteps(exercise.instructions)).toEqual(exercise.instructions.split('\n'));
    expect(exercise.aliases.length).toBeGreaterThan(0);
    if (exercise.category === 'chair') expect(exercise.locations).toContain('chair');
  });
});

describe.each(starterRoutines)('$slug', ({ slug, title, items }) => {
  const routine = findRoutine(catalogue, slug);

  test('holds only known exercises, none twice running, which share a place', () => {
    expect(routine?.steps).toHaveLength(items.length);
    expect(items.length).toBeLessThanOrEqual(LIMITS.routineItems);
    expect(items.filter(({ exercise }, index) => exercise === items[index - 1]?.exercise)).toEqual([]);
    expect(routine.locations).not.toEqual([]);
    if (/Seated|Chair|Sitting/.test(title)) expect(routine.locations).toContain('chair');
    if (/Upper Body Only/.test(title)) {
      for (const { exercise } of routine.steps) expect(exercise.aliases).toContain('upper body');
    }
  });

  test('starts and ends gently, with a rest between exercises and none at the end', () => {
    for (const { exercise } of [routine.steps[0], routine.steps.at(-1)]) {
      expect(exercise.difficulty).toBe('gentle');
      expect(['chair', 'mobility']).toContain(exercise.category);
    }
    expect(items.map(({ rest_sec }) => rest_sec > 0)).toEqual(
      items.map((_, index) => index < items.length - 1),
    );
  });
});
