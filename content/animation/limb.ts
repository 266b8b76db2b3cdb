import type { Swing } from './pose';
import {
  about,
  acos,
  along,
  chain,
  child,
  clamp,
  cos,
  cross,
  direction,
  distance,
  fromAxes,
  inverse,
  length,
  mirrorFrame,
  mix,
  scale,
  sin,
  slerp,
  squareTo,
  unit,
  X,
  Y,
  type Frame,
  type Rotation,
  type Vec,
} from './space';

export interface Bones {
  upper: number;
  lower: number;
  /** A knee folds backward (1) and an elbow forward (-1). */
  fold: 1 | -1;
}

/** Each frame sits at a joint, with its bone running down -y. */
export interface Limb {
  upper: Frame;
  lower: Frame;
  /** The hand or foot. */
  tip: Frame;
  bend: number;
}

function limbFrom(bones: Bones, upper: Frame, bend: number, wristOrAnkle: Rotation): Limb {
  const lower = child(upper, [0, -bones.upper, 0], about(X, bend * bones.fold));
  return { upper, lower, tip: child(lower, [0, -bones.lower, 0], wristOrAnkle), bend };
}

export function swingLimb(
  bones: Bones,
  socket: Frame,
  swing: Swing,
  bend: number,
  wristOrAnkle: Rotation,
): Limb {
  const axis: Vec = [-swing.forward, 0, swing.out];
  return limbFrom(
    bones,
    child(socket, [0, 0, 0], about(unit(axis), length(axis)), about(Y, swing.roll)),
    bend,
    wristOrAnkle,
  );
}

/** Two-bone inverse kinematics: the limb ends at `tip`, with its elbow or knee toward `pole`. */
export function reachLimb(bones: Bones, root: Vec, tip: Frame, pole: Vec): Limb {
  const { upper, lower, fold } = bones;
  const span = clamp(distance(root, tip.at), 1, upper + lower);
  const line = direction(root, tip.at);
  const outward = squareTo(line, pole);
  const offLine = acos((upper ** 2 + span ** 2 - lower ** 2) / (2 * upper * span));
  const bend = 180 - acos((upper ** 2 + lower ** 2 - span ** 2) / (2 * upper * lower));
  const bone = along(scale(line, cos(offLine)), outward, sin(offLine));
  const rotation = fromAxes(scale(cross(outward, line), fold), scale(bone, -1));
  const limb = limbFrom(bones, { at: root, rotation }, bend, [0, 0, 0, 1]);
  return { ...limb, tip: { at: limb.tip.at, rotation: tip.rotation } };
}

/** Mixes joint by joint, so that the hand or foot travels in an arc. */
export function mixLimbs(bones: Bones, from: Limb, to: Limb, t: number): Limb {
  const wristOrAnkle = (limb: Limb): Rotation => chain(inverse(limb.lower.rotation), limb.tip.rotation);
  const upper = { at: from.upper.at, rotation: slerp(from.upper.rotation, to.upper.rotation, t) };
  return limbFrom(bones, upper, mix(from.bend, to.bend, t), slerp(wristOrAnkle(from), wristOrAnkle(to), t));
}

export function mirrorLimb<T extends Limb>(limb: T): T {
  return {
    ...limb,
    upper: mirrorFrame(limb.upper),
    lower: mirrorFrame(limb.lower),
    tip: mirrorFrame(limb.tip),
  };
}
