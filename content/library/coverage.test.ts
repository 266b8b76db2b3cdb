import { LOCATIONS, SESSION_LENGTHS } from '@veteran-fitness/core/contract';
import { homeRoutines, rankCatalogue, routineFit, TOP_SCORE } from '@veteran-fitness/core/ranking';
import { describe, expect, test } from 'vitest';
import { catalogue, isSeated } from '../testing/catalogue';

const home = (situation) => homeRoutines(rankCatalogue(catalogue, situation)).at_your_place.routines;
const ofRightLength = (situation) =>
  home(situation).filter((routine) =>
    routineFit(routine, situation).reasons.some(({ kind, met }) => kind === 'length' && met),
  );

describe.each(SESSION_LENGTHS)('for %i minutes', (session_minutes) => {
  const situations = LOCATIONS.flatMap((location) =>
    ['mobility', 'balance', 'strength'].map((goal) => ({
      equipment: ['bodyweight'],
      session_minutes,
      location,
      goals: [goal],
    })),
  );

  test.each(situations)('a member with no equipment finds a full fit: $location, $goals', (situation) => {
    const [first] = home(situation);
    expect(routineFit(first, situation).score).toBe(TOP_SCORE.routine);
    expect(ofRightLength(situation).length).toBeGreaterThanOrEqual(3);
    if (['gym', 'outdoors'].includes(situation.location)) {
      expect(first.steps.every(({ exercise }) => isSeated(exercise))).toBe(false);
    }
  });

  test.each(['bands', 'dumbbells'])('a routine uses %s', (gear) => {
    const routines = ofRightLength({
      equipment: [gear],
      session_minutes,
      location: 'home',
      goals: ['strength'],
    });
    expect(routines.flatMap((routine) => routine.equipment)).toContain(gear);
  });
});
