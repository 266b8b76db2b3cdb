import { expect, test } from 'vitest';
import {
  cardReasons,
  exerciseFit,
  findRoutine,
  homeRoutines,
  listExercises,
  listRoutines,
  makeItFit,
  rankCatalogue,
  routineFit,
  type Ranking,
} from '.';
import { exercise, ids, rank, routine } from './testing/samples';

test('the worked example of docs/ranking.md', () => {
  const standing = { duration_sec: 120 };
  const seated = { ...standing, locations: ['chair' as const, 'home' as const] };
  const knee = exercise('Knee Lift', seated);
  const neck = exercise('Neck Turns', { ...seated, category: 'mobility' });
  const wall = exercise('Wall Push-Up', standing);
  const heel = exercise('Heel Walk', { ...standing, category: 'balance' });
  const band = exercise('Band Row', { ...seated, equipment: ['bands'] });
  const ranking = rank(
    [band, heel, knee, neck, wall],
    [
      routine('Band Basics', [neck, band, band, band, band]),
      routine('Neck Break', [neck, neck]),
      routine('Seated Strength', [neck, knee, knee, knee]),
      routine('Wall Circuit', [heel, wall, wall, wall, wall]),
    ],
    { location: 'chair' },
  );
  const { catalogue, situation } = ranking;
  const scored = (ranked: Ranking) =>
    listRoutines(ranked).items.map((it) => `${it.title} ${routineFit(it, ranked.situation).score}`);

  expect(listExercises(ranking).items.map((it) => `${it.title} ${exerciseFit(it, situation).score}`)).toEqual(
    ['Knee Lift 3', 'Neck Turns 2', 'Wall Push-Up 1', 'Heel Walk 0', 'Band Row 0'],
  );
  expect(scored(ranking)).toEqual(['Seated Strength 5', 'Wall Circuit 3', 'Neck Break 2', 'Band Basics 0']);
  expect(ids(homeRoutines(ranking).at_your_place.routines)).toEqual(['Seated Strength', 'Neck Break']);
  expect(scored(rankCatalogue(catalogue, { ...situation, session_minutes: 5 })).slice(0, 2)).toEqual([
    'Neck Break 4',
    'Seated Strength 3',
  ]);

  const reasons = cardReasons(routineFit(findRoutine(catalogue, 'Seated Strength')!, situation));
  expect(reasons.map(({ label }) => label)).toEqual(['Seated', 'About 8 min', 'Builds strength']);
  expect(makeItFit(ranking, findRoutine(catalogue, 'Band Basics')!)).toMatchObject({
    title: 'Band Basics (seated)',
    swaps: [{ from: band, to: knee }],
  });
});
