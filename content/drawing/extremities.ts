import { BALL } from '../animation/legs';
import {
  about,
  acos,
  between,
  child,
  mix,
  place,
  ROOM,
  rotate,
  sin,
  cos,
  X,
  Z,
  type Frame,
  type Vec,
} from '../animation/space';
import { around, ellipsoid, mapPoints, smoothRings, tube, type Colour, type Surface } from './surface';

/** Each finger's place across the hand, and its length. */
const FINGERS = [
  [2.85, 7],
  [0.95, 7.7],
  [-0.95, 7.2],
  [-2.8, 5.9],
] as const;

/** `side` is 1 for the left hand and -1 for the right. */
export function handSurfaces(wrist: Frame, side: number, grip: number, skin: Colour): Surface[] {
  const fingers = FINGERS.map(([z, length]) => {
    const joints = [child(ROOM, [0, -8.6, z], about(Z, -62 * grip))];
    for (const share of [0.45, 0.3, 0.25])
      joints.push(child(joints.at(-1)!, [0, -length * share, 0], about(Z, -72 * grip)));
    return tube([[0, -5, z * 0.8], ...joints.map(({ at }) => at)], 1.12, skin, 8);
  });
  const thumb: Vec[] = [
    [-0.4, -2.2, 1.4],
    between([-0.6, -5.2, 4.6], [-2.6, -5, 3.8], grip),
    between([-0.6, -8.6, 6], [-4.4, -7.6, 2.8], grip),
  ];
  const parts = [
    ellipsoid(child(ROOM, [0, -4.4, 0]), [2, 5.8, 4], skin),
    tube(thumb, 1.25, skin, 8),
    ...fingers,
  ];
  return parts.map((part) => mapPoints(part, ([x, y, z]) => place(wrist, [x * side, y, z])));
}

const TOE_LENGTH = 8;
/** Slices from heel to toe: how far along the foot, half-width, and height. */
const SHOE = [
  [-6.6, 0, 3],
  [-6.5, 3, 7.5],
  [-3, 4.2, 9.4],
  [3, 4.4, 9.4],
  [8, 4.8, 6.8],
  [12, 5, 5.4],
  [16.5, 4.5, 4.8],
  [19.6, 2.6, 3.8],
  [19.8, 0, 2],
] as const;
const boxy = (value: number, power: number): number => Math.sign(value) * Math.abs(value) ** power;

export function shoeSurfaces(ankle: Frame): Surface[] {
  // The toes bend at the ball of the foot rather than go through the floor.
  const pitch = acos(rotate(ankle.rotation, Z)[1]) - 90;
  const allowed = 90 - acos(place(ankle, BALL)[1] / TOE_LENGTH);
  const toes = child(ankle, BALL, about(X, -Math.max(0, pitch - allowed)));
  const shell = (
    colour: Colour,
    flare: number,
    bottom: number,
    top: (height: number) => number,
    power: number,
  ): Surface => ({
    colour,
    rings: smoothRings(
      SHOE.map(([z, width, height]) =>
        around(16).map((angle) => {
          const x = width * flare * boxy(sin(angle), power);
          const y = mix(bottom, top(height), (1 + boxy(cos(angle), power)) / 2);
          return place(z > BALL[2] ? toes : child(ankle, BALL), [x, y, (z - BALL[2]) * mix(1, flare, 0.3)]);
        }),
      ),
    ),
  });
  return [shell(0xfbfbfd, 1, 0.6, (height) => height, 0.75), shell(0x6b6880, 1.06, 0, () => 2, 0.35)];
}
