import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  cardReasons,
  exerciseFit,
  exerciseFits,
  exerciseSentence,
  listExercises,
  listRoutines,
  resolveSteps,
  routineFit,
  routineSentence,
  type Fit,
} from '.';
import type { Exercise } from '../schemas/catalogue';
import { anyLibrary, anySituation, rankLibrary, SEEDED } from './testing/arbitraries';
import { exercise, member } from './testing/samples';

const seated = member({ location: 'chair', goals: ['balance'] });
const reach = exercise('Seated Reach', { category: 'balance', locations: ['chair'], duration_sec: 290 });
const press = exercise('Press', {
  equipment: ['pull_up_bar', 'bands'],
  difficulty: 'moderate',
  duration_sec: 61,
});
const routineOf = (...exercises: Exercise[]) => ({
  title: 'Steady',
  ...resolveSteps(exercises.map((each) => ({ exercise: each, rest_sec: 0 }))),
});
const badges = (fit: Fit) => cardReasons(fit).map(({ label }) => label);
const points = (fit: Fit) => fit.reasons.map((reason) => `${reason.points}: ${reason.sentence}`);

test('the reasons always add up to the score, and every one is put in whole words', () => {
  fc.assert(
    fc.property(anyLibrary, anySituation, (library, situation) => {
      const ranking = rankLibrary(library, situation);
      const fits = [
        ...listExercises(ranking).items.map((item) => exerciseFit(item, situation)),
        ...listRoutines(ranking).items.map((item) => routineFit(item, situation)),
      ];
      for (const { score, eligible, reasons } of fits) {
        expect(reasons.reduce((total, reason) => total + reason.points, 0)).toBe(score);
        expect(reasons.map((reason) => reason.points > 0)).toEqual(
          reasons.map(({ met, kind }) => eligible && met && kind !== 'equipment'),
        );
        expect(reasons.flatMap(({ label, sentence }) => [label, sentence]).join('|')).not.toMatch(
          /undefined|NaN|_| \.| {2}| \|/,
        );
      }
    }),
    SEEDED,
  );
});

test('wording many exercises at once gives each the fit that it has alone', () => {
  fc.assert(
    fc.property(anyLibrary, anySituation, ({ exercises }, situation) => {
      expect(exerciseFits(exercises, situation)).toEqual(
        exercises.map((item) => exerciseFit(item, situation)),
      );
    }),
    SEEDED,
  );
});

test('a routine that fits says how, point by point', () => {
  const steady = routineOf(reach, reach);
  const fit = routineFit(steady, seated);
  expect(badges(fit)).toEqual(['Seated', 'About 10 min', 'Builds balance']);
  expect(points(fit)).toEqual([
    '0: It needs no equipment.',
    '2: You can do every exercise seated.',
    '2: It takes 9 min 40 sec, close to your 10 minutes.',
    '1: All of its exercise time works on your goal of balance.',
  ]);
  expect(routineSentence(steady, fit)).toBe(
    'Steady: 10 minutes, 2 exercises, gentle, seated, builds balance, no equipment.',
  );
});

test('a routine that does not fit puts what is in the way first', () => {
  const fit = routineFit(routineOf(reach, reach, reach, press), seated);
  expect(badges(fit)).toEqual([
    'Needs equipment: resistance bands, pull-up bar',
    'Not seated',
    'Longer than your 10 min',
    'Builds balance',
  ]);
  expect(points(fit)).toEqual([
    "0: It needs resistance bands and a pull-up bar, which you don't have, so it is listed after everything that you can do.",
    "0: 1 of its 4 exercises isn't meant to be done seated.",
    '0: It takes 15 min 31 sec, longer than your 10 minutes.',
    '0: At least half of its exercise time works on your goal of balance.',
  ]);
  expect(badges(routineFit(routineOf(reach), seated))).toContain('Shorter than your 10 min');
});

test("an exercise's card and its spoken sentence leave out a goal that it misses", () => {
  const fit = exerciseFit(press, { ...seated, equipment: ['bands'] });
  expect(badges(fit)).toEqual(['Needs equipment: pull-up bar', 'Not seated']);
  expect(fit.reasons.at(-1)?.sentence).toBe('It is a strength exercise, not one for your goal of balance.');
  expect(exerciseSentence(press, fit)).toBe(
    'Press: 1 minute 1 second, moderate, needs equipment: pull-up bar, not seated.',
  );
});
