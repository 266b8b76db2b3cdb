import {
  along,
  between,
  child,
  cos,
  cross,
  direction,
  place,
  ROOM,
  sin,
  spread,
  squareTo,
  type Frame,
  type Vec,
} from '../animation/space';

/** As 0xRRGGBB. */
export type Colour = number;
export type Ring = Vec[];

/** A skin stretched over closed rings, which all have the same number of points. */
export interface Surface {
  rings: Ring[];
  colour: Colour;
}

export const around = (sides: number): number[] => spread(0, 360, sides).slice(0, -1);

/** An ellipse in the frame's x-z plane. */
export function ring(frame: Frame, width: number, depth = width, sides = 20): Ring {
  return around(sides).map((angle) => place(frame, [width * sin(angle), 0, depth * cos(angle)]));
}

/** Rounds off a row of points by cutting its corners. Its ends stay put. */
export function smoothPath(points: Vec[], passes = 1): Vec[] {
  if (passes === 0) return points;
  const cut = points
    .slice(1)
    .flatMap((point, index) => [0.25, 0.75].map((t) => between(points[index]!, point, t)));
  return smoothPath([points[0]!, ...cut, points.at(-1)!], passes - 1);
}

export function smoothRings(rings: Ring[], passes = 1): Ring[] {
  const columns = rings[0]!.map((_, side) =>
    smoothPath(
      rings.map((each) => each[side]!),
      passes,
    ),
  );
  return columns[0]!.map((_, row) => columns.map((column) => column[row]!));
}

/** A shape turned about the frame's y axis. */
export function lathe(
  frame: Frame,
  profile: [y: number, radius: number][],
  colour: Colour,
  sides = 20,
): Surface {
  return {
    colour,
    rings: profile.map(([y, radius]) => ring(child(frame, [0, y, 0]), radius, radius, sides)),
  };
}

export function ellipsoid(frame: Frame, [width, height, depth]: Vec, colour: Colour, sides = 12): Surface {
  const rings = spread(0, 180, sides / 2 + 2).map((angle) =>
    ring(child(frame, [0, height * cos(angle), 0]), width * sin(angle), depth * sin(angle), sides),
  );
  return { colour, rings };
}

/** A round bar or cord through the points, with domed ends. */
export function tube(points: Vec[], radius: number, colour: Colour, sides = 10): Surface {
  let across: Vec = [0.53, 0.31, 0.79];
  const rings = points.flatMap((point, index) => {
    const heading = direction(points[index - 1] ?? point, points[index + 1] ?? point);
    across = squareTo(heading, across);
    const other = cross(heading, across);
    const latitudes = index === 0 ? [-90, -45, 0] : index === points.length - 1 ? [0, 45, 90] : [0];
    return latitudes.map((latitude) => {
      const centre = along(point, heading, radius * sin(latitude));
      const size = radius * cos(latitude);
      return around(sides).map((angle) =>
        along(along(centre, across, size * cos(angle)), other, size * sin(angle)),
      );
    });
  });
  return { colour, rings };
}

/** A box between two opposite corners, with rounded edges. */
export function box(low: Vec, high: Vec, radius: number, colour: Colour, frame = ROOM): Surface {
  const edge = (axis: 0 | 1 | 2, upper: boolean): number =>
    upper ? high[axis] - radius : low[axis] + radius;
  const outline = (y: number, reach: number): Ring =>
    [0, 90, 180, 270].flatMap((corner) =>
      spread(corner, corner + 90, 3).map((angle) =>
        place(frame, [
          edge(0, corner < 180) + reach * sin(angle),
          y,
          edge(2, corner % 270 === 0) + reach * cos(angle),
        ]),
      ),
    );
  const half = (latitudes: number[], upper: boolean): Ring[] =>
    latitudes.map((latitude) => outline(edge(1, upper) + radius * sin(latitude), radius * cos(latitude)));
  const lid = (y: number): Ring =>
    outline(y, 0).map(() => place(frame, [(low[0] + high[0]) / 2, y, (low[2] + high[2]) / 2]));
  return {
    colour,
    rings: [lid(low[1]), ...half(spread(-90, 0, 3), false), ...half(spread(0, 90, 3), true), lid(high[1])],
  };
}

export function mapPoints(surface: Surface, transform: (point: Vec) => Vec): Surface {
  return { ...surface, rings: surface.rings.map((each) => each.map(transform)) };
}
