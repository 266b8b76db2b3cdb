import { mixLimbs, reachLimb, swingLimb, type Bones, type Limb } from './limb';
import type { LegPose, PlacedLeg } from './pose';
import {
  about,
  add,
  along,
  chain,
  child,
  cross,
  direction,
  mixFields,
  place,
  ROOM,
  rotate,
  scale,
  sin,
  X,
  Y,
  Z,
  type Frame,
  type Vec,
} from './space';

export const LEG: Bones = { upper: 42, lower: 41, fold: 1 };
/** Points of the sole, from the ankle. */
export const HEEL: Vec = [0, -8, -6];
export const BALL: Vec = [0, -8, 12];
const HIP: Vec = [9, 0, 0];
/** A standing leg stops just short of locking. */
const STRAIGHT_LEG = LEG.upper + LEG.lower - 0.12;

export function ankleOf(leg: PlacedLeg): Frame {
  const flat = child(ROOM, [leg.x, leg.y - HEEL[1], leg.z], about(Y, leg.toeOut));
  const pivot = leg.heel > 0 ? BALL : HEEL;
  return child(child(flat, pivot, about(X, leg.heel)), scale(pivot, -1));
}

/** A foot that changes place on the floor is lifted on the way. */
export function stepBetween(from: PlacedLeg, to: PlacedLeg, t: number): PlacedLeg {
  const leg = mixFields(from, to, t);
  const stride = from.y + to.y > 0 ? 0 : Math.hypot(to.x - from.x, to.z - from.z);
  return { ...leg, y: leg.y + Math.min(5, stride / 4) * sin(t * 180) };
}

/** How far the pelvis can rise before this leg is straight. */
export function headroom(pelvis: Frame, leg: PlacedLeg): number {
  const [hipX, hipY, hipZ] = place(pelvis, HIP);
  const [x, y, z] = ankleOf(leg).at;
  return y + Math.sqrt(Math.max(0, STRAIGHT_LEG ** 2 - (x - hipX) ** 2 - (z - hipZ) ** 2)) - hipY;
}

function solve(pelvis: Frame, leg: LegPose): Limb {
  const hip = child(pelvis, HIP);
  if (leg.kind === 'free') return swingLimb(LEG, hip, leg, leg.knee, about(X, leg.ankle));
  const ankle = ankleOf(leg);
  const kneeAxis = rotate(about(Y, leg.toeOut), X);
  const pole = along(cross(direction(hip.at, ankle.at), kneeAxis), kneeAxis, sin(leg.kneeOut));
  return reachLimb(LEG, hip.at, ankle, pole);
}

function clearOfFloor(limb: Limb): Limb {
  const depth = -Math.min(place(limb.tip, HEEL)[1], place(limb.tip, BALL)[1]);
  if (depth <= 0) return limb;
  const pole = rotate(chain(limb.upper.rotation, about(X, limb.bend / 2)), Z);
  return reachLimb(LEG, limb.upper.at, { ...limb.tip, at: add(limb.tip.at, [0, depth, 0]) }, pole);
}

/** The left leg, part of the way from one pose to another. */
export function solveLeg(pelvis: Frame, from: LegPose, to: LegPose, t: number): Limb {
  if (from.kind === 'placed' && to.kind === 'placed') return solve(pelvis, stepBetween(from, to, t));
  if (from.kind === to.kind) return clearOfFloor(solve(pelvis, mixFields(from, to, t)));
  return clearOfFloor(mixLimbs(LEG, solve(pelvis, from), solve(pelvis, to), t));
}
