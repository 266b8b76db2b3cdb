import { arms, foot, hand, leg, type Pose } from '../animation/pose';
import { cos, sin, X, Y, Z } from '../animation/space';
import { bothSides, hold, move, trace } from '../animation/timeline';
import { chair, wheelchair } from '../drawing/furniture';
import { arc, arrow, twoWayArrow } from '../drawing/cues';
import { ABOVE_SEAT, ABOVE_THIGHS, LOWER_LEGS, type Motions } from './motion';
import {
  besideSeat,
  holdingSeat,
  inWheelchair,
  onThigh,
  seatedAt,
  sitting,
  sittingForward,
  stretch,
  thereAndBack,
} from './stances';
import { chestStretch, sideBends, trunkTurns } from './upper-body';

const footUp = (ankle: number): Pose => ({
  ...holdingSeat,
  rightLeg: leg({ forward: 88, out: 4, knee: 35, ankle }),
});
const pump = [move(1, footUp(38)), move(1, footUp(-18))];
const atEdge = { ...seatedAt(16), ...arms(onThigh(20)) };
const legOut = { ...atEdge, rightLeg: foot(12, 95.4, { heel: -55, toeOut: 2 }) };
const armForward = {
  ...inWheelchair,
  rightArm: hand('chest', [8, -6, 56], [-1, 0, 0], { elbow: [1, -0.5, 0] }),
  leftArm: hand('chest', [14, -25, 36], [-0.5, 0.5, -1], { elbow: [0.4, -1, 0] }),
};
const armAcross = {
  ...inWheelchair,
  hunch: 2,
  rightArm: hand('chest', [-34, -2, 34], [-0.4, 0, -1], { elbow: [0.4, -0.2, 1] }),
  leftArm: hand('chest', [0, -1, 23], [0.4, 0, -1], {
    fingers: [-0.45, 1, -0.1],
    elbow: [0.3, -1, 0.3],
    grip: 0.4,
  }),
};

export const seatedMobilityMotions: Motions = {
  'seated-neck-turns': {
    cues: twoWayArrow(arc([0, 139, -14], 22, [Z, X], -38, 38), 0.7),
    view: 0,
    furniture: chair,
    closeUp: ABOVE_THIGHS,
    steps: bothSides(thereAndBack(sitting, { ...sitting, headTurn: -62 })),
  },
  'seated-neck-stretch': {
    view: 0,
    furniture: chair,
    closeUp: ABOVE_SEAT,
    steps: bothSides(stretch(holdingSeat, { ...holdingSeat, headTilt: 32 })),
  },
  'seated-shoulder-rolls': {
    cues: arrow(arc([-30, 102, -8], 9, [Z, Y], -70, 200), 0.8),
    view: 52,
    furniture: chair,
    closeUp: ABOVE_THIGHS,
    thumbnailAt: 2,
    steps: [
      trace(4, (t) => ({
        ...sitting,
        ...arms(besideSeat),
        shrug: 2.6 - 3.4 * cos(t * 360),
        hunch: 4 * sin(t * 360),
        bend: 3 * sin(t * 360),
      })),
    ],
  },
  'seated-trunk-twist': {
    cues: twoWayArrow(arc([0, 72, -6], 42, [Z, X], -42, 42)),
    thumbnailCloseUp: ABOVE_SEAT,
    view: 0,
    elevation: 14,
    furniture: chair,
    steps: trunkTurns(sittingForward, 0),
  },
  'seated-side-bend': {
    thumbnailCloseUp: ABOVE_SEAT,
    view: 8,
    furniture: chair,
    steps: sideBends(holdingSeat, 0),
  },
  'seated-chest-stretch': { view: 32, furniture: chair, steps: chestStretch(sittingForward) },
  'seated-cat-cow': {
    view: 80,
    furniture: chair,
    thumbnailAt: 9,
    steps: [
      move(3.5, { ...sittingForward, lean: 13, bend: -27, nod: -6, hunch: -2 }),
      hold(1),
      move(4.5, { ...sittingForward, lean: -13, bend: 42, nod: 20, hunch: 3 }),
      hold(1),
    ],
  },
  'seated-ankle-pumps': {
    cues: twoWayArrow(arc([-12, 26, 70], 33, [Z, Y], -12, 42), 0.9),
    thumbnailCloseUp: LOWER_LEGS,
    view: 72,
    furniture: chair,
    thumbnailAt: 2.75,
    steps: bothSides([move(1.75, footUp(-5)), ...pump, ...pump, ...pump, move(1.75, holdingSeat), hold(0.5)]),
  },
  'seated-hamstring-stretch': {
    view: 68,
    furniture: chair,
    thumbnailAt: 2.25,
    steps: bothSides(stretch(atEdge, legOut, { ...legOut, lean: 26, nod: -10 })),
  },
  'seated-shoulder-stretch': {
    view: 0,
    furniture: wheelchair,
    thumbnailAt: 2.25,
    closeUp: ABOVE_SEAT,
    steps: bothSides(stretch(inWheelchair, armForward, armAcross)),
  },
};
