import { arm, arms, foot, hand, legs, type PlacedArm, type PlacedLeg, type Pose } from '../animation/pose';
import { hold, move, type Step } from '../animation/timeline';
import { FOOTPLATE_HEIGHT, SEAT_HEIGHT, SIDE_RAIL_X, SUPPORT } from '../drawing/furniture';

/** Higher than any leg reaches, so the legs decide the height. */
const AS_TALL_AS_LEGS_ALLOW = 120;
export const SEATED_HIP_HEIGHT = SEAT_HEIGHT + 8.5;

export const standing: Pose = {
  x: 0,
  y: AS_TALL_AS_LEGS_ALLOW,
  z: 2,
  sink: 0,
  lean: 0,
  tilt: 0,
  turn: 0,
  bend: 0,
  sideBend: 0,
  twist: 0,
  nod: 0,
  headTilt: 0,
  headTurn: 0,
  shrug: 0,
  hunch: 0,
  ...arms(arm()),
  ...legs(foot(10, 0)),
};
export const standingWide: Pose = { ...standing, sink: 0.6, ...legs(foot(18, 0, { toeOut: 10 })) };

export const onThigh = (distance = 24): PlacedArm =>
  hand('thigh', [1.5, -distance, 7], [0, 0, -1], { fingers: [-0.15, -1, -0.12], grip: 0.15 });
export const onSeat = (z: number): PlacedArm =>
  hand('room', [21, SEAT_HEIGHT - 0.5, z], [-1, 0, 0], {
    fingers: [0.05, -1, 0.15],
    elbow: [0.5, 0, -1],
    grip: 0.45,
  });
export const onHip = hand('pelvis', [15.5, 11, 3], [-1, 0, -0.3], {
  fingers: [-0.35, -0.55, 0.8],
  elbow: [1, 0, -0.45],
  grip: 0.25,
});
export const onRail = (x = 21): PlacedArm =>
  hand('room', [x, SUPPORT.y + 0.8, SUPPORT.z], [0, -1, 0], { fingers: [0, -0.15, 1], grip: 0.6 });
export const onCounter = hand('room', [21, SUPPORT.y - 0.9, SUPPORT.z + 1], [0, -1, 0], {
  fingers: [-0.1, 0, 1],
  grip: 0.03,
});
export const besideSeat = arm({ out: 14, elbow: 8 });

export const armsCrossed: Pick<Pose, 'leftArm' | 'rightArm'> = {
  leftArm: hand('chest', [-10, -1, 10], [0, -0.2, -1], {
    fingers: [-0.8, 0.6, -0.25],
    elbow: [0.4, -1, 0.7],
  }),
  rightArm: hand('chest', [-9, -3, 14], [0, -0.1, -1], {
    fingers: [-0.8, 0.55, -0.45],
    elbow: [0.4, -0.8, 1],
  }),
};

/** A seated foot, under its knee, for hips at `z`. */
export const underKnee = (z: number, rest: Partial<PlacedLeg> = {}): PlacedLeg => foot(12, z + 42, rest);
export const seatedAt = (z: number): Pose => ({
  ...standing,
  y: SEATED_HIP_HEIGHT,
  z,
  ...arms(onThigh()),
  ...legs(underKnee(z)),
});

/** Where the hips are, from the middle of the seat. */
export const BACK = -6;
export const FRONT = 6;
export const sitting = seatedAt(BACK);
export const sittingForward = seatedAt(FRONT);
export const holdingSeat: Pose = { ...sitting, ...arms(onSeat(BACK + 4)) };
export const inWheelchair: Pose = { ...sitting, ...legs(foot(10, 37, { y: FOOTPLATE_HEIGHT, toeOut: 2 })) };

export const atRail: Pose = { ...standing, ...arms(onRail()) };
export const atCounter: Pose = { ...standing, ...arms(onCounter) };
export const besideRail: Pose = {
  ...standing,
  leftArm: hand('room', [SIDE_RAIL_X, SUPPORT.y + 1, 24], [0, -1, 0], {
    fingers: [0.55, -0.3, 0.8],
    grip: 0.55,
  }),
};

/** The hips move over the left foot, which frees the right. */
export const ON_LEFT_LEG = { x: 6, tilt: -1 };

/** One slow repetition of a strength exercise, in six seconds. */
export const repetition = (rest: Pose, effort: Pose): Step[] => [
  move(2.25, effort),
  hold(1),
  move(2.25, rest),
  hold(0.5),
];
/** There and back in five seconds, for movements that change sides. */
export const thereAndBack = (rest: Pose, effort: Pose): Step[] => [
  move(1.75, effort),
  hold(1.25),
  move(1.75, rest),
  hold(0.25),
];
/** A ten-second hold, in fifteen seconds. The last pose is held, and the others lead into it. */
export function stretch(rest: Pose, ...poses: Pose[]): Step[] {
  const seconds = 2.25 / poses.length;
  const wayBack = [...poses.slice(0, -1).reverse(), rest];
  return [
    ...poses.map((pose) => move(seconds, pose)),
    hold(10),
    ...wayBack.map((pose) => move(seconds, pose)),
    hold(0.5),
  ];
}

/** Hips back and a long spine. */
export const HINGE = { z: -17, sink: 2.2, lean: 58, nod: -12 };
