import { arm, foot, leg, legs, mirror, type Pose } from '../animation/pose';
import { bothSides, hold, move } from '../animation/timeline';
import { counter, rail, sideRail } from '../drawing/furniture';
import { arrow, floorSpot, twoWayArrow } from '../drawing/cues';
import { LOWER_LEGS, type Motions } from './motion';
import { atCounter, atRail, besideRail, ON_LEFT_LEG, onRail, stretch, thereAndBack } from './stances';

/** Changes legs, while the same hand stays on the rail. */
const otherLeg = (pose: Pose): Pose => ({ ...mirror(pose), leftArm: pose.leftArm, rightArm: pose.rightArm });

const wide = { ...atRail, ...legs(foot(21, 0, { toeOut: 10 })) };
const onLeftLeg = { ...atRail, ...ON_LEFT_LEG };
const narrow = { ...besideRail, rightArm: arm({ out: 14 }), ...legs(foot(7, 0, { toeOut: 0 })) };
const stepping = { ...narrow, x: 5, z: 4, rightLeg: foot(5, 20, { y: 4, toeOut: 0 }) };
const tandem = { ...narrow, x: 7, z: 13, rightLeg: foot(-7, 26.5, { toeOut: 0 }) };
const TAPS = [
  [10, 26],
  [38, 0],
  [10, -36],
] as const;
const tap = (x: number, z: number): Pose => ({
  ...onLeftLeg,
  sink: 1.5,
  rightLeg: foot(x, z, { heel: z > 0 ? 12 : 32 }),
});
const hovering = { ...onLeftLeg, sink: 1.5, rightLeg: foot(11, 0, { y: 4, heel: 12 }) };

/** Feet at these places along the rail, with the body and hands between them. */
function sideways(left: number, right: number): Pose {
  const x = (left + right) / 2;
  return {
    ...atRail,
    x,
    sink: 0.8,
    leftLeg: foot(left, 0, { toeOut: 2 }),
    rightLeg: foot(-right, 0, { toeOut: 2 }),
    leftArm: onRail(21 + x),
    rightArm: onRail(21 - x),
  };
}

export const standingBalanceMotions: Motions = {
  'standing-weight-shifts': {
    cues: twoWayArrow(
      [
        [-20, 182, 2],
        [20, 182, 2],
      ],
      1.3,
    ),
    view: 12,
    furniture: rail(58),
    steps: bothSides(
      thereAndBack(wide, { ...wide, x: 14, tilt: -2, rightLeg: foot(21, 0, { toeOut: 10, heel: 28 }) }),
    ),
  },
  'one-leg-stand': {
    view: 66,
    furniture: rail(),
    thumbnailAt: 2.25,
    steps: bothSides(
      stretch(atRail, onLeftLeg, {
        ...onLeftLeg,
        rightLeg: leg({ forward: 14, out: 4, knee: 72, ankle: 5 }),
      }),
    ),
  },
  'heel-to-toe-stand': {
    thumbnailCloseUp: LOWER_LEGS,
    view: 68,
    elevation: 14,
    furniture: sideRail,
    thumbnailAt: 2.25,
    steps: bothSides(stretch(narrow, stepping, tandem), otherLeg),
  },
  'sideways-walk': {
    cues: twoWayArrow(
      [
        [-42, 2, 34],
        [42, 2, 34],
      ],
      1.3,
    ),
    view: 8,
    furniture: rail(78),
    steps: bothSides(
      [sideways(8, -36), sideways(8, -8), sideways(36, -8), sideways(36, 20)].map((pose) => move(1.25, pose)),
    ),
  },
  'heel-toe-rocks': {
    cues: [-15, 29].flatMap((z) =>
      arrow([
        [-14, 5, z],
        [-14, 19, z],
      ]),
    ),
    thumbnailCloseUp: LOWER_LEGS,
    view: 82,
    furniture: counter,
    thumbnailAt: 4.25,
    steps: [
      { z: 9, heel: 28 },
      { z: -3, heel: -19 },
    ].flatMap(({ z, heel }) => [
      move(1.25, { ...atCounter, z, ...legs(foot(10, 0, { heel })) }),
      hold(0.5),
      move(1.25, atCounter),
    ]),
  },
  'clock-taps': {
    cues: [-1, 1].flatMap((side) => TAPS.map(([x, z]) => floorSpot(side * (x + 1), z + 17))),
    view: 24,
    elevation: 20,
    furniture: rail(76),
    thumbnailAt: 4.25,
    steps: bothSides([
      move(1, hovering),
      ...TAPS.flatMap(([x, z]) => [move(1, tap(x, z)), hold(0.25), move(1, hovering)]),
      move(1.25, atRail),
      hold(1),
    ]),
  },
  'slow-march': {
    thumbnailAt: 7.75,
    view: 62,
    furniture: sideRail,
    steps: bothSides(
      [
        move(1.75, {
          ...besideRail,
          ...ON_LEFT_LEG,
          rightLeg: leg({ forward: 78, out: 4, knee: 85, ankle: 5 }),
        }),
        hold(2),
        move(1.75, besideRail),
        hold(0.5),
      ],
      otherLeg,
    ),
  },
};
