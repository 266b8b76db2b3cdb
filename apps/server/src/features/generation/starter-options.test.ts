import { starterExercises } from '@veteran-fitness/content';
import { EQUIPMENT, GOALS, LOCATIONS, SESSION_LENGTHS, type Situation } from '@veteran-fitness/core/contract';
import { buildOptions, candidatesFor, goalNote } from '@veteran-fitness/core/generation';
import { prepareCatalogue, resolveItems, routineFit } from '@veteran-fitness/core/ranking';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_SITUATION } from '../../testing';

const NO_CLIP = { video_key: null, video_kind: null, thumbnail_key: null };
const catalogue = prepareCatalogue({
  exercises: starterExercises.map((item) => ({
    ...item,
    ...NO_CLIP,
    id: item.slug,
    vetted: true,
    published: true,
  })),
  routines: [],
});
const DRAWS = fc.sample(fc.nat(999), { seed: 1, numRuns: 9973 });

function workoutsFor(changes: Partial<Situation>, typed = '', firstDraw = 0) {
  let draw = firstDraw;
  const candidates = candidatesFor(catalogue, { ...DEFAULT_SITUATION, ...changes }, typed);
  return buildOptions(candidates, () => DRAWS[draw++ % DRAWS.length]! / 1000).map(({ title, items }) => ({
    title,
    ...resolveItems(catalogue, items),
  }));
}
const idsIn = (...workouts: ReturnType<typeof workoutsFor>) =>
  workouts.flatMap(({ items }) => items.map((item) => item.exercise_id));

test.each(SESSION_LENGTHS)(
  'every member gets three sound, different workouts of %i minutes',
  (session_minutes) => {
    const situations = EQUIPMENT.flatMap((item) =>
      LOCATIONS.flatMap((location) =>
        GOALS.map((goal) => ({ equipment: [item], location, goals: [goal], session_minutes })),
      ),
    );
    situations.forEach((situation, index) => {
      const who = JSON.stringify(situation);
      const workouts = workoutsFor(situation, '', index * 101);
      expect(new Set(workouts.map(({ title }) => title)).size, who).toBe(3);
      for (const workout of workouts) {
        const unmet = routineFit(workout, situation).reasons.filter(
          ({ met, kind }) => !met && kind !== 'goal',
        );
        expect(unmet, who).toEqual([]);
        expect(workout.difficulty, who).not.toBe('challenging');
        expect(workout.steps[0]!.exercise.aliases, who).toContain('warm-up');
        const last = workout.steps.at(-1)!.exercise;
        expect([last.title, ...last.aliases].join(), who).toMatch(/stretch|cool-down/i);
        const ids = idsIn(workout);
        expect(
          ids.filter((id, position) => id === ids[position + 1]),
          who,
        ).toEqual([]);
      }
      const [goal] = situation.goals;
      if (goal !== 'general_fitness') expect(workouts[0]!.title.toLowerCase(), who).toContain(goal);
    });
  },
);

test("the member's equipment is put to use, and asking again gives something new", () => {
  const situation: Partial<Situation> = { equipment: ['dumbbells'], goals: ['strength'] };
  expect(workoutsFor(situation)[1]!.equipment).toEqual(['dumbbells']);
  expect(idsIn(...workoutsFor(situation))).not.toEqual(idsIn(...workoutsFor(situation, '', 500)));
});

test.each([
  ['Looser shoulders, bad knee', /shoulder/],
  ['my sholders', /shoulder/],
  ['stronger legs for the stairs', /squat|leg-raise|sit-to-stand|knee|heel-raises/],
  ['push ups', /push-up/],
  ['I have a bad knee and want better balance', /weight-shifts|reach|heel-to|sideways|clock|one-leg|circles/],
])('every option heeds "%s"', (typed, wanted) => {
  const workouts = workoutsFor({ goals: ['mobility'] }, typed);
  expect(workouts).toHaveLength(3);
  for (const workout of workouts) expect(idsIn(workout).join()).toMatch(wanted);
});

test.each([
  ['no squats', /squat/],
  ['No squats, push-ups', /squat|push-up/],
  ['I don’t want any push ups', /push-up/],
  ['bad knees', /knee|squat|sit-to-stand/],
  ['knees, hips and neck hurt', /knee|hip|neck/],
  ['go easy on my shoulder', /shoulder|arm-raises|goalpost|overhead/],
  ['nothing on the floor', /glute-bridge|bird-dog/],
  ['no equipment, legs', /dumbbell|goblet|farmer/],
  ['I can’t stand for long', /^(?!seated)/],
  ['I use a wheelchair', /^(?!seated)/],
])('"%s" rules exercises out', (typed, unwanted) => {
  const situation: Situation = { ...DEFAULT_SITUATION, equipment: ['dumbbells'] };
  const matching = (goal: string) =>
    candidatesFor(catalogue, situation, goal).exercises.filter(({ id }) => unwanted.test(id));
  expect(matching('')).not.toEqual([]);
  expect(matching(typed)).toEqual([]);
  expect(workoutsFor(situation, typed)).toHaveLength(3);
});

test.each([
  ['I don’t want to fall again', 'Looked for “balance”.'],
  ['my balance is bad', 'Looked for “balance”.'],
  ['nothing too hard', 'Gentle exercises only.'],
  ['no squats but more arms', 'Looked for “arms”. Left out what is listed as involving “squats”.'],
  ['get back in shape for the wedding', null],
  ['constructor .* (', null],
])('says how it read "%s"', (typed, note) => {
  expect(goalNote(candidatesFor(catalogue, DEFAULT_SITUATION, typed))).toBe(note);
});

test('sparing a limb also leaves out the work on its neighbours', () => {
  const seated = { location: 'chair' as const };
  const withoutLegs = workoutsFor(seated, "I'm in a wheelchair and can't use my legs");
  expect(withoutLegs).toHaveLength(3);
  for (const { exercise } of withoutLegs.flatMap(({ steps }) => steps)) {
    expect(exercise.title).not.toMatch(/leg|knee|ankle|heel|march|steps|jacks|hamstring/i);
  }
  const soreShoulder = idsIn(...workoutsFor(seated, 'sore shoulder'));
  expect(soreShoulder.length).toBeGreaterThan(0);
  expect(soreShoulder.join()).not.toMatch(/arm|shoulder|punch|press|breaststroke/);
});
