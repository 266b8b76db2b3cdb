import { about, add, child, cos, ease, mix, ROOM, sin, spread, X, Y, type Vec } from '../animation/space';
import type { Person } from './people';
import { around, ellipsoid, smoothPath, tube, type Colour, type Surface } from './surface';

const CROWN = 11.8;
const CHIN = -11.8;
const EYES = 0x2b2430;

/** Height, half-width and half-depth of the skull's slices, from crown to chin. */
const SLICES = smoothPath(
  [
    [CROWN, 0, 0],
    [11.7, 3.4, 4],
    [9.2, 6.9, 8.1],
    [4.5, 8.4, 9.9],
    [-1, 8.4, 9.8],
    [-6, 7.6, 8],
    [-9.8, 5.6, 5.6],
    [-11.7, 2.6, 2.8],
    [CHIN, 0, 0],
  ],
  3,
);

/** A point on the skull, or `lift` off it. An azimuth of 0 is the middle of the face. */
function onSkull(azimuth: number, y: number, lift = 0): Vec {
  const below = Math.max(
    1,
    SLICES.findIndex(([height]) => height <= y + 1e-9),
  );
  const [upper, lower] = [SLICES[below - 1]!, SLICES[below]!];
  const t = (upper[0] - y) / (upper[0] - lower[0]);
  const jaw = 4.2 * ease(-y / 14);
  const swell = 1 + lift / 10;
  return [
    mix(upper[1], lower[1], t) * sin(azimuth) * swell,
    y * swell,
    (jaw + mix(upper[2], lower[2], t) * cos(azimuth)) * swell,
  ];
}

/** A height that varies around the head, the same on both sides. */
type Line = [azimuth: number, y: number][];

function heightOn(line: Line, azimuth: number): number {
  const fromFace = Math.min(azimuth, 360 - azimuth);
  const next = Math.max(
    1,
    line.findIndex(([angle]) => angle >= fromFace),
  );
  const [start, end] = [line[next - 1]!, line[next]!];
  return mix(start[1], end[1], ease((fromFace - start[0]) / (end[0] - start[0])));
}

const level = (y: number): Line => [
  [0, y],
  [180, y],
];

/** A layer over the skull between two lines. Where they meet it sinks out of sight. */
function layer(top: Line, bottom: Line, thickness: number, colour: Colour): Surface {
  const rings = spread(0, 1, 18).map((t) =>
    around(40).map((azimuth) => {
      const [from, to] = [heightOn(top, azimuth), heightOn(bottom, azimuth)];
      const isEdge = (t === 0 && from < CROWN) || (t === 1 && to > CHIN);
      return onSkull(azimuth, mix(from, to, ease(t)), isEdge || from - to < 0.2 ? -0.3 : thickness);
    }),
  );
  return { colour, rings };
}

function hair({ hairstyle, hair: colour }: Person): Surface[] {
  const cap = (hairline: Line, thickness: number): Surface =>
    layer(level(CROWN), hairline, thickness, colour);
  const tiedBack: Line = [
    [0, 7.4],
    [25, 6.2],
    [72, 0],
    [98, 0.6],
    [125, -5.5],
    [180, -6.5],
  ];
  switch (hairstyle) {
    case 'short':
      return [
        cap(
          [
            [0, 7.2],
            [45, 7.4],
            [72, 1],
            [81, 0.5],
            [95, 2],
            [125, -4.5],
            [180, -6.5],
          ],
          0.8,
        ),
      ];
    case 'balding':
      return [
        layer(
          [
            [0, 3],
            [62, 3],
            [85, 6.5],
            [180, 6],
          ],
          [
            [0, 3],
            [62, 3],
            [80, 0.5],
            [95, 2],
            [125, -4.5],
            [180, -6.5],
          ],
          0.7,
          colour,
        ),
      ];
    case 'bob':
      return [
        cap(
          [
            [0, 7],
            [25, 6.4],
            [54, 3],
            [76, -5.5],
            [120, -6],
            [180, -6.5],
          ],
          2,
        ),
      ];
    case 'bun':
      return [cap(tiedBack, 1.4), ellipsoid(child(ROOM, [0, 12, -8.5]), [4.8, 4.6, 4.6], colour, 16)];
    case 'curls':
      return [cap(tiedBack, 2.6)];
  }
}

function glasses(side: number): Surface[] {
  const frame = 0x4a4458;
  const lens = spread(0, 360, 14).map((angle): Vec => [
    side * (3.7 + 2.7 * cos(angle)),
    0.9 + 2.1 * sin(angle),
    10.3 - 0.7 * cos(angle),
  ]);
  const temple: Vec[] = [
    [side * 6.4, 1.5, 9.6],
    [side * 8.2, 1.6, 6],
    [side * 8.7, 1.4, 0],
  ];
  return [
    lens,
    temple,
    [
      [0, 1.6, 11],
      [side, 1.4, 11],
    ] as Vec[],
  ].map((path) => tube(path, 0.24, frame, 6));
}

/** The head in its own frame. */
export function headSurfaces(person: Person): Surface[] {
  const { skin } = person;
  const face = [1, -1].flatMap((side) => [
    ellipsoid(child(ROOM, onSkull(side * 24, 0.8, -0.1), about(Y, side * 24)), [0.85, 1.05, 0.5], EYES),
    ellipsoid(child(ROOM, onSkull(side * 24 + 1.5, 1.15, 0.3)), [0.26, 0.26, 0.2], 0xffffff, 6),
    tube([onSkull(side * 14, 3.6), onSkull(side * 25, 4), onSkull(side * 36, 3.4)], 0.36, person.hair, 6),
    ellipsoid(child(ROOM, onSkull(side * 93, -1), about(Y, side * -20)), [1.1, 2.5, 1.6], skin),
    ...(person.glasses ? glasses(side) : []),
  ]);
  const smile = spread(-1, 1, 6).map((t) => onSkull(t * 21, -6 + t * t, person.beard ? 0.55 : 0));
  const beard = layer(
    [
      [0, -3.9],
      [25, -4.2],
      [50, -4.8],
      [80, -0.5],
      [92, -8],
      [110, CHIN],
      [180, CHIN],
    ],
    level(CHIN),
    0.5,
    person.hair,
  );
  return [
    layer(level(CROWN), level(CHIN), 0, skin),
    ellipsoid(child(ROOM, add(onSkull(0, -1.5), [0, 0, 0.1]), about(X, -22)), [1.35, 2.3, 1.5], skin),
    tube(smile, 0.33, 0x5e262c, 6),
    ...face,
    ...hair(person),
    ...(person.beard ? [beard] : []),
  ];
}
