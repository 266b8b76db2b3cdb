import { arm, leg, legs } from '../animation/pose';
import { bothSides } from '../animation/timeline';
import { chair, wheelchair } from '../drawing/furniture';
import { arrow } from '../drawing/cues';
import { ABOVE_SEAT, LOWER_LEGS, type Motions } from './motion';
import {
  armsCrossed,
  besideSeat,
  FRONT,
  holdingSeat,
  inWheelchair,
  repetition,
  seatedAt,
  sitting,
  sittingForward,
  thereAndBack,
  underKnee,
} from './stances';
import { armRepetition, overheadPress } from './upper-body';

const crossedAtEdge = { ...seatedAt(11), ...armsCrossed };

export const seatedStrengthMotions: Motions = {
  'seated-knee-extension': {
    view: 60,
    furniture: chair,
    steps: bothSides(
      thereAndBack(holdingSeat, {
        ...holdingSeat,
        rightLeg: leg({ forward: 88, out: 4, knee: 8, ankle: -10 }),
      }),
    ),
  },
  'seated-heel-raises': {
    cues: arrow([
      [-20, 4, 33],
      [-20, 18, 33],
    ]),
    thumbnailCloseUp: LOWER_LEGS,
    view: 72,
    furniture: chair,
    steps: repetition(
      { ...sittingForward, lean: 5 },
      { ...sittingForward, lean: 5, ...legs(underKnee(FRONT, { heel: 38 })) },
    ),
  },
  'seated-shoulder-blade-squeeze': {
    thumbnailCloseUp: ABOVE_SEAT,
    view: 112,
    furniture: chair,
    steps: armRepetition(
      { ...seatedAt(11), hunch: 2 },
      arm({ forward: 68, out: 4, elbow: 14, grip: 0.7 }),
      arm({ forward: -38, out: 18, elbow: 112, grip: 0.7 }),
      { hunch: -3, bend: -5 },
    ),
  },
  'seated-arm-raises': {
    view: 55,
    furniture: chair,
    steps: armRepetition(sitting, besideSeat, arm({ forward: 106, out: 10, elbow: 8, grip: 0.1 })),
  },
  'seated-goalpost-press': {
    thumbnailCloseUp: ABOVE_SEAT,
    view: 18,
    furniture: wheelchair,
    thumbnailAt: 5,
    steps: overheadPress(inWheelchair, 0.08),
  },
  'seated-lean-back': {
    view: 78,
    furniture: chair,
    steps: repetition(crossedAtEdge, { ...crossedAtEdge, lean: -26, bend: 4, nod: 10 }),
  },
};
