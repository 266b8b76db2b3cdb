import { arm, arms, foot, leg, legs, type Pose } from '../animation/pose';
import { cos, ease, sin, X, Y, Z } from '../animation/space';
import { bothSides, hold, move, trace } from '../animation/timeline';
import { counter, rail } from '../drawing/furniture';
import { arc, twoWayArrow } from '../drawing/cues';
import { ABOVE_THIGHS, type Motions } from './motion';
import { atCounter, atRail, ON_LEFT_LEG, onHip, standing, standingWide, stretch } from './stances';
import { breath, chestStretch, sideBends, trunkTurns } from './upper-body';

const marching = { ...standing, ...arms(arm({ elbow: 55, grip: 0.6 })) };
const kneeUp = {
  ...marching,
  x: 3.5,
  rightLeg: foot(10, 20, { y: 22, heel: 14 }),
  leftArm: arm({ forward: 30, elbow: 80, grip: 0.6 }),
  rightArm: arm({ forward: -28, elbow: 55, grip: 0.6 }),
};
const armsCircling = (angle: number): Pose => ({
  ...standing,
  ...arms(arm({ out: 72 - 14 * cos(angle), forward: 8 + 19 * sin(angle), elbow: 6, grip: 0.08 })),
});
const handsOnHips = { ...standingWide, ...arms(onHip), sink: 1.2 };
const hipsCircling = (angle: number): Pose => ({
  ...handsOnHips,
  x: -11 * sin(angle),
  z: 1 + 7 * cos(angle),
  tilt: -5 * sin(angle),
  sideBend: -5 * sin(angle),
  headTilt: 8 * sin(angle),
  lean: 2 - 7 * cos(angle),
  nod: 5 * cos(angle),
});
const armsLength = { ...atRail, z: -7, lean: 5, ...legs(foot(10, -8)) };
const swinging = (angle: number): Pose => ({
  ...armsLength,
  ...ON_LEFT_LEG,
  tilt: -3,
  rightLeg: leg({
    forward: 8 + 27 * sin(angle) + 11 * cos(angle) ** 2,
    out: 5,
    knee: 8 + 26 * cos(angle) ** 2,
    ankle: -8,
  }),
});
const closeToCounter = { ...atCounter, z: 4, ...legs(foot(10, 2, { toeOut: 2 })) };
const footBack = { ...closeToCounter, z: -12, lean: 12, rightLeg: foot(10, -38, { toeOut: 2 }) };
const heelForward = { ...armsLength, x: 3, z: -9, lean: 8, rightLeg: foot(10, 19, { heel: -30, toeOut: 2 }) };

export const standingMobilityMotions: Motions = {
  'march-in-place': {
    thumbnailAt: 1.875,
    view: 52,
    steps: bothSides([move(0.625, kneeUp), move(0.625, marching)]),
  },
  'arm-circles': {
    cues: [-91, 91].flatMap((x) => twoWayArrow(arc([x, 119, 13], 20, [Y, Z], -150, 150))),
    view: 36,
    thumbnailAt: 1.6,
    steps: [trace(5, (t) => armsCircling(ease(t) * 720)), trace(5, (t) => armsCircling(-ease(t) * 720))],
  },
  'hip-circles': {
    cues: twoWayArrow(arc([0, 84, 1], 36, [Z, X], -125, 125), 1.3),
    view: 22,
    elevation: 14,
    thumbnailAt: 3,
    steps: bothSides([
      move(1, hipsCircling(0)),
      trace(5, (t) => hipsCircling(ease(t) * 360)),
      move(1, handsOnHips),
      hold(0.5),
    ]),
  },
  'standing-side-bend': { view: 5, steps: sideBends({ ...standingWide, ...arms(onHip) }, 4) },
  'standing-trunk-turns': {
    elevation: 14,
    cues: twoWayArrow(arc([0, 106, -12], 42, [Z, X], -42, 42), 1.3),
    thumbnailCloseUp: ABOVE_THIGHS,
    view: 0,
    steps: trunkTurns(standingWide, 12),
  },
  'leg-swings': {
    view: 80,
    furniture: rail(),
    thumbnailAt: 1.625,
    steps: bothSides([
      move(1, swinging(0)),
      trace(7.5, (t) => swinging(t * 1080)),
      move(1, armsLength),
      hold(0.5),
    ]),
  },
  'calf-stretch': {
    view: 80,
    furniture: counter,
    thumbnailAt: 2.25,
    steps: bothSides(stretch(closeToCounter, footBack, { ...footBack, z: -4, lean: 19, nod: -10 })),
  },
  'standing-hamstring-stretch': {
    view: 80,
    furniture: rail(),
    thumbnailAt: 2.25,
    steps: bothSides(stretch(armsLength, heelForward, { ...heelForward, z: -27, lean: 36, nod: -16 })),
  },
  'standing-chest-stretch': { view: 32, steps: chestStretch(standing) },
  'reach-and-breathe': {
    view: 12,
    steps: breath(
      { ...standing, ...arms(arm({ out: 11, roll: 25, palm: 20 })) },
      arm({ out: 155, forward: 14, roll: 80, palm: 30, elbow: 16, grip: 0.08 }),
    ),
  },
};
