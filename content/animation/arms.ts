import { mixLimbs, reachLimb, swingLimb, type Bones, type Limb } from './limb';
import type { ArmPose, PlacedArm, TrunkPose } from './pose';
import {
  about,
  along,
  angleBetween,
  between,
  child,
  ease,
  fromAxes,
  mix,
  mixFields,
  place,
  rotate,
  scale,
  slerp,
  squareTo,
  unit,
  Y,
  type Frame,
  type Vec,
} from './space';

export const ARM: Bones = { upper: 29, lower: 25, fold: -1 };
/** From the chest. */
export const SHOULDER: Vec = [17, 1, -0.5];
/** The middle of whatever the left hand holds, from its wrist. The palm faces -x and the thumb +z. */
export const GRASP: Vec = [-2.6, -8, 0];

export interface Arm extends Limb {
  grip: number;
}
export type Anchors = Record<PlacedArm['on'], Frame>;

function wristOf(shoulder: Vec, anchors: Anchors, arm: PlacedArm, pole: Vec): Frame {
  const anchor = anchors[arm.on];
  const target = place(anchor, arm.at);
  const palm = unit(rotate(anchor.rotation, arm.palm));
  const throughHand = { ...ARM, lower: ARM.lower - GRASP[1] };
  const backward = arm.fingers
    ? unit(rotate(anchor.rotation, scale(arm.fingers, -1)))
    : rotate(
        reachLimb(throughHand, shoulder, { ...anchor, at: along(target, palm, GRASP[0]) }, pole).lower
          .rotation,
        Y,
      );
  const rotation = fromAxes(squareTo(backward, scale(palm, -1)), backward);
  return child({ at: target, rotation }, scale(GRASP, -1));
}

function solveFrom(shoulder: Frame, anchors: Anchors, from: ArmPose, to: ArmPose, t: number): Limb {
  if (from.kind === 'free' && to.kind === 'free') {
    const arm = mixFields(from, to, t);
    return swingLimb(ARM, shoulder, arm, arm.elbow, about(Y, arm.palm));
  }
  if (from.kind === 'placed' && to.kind === 'placed') {
    const pole = rotate(shoulder.rotation, between(from.elbow, to.elbow, t));
    const start = wristOf(shoulder.at, anchors, from, pole);
    const end = wristOf(shoulder.at, anchors, to, pole);
    const wrist = { at: between(start.at, end.at, t), rotation: slerp(start.rotation, end.rotation, t) };
    return reachLimb(ARM, shoulder.at, wrist, pole);
  }
  return mixLimbs(
    ARM,
    solveFrom(shoulder, anchors, from, from, 0),
    solveFrom(shoulder, anchors, to, to, 0),
    t,
  );
}

/** The left arm, part of the way from one pose to another. */
export function solveArm(anchors: Anchors, trunk: TrunkPose, from: ArmPose, to: ArmPose, t: number): Arm {
  const shoulder = child(child(anchors.chest, SHOULDER), [0, trunk.shrug, trunk.hunch]);
  const { upper } = solveFrom(shoulder, anchors, from, to, t);
  // The shoulder blade rides up and in as the arm goes overhead.
  const ride = ease((angleBetween(rotate(upper.rotation, Y), rotate(shoulder.rotation, Y)) - 50) / 130);
  const limb = solveFrom(child(shoulder, [-1.5 * ride, 4 * ride, 0]), anchors, from, to, t);
  return { ...limb, grip: mix(from.grip, to.grip, t) };
}
