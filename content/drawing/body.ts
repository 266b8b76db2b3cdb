import { ARM, SHOULDER, type Arm } from '../animation/arms';
import { LEG } from '../animation/legs';
import type { Bones, Limb } from '../animation/limb';
import { spineAt, type Skeleton } from '../animation/skeleton';
import {
  about,
  along,
  child,
  cos,
  ease,
  place,
  sin,
  spread,
  subtract,
  X,
  type Frame,
} from '../animation/space';
import { handSurfaces, shoeSurfaces } from './extremities';
import type { Person } from './people';
import { around, mapPoints, ring, smoothRings, type Ring, type Surface } from './surface';

type Slice = [height: number, halfWidth: number, front: number, back: number];

const SHIRTS: Record<Person['build'], Slice[]> = {
  man: [
    [5, 15, 9, 10],
    [4.5, 17.4, 11.2, 11.8],
    [10, 16.6, 11.2, 10.8],
    [18, 15.6, 11, 9.4],
    [27, 15.8, 11.2, 10],
    [36, 16.8, 12.2, 11],
    [44, 18, 10.4, 10.6],
    [50, 21, 7.2, 8.6],
    [53, 11, 5, 7],
    [55, 5, 3, 5.6],
  ],
  woman: [
    [5, 15, 9, 10],
    [4.5, 17.8, 10.8, 12],
    [10, 16.6, 10.4, 10.6],
    [19, 13.4, 9.4, 8.4],
    [28, 14, 10.2, 8.8],
    [35.5, 15.6, 14.4, 9.8],
    [44, 17, 9.4, 9.6],
    [49.6, 21, 6.4, 7.8],
    [52.2, 10.5, 4.4, 6.4],
    [54, 4.6, 2.6, 5.2],
  ],
};
const HIPS: Slice[] = [
  [-9, 0, 0, 0],
  [-8.8, 10, 4, 7],
  [-5, 16, 8, 11.4],
  [1, 17, 10, 11.8],
  [8, 15.6, 9.6, 10],
  [12, 12, 7, 7],
];

/** The limbs' radii, by distance along the bone. */
type Profile = [distance: number, radius: number][];
const dome = (radius: number): Profile =>
  spread(90, 0, 4).map((angle) => [-radius * sin(angle), radius * cos(angle)]);

const SLEEVE: Profile = [...dome(5.1), [5, 5.6], [11, 5.6], [15.6, 5.4], [16, 5.2], [15.8, 3]];
const UPPER_ARM: Profile = [
  [8, 4.5],
  [16, 4.6],
  [22, 4.2],
  [26, 3.9],
];
const FOREARM: Profile = [
  [3, 3.9],
  [7, 4],
  [13, 3.5],
  [20, 2.7],
  [25, 2.4],
  [26.5, 1.7],
  [27.2, 0],
];
const THIGH: Profile = [...dome(8.4), [7, 8.6], [14, 8.3], [22, 7.7], [30, 6.9], [37, 6.2]];
const SHIN: Profile = [
  [5, 5.8],
  [12, 5.9],
  [20, 5.3],
  [29, 4.4],
  [35, 4],
  [36.4, 3.6],
  [36.4, 2],
];
const ANKLE: Profile = [
  [34, 3],
  [39, 3],
  [43, 3.2],
];

function boneRings(bone: Frame, profile: Profile, girth: number): Ring[] {
  return profile.map(([distance, radius]) => ring(child(bone, [0, -distance, 0]), radius * girth));
}

/** One skin over both bones, with a fan of rings to round the knee or elbow. */
function limbRings(
  limb: Limb,
  bones: Bones,
  upper: Profile,
  joint: number,
  lower: Profile,
  girth: number,
): Ring[] {
  const fan = spread(-limb.bend * bones.fold, 0, 4).map((angle) =>
    ring(child(limb.lower, [0, 0, 0], about(X, angle)), joint * girth),
  );
  return [...boneRings(limb.upper, upper, girth), ...fan, ...boneRings(limb.lower, lower, girth)];
}

function trunkRings(skeleton: Skeleton, slices: Slice[], belly: number): Ring[] {
  const restingShoulder = (side: number): Frame =>
    child(skeleton.chest, [SHOULDER[0] * side, SHOULDER[1], SHOULDER[2]]);
  const leftShift = subtract(skeleton.leftArm.upper.at, restingShoulder(1).at);
  const rightShift = subtract(skeleton.rightArm.upper.at, restingShoulder(-1).at);
  const rings = slices.map(([height, halfWidth, front, back]) => {
    const frame = spineAt(skeleton.spine, height);
    const paunch = belly * ease(1 - Math.abs(height - 17) / 22);
    return around(32).map((angle) => {
      const x = (halfWidth + paunch / 2) * sin(angle);
      const z = (cos(angle) > 0 ? front + paunch : -back) * Math.abs(cos(angle)) ** 0.85;
      // The top corners of the shirt follow the shoulders.
      const pull = ease((height - 27) / 22) * ease(Math.abs(x) / (SHOULDER[0] + 3));
      return along(place(frame, [x, 0, z]), x > 0 ? leftShift : rightShift, pull);
    });
  });
  return smoothRings(rings);
}

export function bodySurfaces(skeleton: Skeleton, person: Person, head: Surface[]): Surface[] {
  const { skin, shirt, trousers } = person;
  const girth = person.build === 'woman' ? 0.89 : 1;
  const armSurfaces = (arm: Arm, side: number): Surface[] => [
    { colour: shirt, rings: boneRings(arm.upper, SLEEVE, girth) },
    { colour: skin, rings: limbRings(arm, ARM, UPPER_ARM, 3.8, FOREARM, girth) },
    ...handSurfaces(arm.tip, side, arm.grip, skin),
  ];
  const legSurfaces = (leg: Limb): Surface[] => [
    { colour: trousers, rings: limbRings(leg, LEG, THIGH, 5.9, SHIN, 1) },
    { colour: skin, rings: boneRings(leg.lower, ANKLE, 1) },
    ...shoeSurfaces(leg.tip),
  ];
  const neck = [
    ring(child(skeleton.chest, [0, 4, -0.4]), 7 * girth, 6 * girth),
    ring(child(skeleton.neck, [0, 2.5, 0.3]), 4.9 * girth),
    ring(child(skeleton.neck, [0, 7, 0.8]), 4.7 * girth),
    ring(child(skeleton.head, [0, -3, -1.5]), 5.2 * girth),
  ];
  return [
    { colour: shirt, rings: trunkRings(skeleton, SHIRTS[person.build], person.belly) },
    { colour: trousers, rings: trunkRings(skeleton, HIPS, 0) },
    { colour: skin, rings: smoothRings(neck) },
    ...head.map((surface) => mapPoints(surface, (point) => place(skeleton.head, point))),
    ...armSurfaces(skeleton.leftArm, 1),
    ...armSurfaces(skeleton.rightArm, -1),
    ...legSurfaces(skeleton.leftLeg),
    ...legSurfaces(skeleton.rightLeg),
  ];
}
