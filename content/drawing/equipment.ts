import { GRASP } from '../animation/arms';
import type { Skeleton } from '../animation/skeleton';
import {
  about,
  along,
  between,
  child,
  cos,
  cross,
  direction,
  mirrorVec,
  place,
  rotate,
  sin,
  spread,
  squareTo,
  X,
  Y,
  type Frame,
  type Vec,
} from '../animation/space';
import { STEEL } from './furniture';
import { lathe, smoothPath, tube, type Surface } from './surface';

/** Everything that a member must own is amber, which stands out from violet and grey. */
export const AMBER = 0xf59e0b;

/** The middle of each fist, left then right. */
export function fists({ leftArm, rightArm }: Skeleton): [Frame, Frame] {
  return [child(leftArm.tip, GRASP), child(rightArm.tip, mirrorVec(GRASP))];
}

function dumbbell(middle: Frame): Surface[] {
  const weight = (end: number): Surface =>
    lathe(
      middle,
      [
        [5.4, 0],
        [5.4, 3.6],
        [6.2, 4.4],
        [10.6, 4.4],
        [11.4, 3.6],
        [11.4, 0],
      ].map(([y, radius]) => [y! * end, radius!]),
      AMBER,
    );
  return [
    lathe(
      middle,
      [
        [-6, 1.4],
        [6, 1.4],
      ],
      STEEL,
    ),
    weight(1),
    weight(-1),
  ];
}

export const dumbbells = (skeleton: Skeleton): Surface[] =>
  fists(skeleton).flatMap((fist) => dumbbell(child(fist, [0, 0, 0], about(X, 90))));

export function uprightDumbbell(skeleton: Skeleton): Surface[] {
  const [left, right] = fists(skeleton);
  return dumbbell(
    child({ at: between(left.at, right.at, 0.5), rotation: skeleton.chest.rotation }, [0, -3, 0]),
  );
}

const band = (path: Vec[]): Surface[] => [tube(path, 1.1, AMBER)];

/** A band from the left fist to the right one, by way of points that are given for the left side. */
function bandVia(skeleton: Skeleton, left: Frame, right: Frame, points: Vec[]): Surface[] {
  const [leftFist, rightFist] = fists(skeleton);
  const middle = [
    ...points.map((point) => place(left, point)),
    ...points.toReversed().map((point) => place(right, mirrorVec(point))),
  ];
  return band([leftFist.at, ...smoothPath(middle), rightFist.at]);
}

export const bandBetweenHands = (skeleton: Skeleton): Surface[] => band(fists(skeleton).map(({ at }) => at));

export const bandUnderFeet = (skeleton: Skeleton): Surface[] =>
  bandVia(skeleton, skeleton.leftLeg.tip, skeleton.rightLeg.tip, [
    [6, -4, 8],
    [5.6, -7.8, 8],
    [0, -7.8, 8],
  ]);

export const bandBehindBack = (skeleton: Skeleton): Surface[] =>
  bandVia(skeleton, skeleton.chest, skeleton.chest, [
    [17.8, -15, 0],
    [16.5, -15, -8.5],
    [7, -15, -12],
  ]);

export function bandAroundThighs({ leftLeg, rightLeg }: Skeleton): Surface[] {
  const radius = 7.1;
  return [-31.5, -33, -34.5].flatMap((distance) => {
    const loop = [
      [leftLeg, rightLeg],
      [rightLeg, leftLeg],
    ].flatMap(([own, other]) => {
      const centre = place(own!.upper, [0, distance, 0]);
      const thigh = rotate(own!.upper.rotation, Y);
      const outward = squareTo(thigh, direction(place(other!.upper, [0, distance, 0]), centre));
      return spread(-90, 90, 8).map((angle) =>
        along(along(centre, outward, radius * cos(angle)), cross(thigh, outward), radius * sin(angle)),
      );
    });
    return band([...loop, loop[0]!]);
  });
}
