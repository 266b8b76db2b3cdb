import { BALL } from '../animation/legs';
import type { Skeleton } from '../animation/skeleton';
import { about, add, between, child, distance, ROOM, spread, Z, type Vec } from '../animation/space';
import { AMBER, fists } from './equipment';
import { DARK_STEEL, onBothSides, SEAT_HEIGHT, STEEL } from './furniture';
import { box, lathe, tube, type Colour, type Surface } from './surface';

const disc = (at: Vec, radius: number, halfWidth: number, colour: Colour): Surface =>
  lathe(
    child(ROOM, at, about(Z, 90)),
    [
      [-halfWidth, 0],
      [-halfWidth, radius - 0.5],
      [0.5 - halfWidth, radius],
      [halfWidth - 0.5, radius],
      [halfWidth, radius - 0.5],
      [halfWidth, 0],
    ],
    colour,
    32,
  );

export function pullUpBar(height: number): Surface[] {
  return [
    tube(
      [
        [-56, height, 0],
        [56, height, 0],
      ],
      1.7,
      AMBER,
    ),
    ...onBothSides(
      tube(
        [
          [56, 3, 0],
          [56, height + 3, 0],
        ],
        2.6,
        STEEL,
      ),
      tube(
        [
          [56, 2.6, -28],
          [56, 2.6, 28],
        ],
        2.6,
        STEEL,
      ),
    ),
  ];
}

const TOWER_Z = 84;
const TOWER_HEIGHT = 190;
const plates = (bottom: number, count: number): Surface[] =>
  spread(0, count - 1, count - 1).map((index) =>
    box([-13, bottom + index * 4, TOWER_Z - 7], [13, bottom + index * 4 + 3.5, TOWER_Z + 7], 1, DARK_STEEL),
  );

export function tower(pulley: Vec, height = TOWER_HEIGHT): Surface[] {
  const bracket: Vec = pulley[1] > 100 ? [0, height, TOWER_Z] : [0, 2.4, pulley[2]];
  return [
    ...onBothSides(
      tube(
        [
          [17, 2.4, TOWER_Z],
          [17, height, TOWER_Z],
        ],
        2.4,
        STEEL,
      ),
      tube(
        [
          [17, 2.4, TOWER_Z - 22],
          [17, 2.4, TOWER_Z + 16],
        ],
        2.4,
        STEEL,
      ),
    ),
    ...[2.4, height].map((y) =>
      tube(
        [
          [-17, y, TOWER_Z],
          [17, y, TOWER_Z],
        ],
        2.3,
        STEEL,
      ),
    ),
    tube([bracket, add(pulley, [0, Math.sign(bracket[1] - pulley[1]) * 7, 0])], 2.4, STEEL),
    tube(
      [
        [0, 10, TOWER_Z],
        [0, height, TOWER_Z],
      ],
      0.45,
      DARK_STEEL,
      6,
    ),
    disc(pulley, 5, 1.4, DARK_STEEL),
    ...plates(5, 5),
  ];
}

/** A bar in both hands, its cable, and the plates that rise once the cable is longer than `slack`. */
export function cable(pulley: Vec, halfBar: number, slack: number): (skeleton: Skeleton) => Surface[] {
  return (skeleton) => {
    const [left, right] = fists(skeleton);
    const middle = between(left.at, right.at, 0.5);
    return [
      tube([add(middle, [-halfBar, 0, 0]), add(middle, [halfBar, 0, 0])], 1.5, AMBER),
      tube([middle, pulley], 0.45, DARK_STEEL, 6),
      ...plates(25 + Math.max(0, distance(middle, pulley) - slack), 3),
    ];
  };
}

export const bench: Surface[] = [
  box([-16, SEAT_HEIGHT - 6, -22], [16, SEAT_HEIGHT, 18], 2.8, DARK_STEEL),
  tube(
    [
      [0, 2.4, -2],
      [0, SEAT_HEIGHT - 5, -2],
    ],
    2.4,
    STEEL,
  ),
  tube(
    [
      [0, 2.4, -20],
      [0, 2.4, TOWER_Z],
    ],
    2.4,
    STEEL,
  ),
  tube(
    [
      [-22, 2.4, -20],
      [22, 2.4, -20],
    ],
    2.4,
    STEEL,
  ),
];

export const thighPad: Surface[] = [
  tube(
    [
      [0, 2.4, 40],
      [0, 62, 27],
    ],
    2,
    STEEL,
  ),
  tube(
    [
      [-17, 62, 27],
      [17, 62, 27],
    ],
    5,
    DARK_STEEL,
    16,
  ),
];

export const BIKE = {
  saddle: [0, 90, -12],
  crank: [0, 28, 14],
  crankLength: 15,
  handlebar: [0, 112, 44],
} satisfies Record<string, Vec | number>;

export const bike: Surface[] = [
  box([-9, BIKE.saddle[1] - 5, -24], [9, BIKE.saddle[1], -6], 2.4, DARK_STEEL),
  tube([add(BIKE.saddle, [0, -2.6, 0]), add(BIKE.saddle, [0, -2.6, 14])], 2.6, DARK_STEEL),
  tube([add(BIKE.saddle, [0, -5, -2]), BIKE.crank], 2.4, STEEL),
  tube([[0, 3, -32], BIKE.crank, [0, 62, 56]], 2.6, STEEL),
  tube([[0, 3, 68], BIKE.handlebar.with(2, 50) as Vec, BIKE.handlebar], 2.4, STEEL),
  ...[-32, 68].map((z) =>
    tube(
      [
        [-24, 2.8, z],
        [24, 2.8, z],
      ],
      2.8,
      STEEL,
    ),
  ),
  tube([add(BIKE.handlebar, [-27, 0, 0]), add(BIKE.handlebar, [27, 0, 0])], 1.7, DARK_STEEL),
  disc([0, 29, 60], 21, 2.8, AMBER),
  disc(BIKE.crank, 9, 3, DARK_STEEL),
];

export function pedals({ leftLeg, rightLeg }: Skeleton): Surface[] {
  return [leftLeg, rightLeg].flatMap(({ tip }) => {
    const pedal = child(tip, BALL);
    const x = Math.sign(pedal.at[0]) * 5;
    return [
      box([-5.5, -2, -4.5], [5.5, 0, 4.5], 0.8, DARK_STEEL, pedal),
      tube([add(BIKE.crank, [x, 0, 0]), [x, pedal.at[1] - 1, pedal.at[2]]], 1.2, STEEL),
    ];
  });
}
