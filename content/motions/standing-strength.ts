import { arm, arms, foot, hand, leg, legs, type Pose } from '../animation/pose';
import { sin } from '../animation/space';
import { bothSides, hold, move } from '../animation/timeline';
import { chair, counter, rail, wall, WALL_Z } from '../drawing/furniture';
import { arrow } from '../drawing/cues';
import { LOWER_LEGS, type Motions } from './motion';
import {
  armsCrossed,
  atCounter,
  atRail,
  HINGE,
  ON_LEFT_LEG,
  repetition,
  seatedAt,
  standing,
  thereAndBack,
} from './stances';

const reaching = (forward: number): Partial<Pose> => arms(arm({ forward, out: 4, palm: -50, grip: 0.1 }));
const seated = { ...seatedAt(10), ...legs(foot(12, 43)), ...reaching(72) };
const noseOverToes = { ...seated, lean: 34, nod: -14, ...reaching(104) };
const rising = { ...seated, y: 63, z: 19, lean: 42, nod: -20, ...reaching(114) };
const risen = { ...seated, y: 90.8, z: 44, ...reaching(72) };

/** A straight body that leans from the ankles. */
const plank = (stance: Pose, ankleZ: number, lean: number, heel = 0): Pose => ({
  ...stance,
  ...legs(foot(10, ankleZ, { heel, toeOut: 2 })),
  z: ankleZ + heel / 7 + 83 * sin(lean),
  lean,
  nod: -lean / 4,
});
const atWall = {
  ...standing,
  ...arms(
    hand('room', [24, 139, WALL_Z + 0.9], [0, 0, 1], {
      fingers: [0, 1, 0],
      elbow: [0.6, -1, -0.2],
      grip: 0.02,
    }),
  ),
};
const onLeftLeg = { ...atCounter, ...ON_LEFT_LEG };
const closeToRail = { ...atRail, z: 10, ...legs(foot(10, 8, { toeOut: 2 })) };
const split = { ...closeToRail, z: -14, lean: 10, nod: -6, rightLeg: foot(10, -58, { heel: 42, toeOut: 2 }) };
const crossed = { ...standing, ...armsCrossed, sink: 0.5 };

const onFloor = (x: number, z: number, elbow: [number, number, number]): Partial<Pose> =>
  arms(hand('room', [x, -0.6, z], [0, -1, 0], { fingers: [0, 0, 1], elbow, grip: 0.02 }));
const lying = {
  ...standing,
  y: 11.5,
  z: 2,
  lean: -90,
  nod: -6,
  hunch: -4,
  ...legs(foot(11, 48, { toeOut: 3 })),
  ...onFloor(29, 15, [1, 0, -0.2]),
};
const kneeling = {
  ...standing,
  y: 48,
  z: -8,
  lean: 81,
  nod: -8,
  ...legs(leg({ forward: 81, out: 2, roll: 0, knee: 91, ankle: 58 })),
  ...onFloor(19, 46, [0.3, -1, -0.2]),
};

export const standingStrengthMotions: Motions = {
  'sit-to-stand': {
    view: 68,
    furniture: chair,
    thumbnailAt: 1.6,
    steps: [
      move(3, noseOverToes, rising, risen),
      hold(0.75),
      move(3.25, rising, noseOverToes, seated),
      hold(0.5),
    ],
  },
  'mini-squat': {
    view: 76,
    furniture: counter,
    steps: repetition(atCounter, { ...atCounter, z: -13, sink: 9, lean: 25, nod: -15 }),
  },
  'wall-push-up': {
    view: 104,
    furniture: wall,
    steps: repetition(plank(atWall, -12, 8.5), plank(atWall, -12, 18.5)),
  },
  'counter-push-up': {
    view: 80,
    furniture: counter,
    steps: repetition(plank(atCounter, -75, 28, 22), plank(atCounter, -75, 38, 24)),
  },
  'heel-raises': {
    cues: arrow([
      [-14, 4, -14],
      [-14, 20, -14],
    ]),
    thumbnailCloseUp: LOWER_LEGS,
    view: 76,
    furniture: counter,
    steps: repetition(atCounter, { ...atCounter, z: 10, ...legs(foot(10, 0, { heel: 34 })) }),
  },
  'side-leg-raise': {
    view: 10,
    furniture: rail(68),
    steps: bothSides(
      thereAndBack(atRail, { ...atRail, ...ON_LEFT_LEG, rightLeg: leg({ out: 29, roll: 0, ankle: -4 }) }),
    ),
  },
  'back-leg-raise': {
    view: 80,
    furniture: counter,
    steps: bothSides(
      thereAndBack(atCounter, {
        ...onLeftLeg,
        lean: 9,
        bend: -3,
        nod: -4,
        rightLeg: leg({ forward: -18, out: 3, ankle: -8 }),
      }),
    ),
  },
  'knee-curl': {
    view: 80,
    furniture: counter,
    steps: bothSides(
      thereAndBack(atCounter, { ...onLeftLeg, rightLeg: leg({ forward: 2, out: 3, knee: 92, ankle: 5 }) }),
    ),
  },
  'hip-hinge': { view: 75, steps: repetition(crossed, { ...crossed, ...HINGE, lean: 48 }) },
  'split-squat': {
    view: 74,
    furniture: rail(),
    thumbnailAt: 3.25,
    steps: bothSides([
      move(1.5, split),
      move(1.75, { ...split, z: -22, sink: 20, lean: 14, rightLeg: foot(10, -58, { heel: 62, toeOut: 2 }) }),
      hold(0.5),
      move(1.75, split),
      move(1.5, closeToRail),
      hold(0.5),
    ]),
  },
  'glute-bridge': {
    view: 78,
    elevation: 16,
    onMat: true,
    steps: repetition(lying, { ...lying, y: 33, z: -3, lean: -117, bend: 4, nod: 30 }),
  },
  'bird-dog': {
    view: 76,
    elevation: 14,
    onMat: true,
    steps: bothSides([
      move(1.75, {
        ...kneeling,
        rightLeg: leg({ forward: -7, out: 2, roll: 0, knee: 4, ankle: 15 }),
        leftArm: arm({ forward: 168, out: 4, elbow: 5, grip: 0.05 }),
      }),
      hold(2),
      move(1.75, kneeling),
      hold(0.5),
    ]),
  },
};
