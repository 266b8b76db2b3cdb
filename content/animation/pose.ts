// A limb is described as if it were the left one: its +x points away from the body, on either side.
import type { Vec } from './space';

/** Angles at a shoulder or hip, from hanging straight down. */
export interface Swing {
  forward: number;
  out: number;
  /** Turns the limb outward about its own length. */
  roll: number;
}

/** An arm set by its joint angles. */
export interface FreeArm extends Swing {
  kind: 'free';
  elbow: number;
  /** 0 faces the thigh, 90 forward and -90 back, while the arm hangs. */
  palm: number;
  /** 0 is a flat hand and 1 a fist. */
  grip: number;
}

/** An arm set by where its hand is. */
export interface PlacedArm {
  kind: 'placed';
  on: 'room' | 'chest' | 'pelvis' | 'thigh' | 'otherThigh';
  at: Vec;
  /** Which way the palm faces, in the same terms as `at`. */
  palm: Vec;
  /** Which way the knuckles point. Without it the wrist stays straight. */
  fingers?: Vec;
  /** Which way the elbow points, relative to the chest. */
  elbow: Vec;
  grip: number;
}

export interface FreeLeg extends Swing {
  kind: 'free';
  knee: number;
  /** Points the toes; negative pulls them up. */
  ankle: number;
}

/** A leg set by where its foot is: `x` and `z` are those of the ankle when the foot is flat. */
export interface PlacedLeg {
  kind: 'placed';
  x: number;
  y: number;
  z: number;
  /** Lifts the heel about the ball of the foot; negative lifts the toes about the heel. */
  heel: number;
  toeOut: number;
  kneeOut: number;
}

export type ArmPose = FreeArm | PlacedArm;
export type LegPose = FreeLeg | PlacedLeg;

export interface TrunkPose {
  /** The point between the hip joints. It never rises above what the planted legs allow. */
  x: number;
  y: number;
  z: number;
  /** How far the hips drop below straight legs. */
  sink: number;
  /** The pelvis tips forward, tips to the right, and turns to the left. */
  lean: number;
  tilt: number;
  turn: number;
  /** The same three for the spine. */
  bend: number;
  sideBend: number;
  twist: number;
  /** And for the head. */
  nod: number;
  headTilt: number;
  headTurn: number;
  /** Both shoulders move up, and forward. */
  shrug: number;
  hunch: number;
}

export interface Pose extends TrunkPose {
  leftArm: ArmPose;
  rightArm: ArmPose;
  leftLeg: LegPose;
  rightLeg: LegPose;
}

export function arm(angles: Partial<FreeArm> = {}): FreeArm {
  return { kind: 'free', forward: 0, out: 9, roll: 0, elbow: 10, palm: 0, grip: 0.2, ...angles };
}

export function hand(on: PlacedArm['on'], at: Vec, palm: Vec, rest: Partial<PlacedArm> = {}): PlacedArm {
  return { kind: 'placed', on, at, palm, elbow: [0.45, -0.6, -0.7], grip: 0.2, ...rest };
}

export function leg(angles: Partial<FreeLeg> = {}): FreeLeg {
  return { kind: 'free', forward: 0, out: 1, roll: 4, knee: 5, ankle: 0, ...angles };
}

export function foot(x: number, z: number, rest: Partial<PlacedLeg> = {}): PlacedLeg {
  return { kind: 'placed', x, y: 0, z, heel: 0, toeOut: 6, kneeOut: 0, ...rest };
}

export const arms = (both: ArmPose): Pick<Pose, 'leftArm' | 'rightArm'> => ({
  leftArm: both,
  rightArm: both,
});
export const legs = (both: LegPose): Pick<Pose, 'leftLeg' | 'rightLeg'> => ({
  leftLeg: both,
  rightLeg: both,
});

export function mirror(pose: Pose): Pose {
  return {
    ...pose,
    x: -pose.x,
    tilt: -pose.tilt,
    turn: -pose.turn,
    sideBend: -pose.sideBend,
    twist: -pose.twist,
    headTilt: -pose.headTilt,
    headTurn: -pose.headTurn,
    leftArm: pose.rightArm,
    rightArm: pose.leftArm,
    leftLeg: pose.rightLeg,
    rightLeg: pose.leftLeg,
  };
}
