import { arm, arms, foot, hand, legs, mirror, type ArmPose, type Pose } from '../animation/pose';
import { bothSides, move, type Step } from '../animation/timeline';
import { chair, wheelchair } from '../drawing/furniture';
import { ABOVE_SEAT, type Motions } from './motion';
import {
  BACK,
  besideSeat,
  FRONT,
  holdingSeat,
  inWheelchair,
  onSeat,
  sitting,
  sittingForward,
  underKnee,
} from './stances';
import { breath } from './upper-body';

const alternate = (seconds: number, rest: Pose, effort: Pose): Step[] =>
  bothSides([move(seconds, effort), move(seconds, rest)]);

const forwardHoldingSeat = { ...sittingForward, ...arms(onSeat(FRONT + 2)) };
const guard = {
  ...inWheelchair,
  ...arms(hand('chest', [13, -3, 28], [-1, 0, -0.3], { elbow: [0.4, -1, -0.1], grip: 1 })),
};
const handsUp = arms(hand('chest', [27, 9, 20], [0, 0, 1], { elbow: [0.5, -1, 0.3], grip: 0.15 }));
const swingingRight = {
  ...sitting,
  z: 0,
  ...legs(underKnee(0)),
  twist: 7,
  headTurn: -7,
  rightArm: arm({ forward: 42, elbow: 92, roll: -10, grip: 0.8 }),
  leftArm: arm({ forward: -30, out: 16, elbow: 85, grip: 0.8 }),
};
const stroke = (x: number, y: number, z: number): Pose => ({
  ...inWheelchair,
  ...arms(hand('chest', [x, y, z], [0, -1, 0], { elbow: [1, -0.7, -0.4], grip: 0.08 })),
});
const jack = (x: number, y: number, both: ArmPose): Pose => ({
  ...sittingForward,
  ...arms(both),
  ...legs(foot(x, FRONT + 46 - x / 3, { y, toeOut: x - 6 })),
});
const jackHalfway = jack(20, 3, arm({ out: 75, forward: 10, roll: 40, palm: 40, grip: 0.05 }));

export const chairMotions: Motions = {
  'seated-march': {
    thumbnailAt: 2.25,
    view: 55,
    furniture: chair,
    steps: alternate(0.75, holdingSeat, { ...holdingSeat, rightLeg: underKnee(BACK, { y: 14, heel: 8 }) }),
  },
  'seated-heel-taps': {
    thumbnailAt: 3,
    view: 60,
    furniture: chair,
    steps: alternate(1, forwardHoldingSeat, {
      ...forwardHoldingSeat,
      rightLeg: foot(12, FRONT + 65, { heel: -42 }),
    }),
  },
  'seated-side-steps': {
    view: 10,
    elevation: 14,
    furniture: chair,
    steps: alternate(1, sittingForward, {
      ...sittingForward,
      rightLeg: foot(36, FRONT + 33, { toeOut: 36 }),
    }),
  },
  'seated-arm-swings': {
    thumbnailAt: 1.5,
    thumbnailCloseUp: ABOVE_SEAT,
    view: 62,
    furniture: chair,
    steps: [move(0.75, swingingRight), move(0.75, mirror(swingingRight))],
  },
  'seated-punches': {
    thumbnailAt: 2.25,
    thumbnailCloseUp: ABOVE_SEAT,
    view: 55,
    furniture: wheelchair,
    steps: alternate(0.75, guard, {
      ...guard,
      twist: 16,
      headTurn: -16,
      rightArm: hand('chest', [25, 0, 60], [0, -1, 0], { elbow: [0.8, -1, 0], grip: 1 }),
    }),
  },
  'seated-breaststroke': {
    view: 30,
    elevation: 16,
    furniture: wheelchair,
    thumbnailAt: 2.4,
    steps: [
      move(1.25, stroke(7, -4, 59)),
      move(1.5, stroke(36, -4, 57), stroke(58, -5, 43), stroke(71, -6, 22)),
      move(1.25, stroke(40, -13, 29), stroke(8, -11, 27)),
    ],
  },
  'seated-overhead-reaches': {
    thumbnailCloseUp: ABOVE_SEAT,
    view: 25,
    furniture: wheelchair,
    steps: alternate(
      1.25,
      { ...inWheelchair, ...handsUp },
      {
        ...inWheelchair,
        ...handsUp,
        sideBend: -7,
        nod: -10,
        rightArm: hand('chest', [22, 64, 13], [0, 0, 1], { elbow: [1, -0.3, 0.5], grip: 0.05 }),
      },
    ),
  },
  'seated-jacks': {
    view: 12,
    furniture: chair,
    steps: [
      move(
        1.25,
        jackHalfway,
        jack(31, 0, arm({ out: 140, forward: 12, roll: 75, palm: -30, elbow: 18, grip: 0.05 })),
      ),
      move(1.25, jackHalfway, jack(10, 0, besideSeat)),
    ],
  },
  'seated-cross-march': {
    thumbnailAt: 3.75,
    view: 35,
    furniture: chair,
    steps: alternate(
      1.25,
      { ...sittingForward, ...handsUp },
      {
        ...sittingForward,
        ...handsUp,
        bend: 8,
        twist: -20,
        rightLeg: foot(9, FRONT + 41, { y: 15, heel: 8, toeOut: 0 }),
        leftArm: hand('otherThigh', [1, -37, 6], [0, 0, -1], {
          fingers: [-0.6, -0.8, -0.1],
          elbow: [1, -0.6, 0],
        }),
      },
    ),
  },
  'seated-breathing': {
    view: 15,
    furniture: chair,
    steps: breath(
      { ...sitting, bend: 3, ...arms(arm({ out: 15, roll: 30, palm: 40 })) },
      arm({ out: 62, forward: 14, roll: 70, palm: 85, elbow: 28 }),
    ),
  },
};
