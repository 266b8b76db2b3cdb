import { describe, expect, test } from 'vitest';
import { GRASP } from '../animation/arms';
import { ankleOf } from '../animation/legs';
import { angleBetween, distance, mirrorVec, place, rotate, within, Y, Z } from '../animation/space';
import { loopSeconds, momentAt } from '../animation/timeline';
import { bodySurfaces } from '../drawing/body';
import { chair, wheelchair } from '../drawing/furniture';
import { headSurfaces } from '../drawing/head';
import { PEOPLE } from '../drawing/people';
import { starterExercises } from '../library';
import { frameTimes, skeletonAt } from '../render/film';
import { isSeated } from '../testing/catalogue';
import { motions } from '.';
import { SEATED_HIP_HEIGHT } from './stances';

const SIDES = [
  ['left', (point) => point],
  ['right', mirrorVec],
];
const axis = (frame, direction) => rotate(frame.rotation, direction);
const degrees = (y, x) => (Math.atan2(y, x) * 180) / Math.PI;
const joints = (skeleton, side) =>
  [skeleton[`${side}Arm`], skeleton[`${side}Leg`]].flatMap(({ lower, tip }) => [lower.at, tip.at]);

/** In degrees: [least, most]. */
const JOINT_LIMITS = {
  elbow: [0, 150],
  wrist: [0, 90],
  knee: [0, 125],
  hipForward: [-30, 125],
  hipOut: [-20, 45],
  anklePointed: [-35, 60],
  spine: [0, 45],
  neck: [0, 45],
  headTurn: [0, 70],
};

function jointAngles(skeleton, side, asLeft) {
  const { pelvis, chest, head, [`${side}Arm`]: arm, [`${side}Leg`]: leg } = skeleton;
  const [out, up, forward] = asLeft(within({ ...pelvis, at: leg.upper.at }, leg.lower.at));
  return {
    elbow: arm.bend,
    wrist: angleBetween(axis(arm.lower, Y), axis(arm.tip, Y)),
    knee: leg.bend,
    hipForward: degrees(forward, -up),
    hipOut: degrees(out, Math.hypot(up, forward)),
    anklePointed: angleBetween(axis(leg.lower, Y), axis(leg.tip, Z)) - 90,
    spine: angleBetween(axis(pelvis, Y), axis(chest, Y)),
    neck: angleBetween(axis(chest, Y), axis(head, Y)),
    headTurn: angleBetween(axis(chest, Z), axis(head, Z)),
  };
}

test('every exercise has a motion, and every motion an exercise', () => {
  expect(Object.keys(motions).sort()).toEqual(starterExercises.map(({ slug }) => slug).sort());
});

describe.each(starterExercises)('$slug', (exercise) => {
  const motion = motions[exercise.slug];
  const times = frameTimes(motion, 12);
  const skeletons = times.map((seconds) => skeletonAt(motion, seconds));

  test('lasts a whole number of loops', () => {
    expect(exercise.duration_sec % loopSeconds(motion.steps)).toBe(0);
  });

  test('keeps every joint within its range', () => {
    const angles = skeletons.flatMap((skeleton) => SIDES.map((side) => jointAngles(skeleton, ...side)));
    for (const [joint, [least, most]] of Object.entries(JOINT_LIMITS)) {
      expect.soft(Math.min(...angles.map((each) => each[joint])), joint).toBeGreaterThanOrEqual(least);
      expect.soft(Math.max(...angles.map((each) => each[joint])), joint).toBeLessThanOrEqual(most);
    }
  });

  test('moves without a jump, also where the loop starts again', () => {
    const paths = skeletons.map((skeleton) => [
      skeleton.head.at,
      ...joints(skeleton, 'left'),
      ...joints(skeleton, 'right'),
    ]);
    const strides = paths.flatMap((points, frame) =>
      points.map((point, joint) => distance(point, paths.at(frame - 1)[joint])),
    );
    expect(Math.max(...strides)).toBeLessThan(16);
  });

  test('keeps planted hands and feet where they were put', () => {
    const slips = times.flatMap((seconds, frame) => {
      const { from, to } = momentAt(motion.steps, seconds).blend;
      return SIDES.flatMap(([side, asLeft]) => {
        const [arm, leg] = [`${side}Arm`, `${side}Leg`];
        const isPlanted = (limb) =>
          from[limb].kind === 'placed' && JSON.stringify(from[limb]) === JSON.stringify(to[limb]);
        return [
          isPlanted(leg) ? distance(asLeft(skeletons[frame][leg].tip.at), ankleOf(from[leg]).at) : 0,
          isPlanted(arm) && from[arm].on === 'room'
            ? distance(asLeft(place(skeletons[frame][arm].tip, asLeft(GRASP))), from[arm].at)
            : 0,
        ];
      });
    });
    expect(Math.max(...slips)).toBeLessThan(0.5);
  });

  test('stays above the floor', () => {
    const [person] = PEOPLE;
    const head = headSurfaces(person);
    const lowest = skeletons
      .filter((_, frame) => frame % Math.ceil(skeletons.length / 16) === 0)
      .map((skeleton) =>
        bodySurfaces(skeleton, person, head)
          .flatMap(({ rings }) => rings.flat())
          .reduce((least, [, y]) => Math.min(least, y), Infinity),
      );
    // Flesh, soles and the mat all give a little.
    expect(Math.min(...lowest)).toBeGreaterThan(-1.5);
  }, 30_000);

  if (isSeated(exercise))
    test('stays on the seat', () => {
      expect([chair, wheelchair]).toContain(motion.furniture);
      const offSeat = skeletons.filter(
        ({
          pelvis: {
            at: [x, y, z],
          },
        }) => Math.abs(y - SEATED_HIP_HEIGHT) > 1.5 || Math.abs(x) > 3 || Math.abs(z) > 16,
      );
      expect(offSeat).toHaveLength(0);
    });

  if (/change (legs|arms|sides|feet)/i.test(exercise.instructions))
    test('shows both sides, as its instructions say', () => {
      const reach = ([side, asLeft]) => {
        const limbs = /side-on/.test(exercise.instructions) ? ['Leg'] : ['Leg', 'Arm'];
        const points = skeletons.map((skeleton) =>
          limbs.flatMap((limb) => asLeft(skeleton[side + limb].tip.at)).concat(asLeft(skeleton.head.at)),
        );
        return points[0].flatMap((_, index) =>
          [Math.min, Math.max].map((pick) => pick(...points.map((point) => point[index]))),
        );
      };
      const [left, right] = SIDES.map(reach);
      // Crossed arms are not quite mirror images.
      expect(Math.max(...left.map((value, index) => Math.abs(value - right[index])))).toBeLessThan(6);
    });

  if (/10 seconds/.test(exercise.instructions))
    test('holds for as long as its instructions say', () => {
      expect(motion.steps.filter(({ end }) => !end).map(({ seconds }) => seconds)).toContain(10);
    });
});
