import { solveArm, type Arm } from './arms';
import { headroom, solveLeg, stepBetween } from './legs';
import { mirrorLimb, type Limb } from './limb';
import type { LegPose, Pose, TrunkPose } from './pose';
import {
  about,
  chain,
  child,
  clamp,
  mirrorFrame,
  mix,
  mixFields,
  ROOM,
  X,
  Y,
  Z,
  type Frame,
  type Rotation,
} from './space';

/** A moment between two poses. */
export interface Blend {
  from: Pose;
  to: Pose;
  t: number;
}

export interface Skeleton {
  /** From the pelvis to the base of the neck, `SPINE_STEP` apart. */
  spine: Frame[];
  pelvis: Frame;
  chest: Frame;
  neck: Frame;
  /** The middle of the skull. */
  head: Frame;
  leftArm: Arm;
  rightArm: Arm;
  leftLeg: Limb;
  rightLeg: Limb;
}

const SPINE_STEP = 9;
/** How the spine's bend is shared among its joints, from the waist up. */
const SPINE_SHARES = [0.2, 0.25, 0.25, 0.2, 0.1, 0];
const CHEST_HEIGHT = 45;

const tipped = (forward: number, right: number, left: number, share = 1): Rotation =>
  chain(about(Z, right * share), about(X, forward * share), about(Y, left * share));

/** The spine's frame at a height above the hip joints. */
export function spineAt(spine: Frame[], height: number): Frame {
  const joint = clamp(Math.floor(height / SPINE_STEP), 0, spine.length - 1);
  return child(spine[joint]!, [0, height - joint * SPINE_STEP, 0]);
}

function pelvisOf(trunk: TrunkPose, { from, to, t }: Blend): Frame {
  const pelvis = child(ROOM, [trunk.x, trunk.y, trunk.z], tipped(trunk.lean, trunk.tilt, trunk.turn));
  const roomOver = (frame: Frame, start: LegPose, end: LegPose, own: LegPose): number => {
    if (own.kind === 'free') return 0;
    const leg = start.kind === 'placed' && end.kind === 'placed' ? stepBetween(start, end, t) : own;
    return headroom(frame, leg) - trunk.sink;
  };
  const drop = (pose: Pose): number =>
    Math.min(
      0,
      roomOver(pelvis, from.leftLeg, to.leftLeg, pose.leftLeg),
      roomOver(mirrorFrame(pelvis), from.rightLeg, to.rightLeg, pose.rightLeg),
    );
  return { ...pelvis, at: [trunk.x, trunk.y + mix(drop(from), drop(to), t), trunk.z] };
}

export function solveSkeleton(blend: Blend): Skeleton {
  const { from, to, t } = blend;
  const trunk: TrunkPose = mixFields(from, to, t);
  const pelvis = pelvisOf(trunk, blend);
  const spine = [pelvis];
  for (const share of SPINE_SHARES) {
    spine.push(
      child(spine.at(-1)!, [0, SPINE_STEP, 0], tipped(trunk.bend, trunk.sideBend, trunk.twist, share)),
    );
  }
  const chest = spineAt(spine, CHEST_HEIGHT);
  const halfOfHeadTurn = tipped(trunk.nod, trunk.headTilt, trunk.headTurn, 0.5);
  const neck = child(chest, [0, 7, -0.8], halfOfHeadTurn);
  const head = child(child(neck, [0, 8, 0.8], halfOfHeadTurn), [0, 8.5, 1.5]);

  // The right limbs are solved as left ones in a mirrored room.
  const leftLeg = solveLeg(pelvis, from.leftLeg, to.leftLeg, t);
  const mirroredLeg = solveLeg(mirrorFrame(pelvis), from.rightLeg, to.rightLeg, t);
  const rightLeg = mirrorLimb(mirroredLeg);
  const left = { room: ROOM, chest, pelvis, thigh: leftLeg.upper, otherThigh: rightLeg.upper };
  const right = {
    room: ROOM,
    chest: mirrorFrame(chest),
    pelvis: mirrorFrame(pelvis),
    thigh: mirroredLeg.upper,
    otherThigh: mirrorFrame(leftLeg.upper),
  };
  const leftArm = solveArm(left, trunk, from.leftArm, to.leftArm, t);
  const rightArm = mirrorLimb(solveArm(right, trunk, from.rightArm, to.rightArm, t));
  return { spine, pelvis, chest, neck, head, leftArm, rightArm, leftLeg, rightLeg };
}
