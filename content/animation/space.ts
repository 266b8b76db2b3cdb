// Lengths are centimetres and angles degrees. The figure faces +z, with +y up and +x to its left.
import { glMatrix, quat, vec3 } from 'gl-matrix';

export type Vec = [x: number, y: number, z: number];
export type Rotation = [x: number, y: number, z: number, w: number];
export interface Frame {
  at: Vec;
  rotation: Rotation;
}

export const X: Vec = [1, 0, 0];
export const Y: Vec = [0, 1, 0];
export const Z: Vec = [0, 0, 1];
export const ROOM: Frame = { at: [0, 0, 0], rotation: [0, 0, 0, 1] };

export const sin = (angle: number): number => Math.sin(glMatrix.toRadian(angle));
export const cos = (angle: number): number => Math.cos(glMatrix.toRadian(angle));
export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));
export const acos = (value: number): number => glMatrix.toDegree(Math.acos(clamp(value, -1, 1)));
export const mix = (from: number, to: number, t: number): number => from + (to - from) * t;
/** Starts and stops gently. */
export const ease = (t: number): number => (1 - cos(clamp(t, 0, 1) * 180)) / 2;
/** `count` + 1 evenly spaced values, both ends included. */
export const spread = (from: number, to: number, count: number): number[] =>
  Array.from({ length: count + 1 }, (_, index) => mix(from, to, index / count));

// gl-matrix writes into its first argument; these return a new value instead.
const newVec = (): Vec => [0, 0, 0];
const newRotation = (): Rotation => [0, 0, 0, 1];

export const { dot, distance, length } = vec3;
export const add = (a: Vec, b: Vec): Vec => vec3.add(newVec(), a, b) as Vec;
export const subtract = (a: Vec, b: Vec): Vec => vec3.subtract(newVec(), a, b) as Vec;
export const scale = (a: Vec, factor: number): Vec => vec3.scale(newVec(), a, factor) as Vec;
export const along = (from: Vec, direction: Vec, amount: number): Vec =>
  vec3.scaleAndAdd(newVec(), from, direction, amount) as Vec;
export const cross = (a: Vec, b: Vec): Vec => vec3.cross(newVec(), a, b) as Vec;
export const unit = (a: Vec): Vec => vec3.normalize(newVec(), a) as Vec;
export const between = (a: Vec, b: Vec, t: number): Vec => vec3.lerp(newVec(), a, b, t) as Vec;
export const rotate = (rotation: Rotation, a: Vec): Vec => vec3.transformQuat(newVec(), a, rotation) as Vec;
export const direction = (from: Vec, to: Vec): Vec => unit(subtract(to, from));
export const angleBetween = (a: Vec, b: Vec): number => glMatrix.toDegree(vec3.angle(a, b));
/** The direction nearest to `a` that is square to the unit vector `axis`. */
export const squareTo = (axis: Vec, a: Vec): Vec => unit(along(a, axis, -dot(a, axis)));

export const about = (axis: Vec, angle: number): Rotation =>
  quat.setAxisAngle(newRotation(), axis, glMatrix.toRadian(angle)) as Rotation;
/** Each rotation is in the frame that the ones before it leave. */
export const chain = (...rotations: Rotation[]): Rotation =>
  rotations.reduce((a, b) => quat.multiply(newRotation(), a, b) as Rotation);
export const inverse = (a: Rotation): Rotation => quat.conjugate(newRotation(), a) as Rotation;
export const slerp = (a: Rotation, b: Rotation, t: number): Rotation =>
  quat.slerp(newRotation(), a, b, t) as Rotation;
export const fromAxes = (x: Vec, y: Vec): Rotation =>
  quat.fromMat3(newRotation(), [...x, ...y, ...cross(x, y)]) as Rotation;

/** Where a point given in the frame's own terms lies in the room. */
export const place = (frame: Frame, point: Vec): Vec => add(frame.at, rotate(frame.rotation, point));
export const within = (frame: Frame, point: Vec): Vec =>
  rotate(inverse(frame.rotation), subtract(point, frame.at));
export const child = (frame: Frame, offset: Vec, ...rotations: Rotation[]): Frame => ({
  at: place(frame, offset),
  rotation: chain(frame.rotation, ...rotations),
});

export const mirrorVec = ([x, y, z]: Vec): Vec => [-x, y, z];
export const mirrorFrame = ({ at, rotation: [x, y, z, w] }: Frame): Frame => ({
  at: mirrorVec(at),
  rotation: [x, -y, -z, w],
});

/** Mixes every numeric field, and keeps the others from `from`. */
export function mixFields<T extends object>(from: T, to: T, t: number): T {
  const entries = Object.entries(from).map(([key, value]) => [
    key,
    typeof value === 'number' ? mix(value, to[key as keyof T] as number, t) : value,
  ]);
  return Object.fromEntries(entries) as T;
}
