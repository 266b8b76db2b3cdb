import { arms, foot, hand, leg, legs, type ArmPose, type PlacedLeg, type Pose } from '../animation/pose';
import { add, cos, sin, type Vec } from '../animation/space';
import { hold, move, trace } from '../animation/timeline';
import { bench, BIKE, bike, cable, pedals, pullUpBar, thighPad, tower } from '../drawing/machines';
import type { Motions } from './motion';
import { repetition, seatedAt, standing, stretch } from './stances';
import { armRepetition } from './upper-body';

const grip = 0.85;
const LOW_BAR = 186;
const HIGH_BAR = 218;
const OVERHEAD_PULLEY: Vec = [0, 183, 16];
const FRONT_PULLEY: Vec = [0, 183, 52];
const LOW_PULLEY: Vec = [0, 62, 70];

const overhead = (at: Vec): ArmPose =>
  hand('room', at, [0, 0, 1], { fingers: [-0.05, 1, 0.1], elbow: [1, -0.6, 0.35], grip });
const overhand = (at: Vec, fingers: Vec): ArmPose =>
  hand('room', at, [0, -fingers[2], fingers[1]], { fingers, elbow: [0.3, -0.6, -0.7], grip });

const underBar = { ...standing, z: -7, ...legs(foot(11, -3)), ...arms(overhead([27, LOW_BAR, 0])) };
const hanging = {
  ...standing,
  y: HIGH_BAR - 109.5,
  z: -4,
  ...legs(leg({ forward: 4, knee: 14, ankle: 18 })),
  ...arms(overhead([30, HIGH_BAR, 0])),
};
const pulled = (rise: number, z: number, lean: number): Pose => ({
  ...hanging,
  y: hanging.y + rise,
  z,
  lean,
  ...legs(leg({ forward: 6, knee: 24, ankle: 18 })),
});
const onBench = { ...seatedAt(-2), lean: -6 };

function onPedal(angle: number): PlacedLeg {
  return foot(11, BIKE.crank[2] - 12 + BIKE.crankLength * sin(angle), {
    y: BIKE.crank[1] + 1 + BIKE.crankLength * cos(angle),
    heel: 14 - 8 * sin(angle),
    toeOut: 0,
  });
}
const riding = {
  ...standing,
  y: BIKE.saddle[1] + 8.5,
  z: BIKE.saddle[2],
  lean: 14,
  bend: 6,
  nod: -12,
  ...arms(overhand(add(BIKE.handlebar, [21, 0.6, 0]), [0, -0.3, 1])),
};

export const gymMotions: Motions = {
  'supported-hang': {
    view: 52,
    furniture: pullUpBar(LOW_BAR),
    steps: stretch(underBar, { ...underBar, z: -8, sink: 15, lean: 3 }),
  },
  'hanging-knee-raise': {
    thumbnailCloseUp: [55, Infinity],
    view: 52,
    furniture: pullUpBar(HIGH_BAR),
    steps: repetition(hanging, {
      ...hanging,
      y: hanging.y + 1,
      lean: -12,
      bend: 14,
      ...legs(leg({ forward: 80, out: 3, knee: 92, ankle: 18 })),
    }),
  },
  'pull-up': {
    thumbnailCloseUp: [130, Infinity],
    view: 32,
    furniture: pullUpBar(HIGH_BAR),
    steps: [
      move(2.25, pulled(26, -10, -7), pulled(52, -7, -11)),
      hold(0.5),
      move(2.5, pulled(26, -10, -7), hanging),
      hold(0.75),
    ],
  },
  'lat-pulldown': {
    view: 68,
    furniture: [...tower(OVERHEAD_PULLEY), ...bench, ...thighPad],
    equipment: cable(OVERHEAD_PULLEY, 50, 27),
    thumbnailAt: 1.4,
    steps: armRepetition(onBench, overhead([33, 156, 12]), overhead([33, 104, 11]), {
      lean: -12,
      bend: -4,
      hunch: -1.5,
    }),
  },
  'cable-row': {
    view: 72,
    furniture: [...tower(LOW_PULLEY, 130), ...bench],
    equipment: cable(LOW_PULLEY, 23, 24),
    steps: armRepetition(
      { ...seatedAt(-6), ...legs(foot(14, 44)), hunch: 2 },
      overhand([17, 73, 50], [0, -0.35, 1]),
      overhand([17, 78, 13], [-0.2, 0, 1]),
      { hunch: -2.5, bend: -4 },
    ),
  },
  'triceps-pushdown': {
    view: 74,
    furniture: tower(FRONT_PULLEY),
    equipment: cable(FRONT_PULLEY, 24, 70),
    thumbnailAt: 0.9,
    steps: [
      trace(6, (t) => {
        const angle = 62 + 38 * cos(t * 360);
        return {
          ...standing,
          z: 8,
          sink: 1,
          lean: 8,
          ...legs(foot(11, 10)),
          ...arms(
            overhand([16, 107.5 - 33 * cos(angle), 17 + 33 * sin(angle)], [0, -cos(angle), sin(angle)]),
          ),
        };
      }),
    ],
  },
  'exercise-bike': {
    view: 70,
    furniture: bike,
    equipment: pedals,
    thumbnailAt: 0.3,
    steps: [trace(1.25, (t) => ({ ...riding, rightLeg: onPedal(t * 360), leftLeg: onPedal(t * 360 + 180) }))],
  },
};
