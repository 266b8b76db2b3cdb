import { about, child, cos, mirrorVec, ROOM, sin, spread, X, Z, type Vec } from '../animation/space';
import { box, lathe, mapPoints, smoothPath, tube, type Surface } from './surface';

export const SEAT_HEIGHT = 44;
/** The middle of a rail, or of the front edge of a counter's top. */
export const SUPPORT = { y: 96, z: 38 };
export const FOOTPLATE_HEIGHT = 6;
export const STEEL = 0xaeaeb9;
export const DARK_STEEL = 0x6b6b78;
const WOOD = 0xd9b382;
const PANEL = 0xe2e0ea;

export const onBothSides = (...surfaces: Surface[]): Surface[] => [
  ...surfaces,
  ...surfaces.map((surface) => mapPoints(surface, mirrorVec)),
];

const backrest = child(ROOM, [0, SEAT_HEIGHT, -19.5], about(X, -7));

export const chair: Surface[] = [
  box([-21, SEAT_HEIGHT - 4, -21], [21, SEAT_HEIGHT, 22], 1.8, WOOD),
  box([-20, 27, -1.2], [20, 42, 1.6], 1.3, WOOD, backrest),
  ...onBothSides(
    tube(
      [
        [18, 41, 18],
        [19, 1.7, 20],
      ],
      1.7,
      WOOD,
    ),
    tube(
      [
        [19, 1.7, -23],
        [18, SEAT_HEIGHT, -19.5],
        [18, 82, -24.6],
      ],
      1.7,
      WOOD,
    ),
    tube(
      [
        [18.5, 22, 19],
        [18.5, 22, -21],
      ],
      1.1,
      WOOD,
    ),
  ),
];

const hoop = ([x, y, z]: Vec, radius: number): Vec[] =>
  spread(0, 360, 36).map((angle) => [x, y + radius * cos(angle), z + radius * sin(angle)]);
const AXLE: Vec = [25, 29, -12];

export const wheelchair: Surface[] = [
  box([-20, SEAT_HEIGHT - 5, -20], [20, SEAT_HEIGHT, 22], 2.4, DARK_STEEL),
  box([-19, 3, -2], [19, 30, 2], 1.9, DARK_STEEL, backrest),
  box([-17, FOOTPLATE_HEIGHT - 1.5, 31], [17, FOOTPLATE_HEIGHT, 54], 0.7, DARK_STEEL),
  ...onBothSides(
    tube(hoop(AXLE, 27.4), 1.6, 0x52525b),
    tube(hoop([AXLE[0] + 3, AXLE[1], AXLE[2]], 23.5), 0.9, STEEL),
    ...hoop(AXLE, 27)
      .filter((_, index) => index % 3 === 1)
      .map((rim) => tube([AXLE, rim], 0.3, STEEL, 6)),
    lathe(
      child(ROOM, AXLE, about(Z, 90)),
      [
        [-2, 0],
        [-2, 3],
        [6, 3],
        [6, 0],
      ],
      STEEL,
    ),
    tube(
      smoothPath(
        [
          [19.5, 70, -24],
          [19.5, 39, -21],
          [19.5, 38, -12],
          [19.5, 38, 22],
          [19, 34, 30],
          [17, 6, 36],
        ],
        2,
      ),
      1.4,
      STEEL,
    ),
    tube(
      [
        [19.5, 38, -12],
        [19.5, 26, -12],
        [19.5, 15, 25],
        [18, 15, 33],
      ],
      1.2,
      STEEL,
    ),
    tube(
      [
        [20, 15, 25],
        [21, 5.5, 22],
      ],
      1,
      STEEL,
    ),
    tube(hoop([21, 5.5, 22], 4), 1.5, 0x52525b),
  ),
];

export function rail(halfLength = 48): Surface[] {
  const post = halfLength - 5;
  return [
    tube(
      [
        [-halfLength, SUPPORT.y, SUPPORT.z],
        [halfLength, SUPPORT.y, SUPPORT.z],
      ],
      1.9,
      WOOD,
      14,
    ),
    ...onBothSides(
      tube(
        [
          [post, 2, SUPPORT.z],
          [post, SUPPORT.y - 2, SUPPORT.z],
        ],
        1.5,
        STEEL,
      ),
      lathe(
        child(ROOM, [post, 0, SUPPORT.z]),
        [
          [0, 5.5],
          [1, 5.5],
          [1.4, 5],
          [1.5, 0],
        ],
        STEEL,
      ),
    ),
  ];
}

/** How far to the figure's left `sideRail` stands. */
export const SIDE_RAIL_X = 36;
export const sideRail: Surface[] = rail(52).map((surface) =>
  mapPoints(surface, ([x, y, z]) => [z - SUPPORT.z + SIDE_RAIL_X, y, x + 12]),
);

export const counter: Surface[] = [
  box([-36, SUPPORT.y - 4, SUPPORT.z - 4], [36, SUPPORT.y, SUPPORT.z + 44], 1.2, WOOD),
  box([-34, 9, SUPPORT.z + 3], [34, SUPPORT.y - 4, SUPPORT.z + 42], 0.8, PANEL),
  box([-33, 0, SUPPORT.z + 9], [33, 9, SUPPORT.z + 41], 0.5, STEEL),
  ...onBothSides(
    box([1, 12, SUPPORT.z + 1.8], [32, SUPPORT.y - 7, SUPPORT.z + 4], 0.7, 0xefeef5),
    tube(
      [
        [5, 68, SUPPORT.z + 1],
        [5, 80, SUPPORT.z + 1],
      ],
      0.7,
      DARK_STEEL,
    ),
  ),
];

export const WALL_Z = 60;
export const wall: Surface[] = [
  box([-60, 0, WALL_Z], [60, 182, WALL_Z + 12], 0.8, 0xe6e1f7),
  box([-60.3, 0, WALL_Z - 1.2], [60.3, 9, WALL_Z + 12.3], 0.5, WOOD),
];
