import { arm, arms, leg, type Pose } from '../animation/pose';
import { cos, ease, sin, X, Y, Z } from '../animation/space';
import { bothSides, hold, move, trace } from '../animation/timeline';
import { chair } from '../drawing/furniture';
import { arc, twoWayArrow } from '../drawing/cues';
import { ABOVE_SEAT, type Motions } from './motion';
import {
  armsCrossed,
  FRONT,
  onSeat,
  SEATED_HIP_HEIGHT,
  sittingForward,
  thereAndBack,
  underKnee,
} from './stances';

const crossed = { ...sittingForward, ...armsCrossed };
const onOneHip = (side: number): Partial<Pose> => ({
  x: -1.5 * side,
  y: SEATED_HIP_HEIGHT + 1,
  tilt: 8 * side,
  sideBend: 8 * side,
  headTilt: -9 * side,
});
const armAhead = { ...sittingForward, rightArm: arm({ forward: 80, out: 4, palm: -60, grip: 0.1 }) };
const holdingSeat = { ...sittingForward, ...arms(onSeat(FRONT + 2)) };
const armAside = {
  ...holdingSeat,
  headTurn: -25,
  rightArm: arm({ out: 80, forward: 10, elbow: 6, grip: 0.1 }),
};
const armsLow = { ...sittingForward, ...arms(arm({ out: 42, forward: 8, grip: 0.1 })) };
const circling = (angle: number): Pose => ({
  ...sittingForward,
  lean: 4 + 13 * cos(angle),
  tilt: 5 * sin(angle),
  sideBend: 11 * sin(angle),
});

export const seatedBalanceMotions: Motions = {
  'seated-weight-shifts': {
    cues: twoWayArrow(arc([0, 52, FRONT], 95, [Y, X], -12, 12)),
    thumbnailCloseUp: ABOVE_SEAT,
    view: 0,
    furniture: chair,
    steps: [1, -1].flatMap((side) => thereAndBack(crossed, { ...crossed, ...onOneHip(side) })),
  },
  'seated-forward-reach': {
    view: 68,
    furniture: chair,
    thumbnailAt: 3,
    steps: bothSides([
      move(1.25, armAhead),
      move(1.75, {
        ...armAhead,
        lean: 22,
        nod: -14,
        twist: 8,
        rightArm: arm({ forward: 106, out: 12, elbow: 4, palm: -60, grip: 0.05 }),
      }),
      hold(1.25),
      move(1.75, armAhead),
      move(1.25, sittingForward),
      hold(0.25),
    ]),
  },
  'seated-side-reach': {
    view: 0,
    furniture: chair,
    thumbnailAt: 3,
    steps: bothSides([
      move(1.5, armAside),
      move(1.5, {
        ...armAside,
        ...onOneHip(0.85),
        headTurn: -45,
        rightArm: arm({ out: 100, forward: 10, elbow: 4, grip: 0.05 }),
      }),
      hold(1.25),
      move(1.5, armAside),
      move(1.5, holdingSeat),
      hold(0.25),
    ]),
  },
  'seated-trunk-circles': {
    cues: twoWayArrow(arc([0, 80, 8], 37, [Z, X], -130, 130)),
    thumbnailCloseUp: ABOVE_SEAT,
    view: 25,
    elevation: 18,
    furniture: chair,
    thumbnailAt: 3.4,
    steps: bothSides([
      move(1.5, circling(0)),
      trace(6.5, (t) => circling(ease(t) * 360)),
      move(1.5, sittingForward),
      hold(0.5),
    ]),
  },
  'seated-knee-lift-hold': {
    thumbnailAt: 7.25,
    view: 38,
    furniture: chair,
    steps: bothSides([
      move(1.25, { ...armsLow, rightLeg: underKnee(FRONT, { y: 15 }) }),
      hold(3),
      move(1.25, armsLow),
      hold(0.5),
    ]),
  },
  'seated-opposite-lift': {
    view: 58,
    furniture: chair,
    steps: bothSides([
      move(1.75, {
        ...sittingForward,
        rightLeg: leg({ forward: 86, out: 4, knee: 12, ankle: -5 }),
        leftArm: arm({ forward: 145, out: 12, grip: 0.05 }),
      }),
      hold(2),
      move(2, sittingForward),
      hold(0.25),
    ]),
  },
};
