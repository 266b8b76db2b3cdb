import { spineAt, type Skeleton } from '../animation/skeleton';
import {
  along,
  between,
  clamp,
  cross,
  dot,
  ease,
  mix,
  scale,
  subtract,
  unit,
  type Vec,
} from '../animation/space';
import type { Camera } from './camera';
import type { Colour, Ring, Surface } from './surface';

export const channels = (colour: Colour): Vec => [colour >> 16, (colour >> 8) & 255, colour & 255];

/** A ball that stands in for part of the body, and dims what is close to it. */
export interface Occluder {
  at: Vec;
  radius: number;
}

export function occludersOf(skeleton: Skeleton): Occluder[] {
  const string = (from: Vec, to: Vec, radius: number): Occluder[] =>
    [0.3, 0.6, 0.9].map((t) => ({ at: between(from, to, t), radius }));
  return [
    { at: skeleton.head.at, radius: 8 },
    ...[2, 16, 29, 41].map((height) => ({ at: spineAt(skeleton.spine, height).at, radius: 10 })),
    ...[skeleton.leftArm, skeleton.rightArm].flatMap(({ upper, lower, tip }) => [
      ...string(upper.at, lower.at, 3.8),
      ...string(lower.at, tip.at, 3),
    ]),
    ...[skeleton.leftLeg, skeleton.rightLeg].flatMap(({ upper, lower, tip }) => [
      ...string(upper.at, lower.at, 6),
      ...string(lower.at, tip.at, 4),
    ]),
  ];
}

function occlusion(point: Vec, normal: Vec, occluders: Occluder[]): number {
  let total = 0;
  for (const { at, radius } of occluders) {
    const x = at[0] - point[0],
      y = at[1] - point[1],
      z = at[2] - point[2];
    const ahead = x * normal[0] + y * normal[1] + z * normal[2];
    if (ahead <= 0) continue;
    const squared = Math.max(x * x + y * y + z * z, radius * radius);
    total += (ahead * radius * radius) / (squared * Math.sqrt(squared));
  }
  return Math.min(total, 0.7);
}

/** Normals weighted by area, so that a box's faces stay flat. `facing` is -1 if the rings wind inward. */
function normalsOf(rings: Ring[]): { normals: Vec[][]; facing: number } {
  const origin = rings[rings.length >> 1]![0]!;
  let volume = 0;
  const normals = rings.map((points, row) =>
    points.map((point, side) => {
      const sideways = subtract(points[(side + 1) % points.length]!, points.at(side - 1)!);
      const lengthways = subtract((rings[row + 1] ?? points)[side]!, (rings[row - 1] ?? points)[side]!);
      const normal = cross(sideways, lengthways);
      volume += dot(normal, subtract(point, origin));
      return normal;
    }),
  );
  // A ring that closes to a point has no normal of its own.
  const borrow = (row: number, side: number): Vec => (normals[row === 0 ? 1 : row - 1] as Vec[])[side]!;
  const facing = Math.sign(volume);
  return {
    facing,
    normals: normals.map((each, row) =>
      each.map((normal, side) =>
        unit(scale(dot(normal, normal) > 1e-9 ? normal : borrow(row, side), facing)),
      ),
    ),
  };
}

/** What is left of each channel in full shade: a warm violet rather than grey. */
const SHADE: Vec = [0.6, 0.53, 0.62];

/** The colour of each of the surface's points, under a soft light from the viewer's upper right. */
export function light(
  { rings, colour }: Surface,
  camera: Camera,
  occluders: Occluder[],
): { colours: Vec[][]; facing: number } {
  const lamp = unit(along(along(scale(camera.right, 0.4), camera.up, 0.65), camera.back, 0.65));
  const base = channels(colour);
  const dark = base.map((value, channel) => value * SHADE[channel]!) as Vec;
  const bright = base.map((value) => Math.min(255, value * 1.03 + 12)) as Vec;
  const { normals, facing } = normalsOf(rings);
  const colours = normals.map((each, row) =>
    each.map((normal, side) => {
      const diffuse = mix(0.3, 1, ease((dot(normal, lamp) + 0.45) / 1.45));
      const rim = (1 - clamp(dot(normal, camera.back), 0, 1)) ** 3;
      const point = rings[row]![side]!;
      // From the side, the far limbs are dimmer, which tells left from right.
      const nearness = clamp(point[0] * camera.back[0] * 0.014, -0.16, 0.04);
      return between(
        dark,
        bright,
        Math.min(1, diffuse + nearness - 0.28 * rim - 0.75 * occlusion(point, normal, occluders)),
      );
    }),
  );
  return { colours, facing };
}
