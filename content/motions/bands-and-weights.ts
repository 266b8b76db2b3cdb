import { arm, arms, foot, hand, legs, type ArmPose, type Pose } from '../animation/pose';
import { bothSides, hold, move } from '../animation/timeline';
import {
  bandAroundThighs,
  bandBehindBack,
  bandBetweenHands,
  bandUnderFeet,
  dumbbells,
  uprightDumbbell,
} from '../drawing/equipment';
import { chair, rail, wheelchair } from '../drawing/furniture';
import { ABOVE_SEAT, ABOVE_THIGHS, type Motions } from './motion';
import {
  atRail,
  FRONT,
  HINGE,
  inWheelchair,
  onSeat,
  repetition,
  seatedAt,
  sitting,
  sittingForward,
  standing,
  standingWide,
  thereAndBack,
} from './stances';
import { armRepetition, curl, overheadPress, pullApart } from './upper-body';

const grip = 0.9;
const thumbUp = (x: number, y: number, z: number): ArmPose =>
  hand('chest', [x, y, z], [-1, 0, 0], { elbow: [0.3, -0.7, -0.7], grip });
const legsOut = { ...seatedAt(12), ...legs(foot(9, 80, { heel: -42, toeOut: 2 })) };
const kneesAt = (kneeOut: number): Pose => ({
  ...sittingForward,
  ...arms(onSeat(FRONT + 2)),
  ...legs(foot(13, FRONT + 42, { kneeOut, toeOut: 8 })),
});
const crouched = { ...atRail, z: -5, sink: 3.5, lean: 13, nod: -8, ...legs(foot(12, 0, { toeOut: 2 })) };
const inFront = (forward: number): ArmPose => arm({ forward, out: 3, elbow: 8, roll: -25, palm: -60, grip });
const holdingGoblet = {
  ...standingWide,
  ...legs(foot(18, 0, { toeOut: 16 })),
  ...arms(
    hand('chest', [3.4, -6, 23], [-1, 0, 0], {
      fingers: [-0.25, 0.7, 0.7],
      elbow: [0.35, -1, 0],
      grip: 0.55,
    }),
  ),
};
const carrying = { ...standing, ...arms(arm({ out: 11, elbow: 6, grip })) };

export const bandMotions: Motions = {
  'seated-band-row': {
    view: 62,
    furniture: chair,
    equipment: bandUnderFeet,
    steps: armRepetition({ ...legsOut, hunch: 1.5 }, thumbUp(17, -27, 52), thumbUp(22, -25, 12), {
      hunch: -2.5,
      bend: -4,
    }),
  },
  'seated-band-pull-apart': {
    view: 18,
    elevation: 16,
    furniture: wheelchair,
    equipment: bandBetweenHands,
    steps: pullApart(inWheelchair),
  },
  'seated-band-chest-press': {
    thumbnailCloseUp: ABOVE_SEAT,
    view: 58,
    furniture: chair,
    equipment: bandBehindBack,
    steps: armRepetition(sittingForward, thumbUp(25, -10, 20), thumbUp(17, -3, 59), { hunch: 1.5 }),
  },
  'seated-band-knee-openers': {
    view: 12,
    elevation: 20,
    furniture: chair,
    equipment: bandAroundThighs,
    steps: repetition(kneesAt(-9), kneesAt(28)),
  },
  'band-curl': { view: 45, equipment: bandUnderFeet, thumbnailAt: 1.4, steps: curl(standing, 8, 18) },
  'band-pull-apart': { view: 20, elevation: 16, equipment: bandBetweenHands, steps: pullApart(standing) },
  'band-side-steps': {
    view: 12,
    furniture: rail(62),
    equipment: bandAroundThighs,
    steps: bothSides(
      thereAndBack(crouched, { ...crouched, x: -7, sink: 2.5, rightLeg: foot(40, 0, { toeOut: 4 }) }),
    ),
  },
  'band-deadlift': {
    view: 62,
    equipment: bandUnderFeet,
    steps: armRepetition(
      standing,
      arm({ forward: 5, out: 7, elbow: 5, grip }),
      arm({ forward: 52, out: 3, elbow: 5, grip }),
      HINGE,
    ),
  },
};

export const dumbbellMotions: Motions = {
  'seated-dumbbell-curl': {
    thumbnailCloseUp: ABOVE_SEAT,
    view: 40,
    furniture: chair,
    equipment: dumbbells,
    thumbnailAt: 1.6,
    steps: curl(sitting, 21),
  },
  'seated-dumbbell-side-raise': {
    view: 15,
    furniture: chair,
    equipment: dumbbells,
    steps: armRepetition(
      sitting,
      arm({ out: 15, elbow: 12, grip }),
      arm({ out: 78, forward: 14, roll: 12, elbow: 18, grip }),
    ),
  },
  'seated-dumbbell-press': {
    thumbnailCloseUp: ABOVE_SEAT,
    view: 22,
    furniture: wheelchair,
    equipment: dumbbells,
    thumbnailAt: 1.1,
    steps: overheadPress(inWheelchair, grip),
  },
  'dumbbell-curl': {
    thumbnailCloseUp: ABOVE_THIGHS,
    view: 40,
    equipment: dumbbells,
    thumbnailAt: 1.6,
    steps: curl(standing, 13, 16),
  },
  'goblet-squat': {
    view: 52,
    equipment: uprightDumbbell,
    steps: repetition(holdingGoblet, { ...holdingGoblet, z: -18, sink: 25, lean: 33, bend: -4, nod: -18 }),
  },
  'dumbbell-deadlift': {
    view: 65,
    equipment: dumbbells,
    steps: armRepetition(standing, inFront(12), inFront(50), { ...HINGE, lean: 63 }),
  },
  'dumbbell-row': {
    view: 68,
    equipment: dumbbells,
    steps: armRepetition(
      { ...standing, ...HINGE, sink: 4, lean: 50, hunch: 1.5 },
      arm({ forward: 48, out: 5, elbow: 6, grip }),
      arm({ forward: -38, out: 16, elbow: 108, grip }),
      { hunch: -2.5 },
    ),
  },
  'farmers-march': {
    thumbnailAt: 4.25,
    view: 48,
    equipment: dumbbells,
    steps: bothSides([
      move(1.25, { ...carrying, x: 6, rightLeg: foot(8, 27, { y: 26, heel: 10 }) }),
      hold(0.25),
      move(1.25, carrying),
      hold(0.25),
    ]),
  },
};
