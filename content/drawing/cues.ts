// Marks that show which way a small or circular movement goes.
import {
  along,
  child,
  cos,
  direction,
  fromAxes,
  ROOM,
  sin,
  spread,
  squareTo,
  type Vec,
} from '../animation/space';
import { lathe, tube, type Surface } from './surface';

const TEAL = 0x14b8a6;

function arrowhead(before: Vec, end: Vec, radius: number): Surface {
  const heading = direction(before, end);
  const frame = { at: end, rotation: fromAxes(squareTo(heading, [0.53, 0.31, 0.79]), heading) };
  return lathe(
    frame,
    [
      [0, 0],
      [0, radius * 2.7],
      [radius * 0.4, radius * 2.7],
      [radius * 5.5, 0],
    ],
    TEAL,
    12,
  );
}

export function arrow(path: Vec[], radius = 1.1): Surface[] {
  return [tube(path, radius, TEAL), arrowhead(path.at(-2)!, path.at(-1)!, radius)];
}

export function twoWayArrow(path: Vec[], radius = 1.1): Surface[] {
  return [...arrow(path, radius), arrowhead(path[1]!, path[0]!, radius)];
}

/** Part of a circle that starts, at 0 degrees, in the direction `first` and passes `second` at 90. */
export function arc(
  centre: Vec,
  radius: number,
  [first, second]: [Vec, Vec],
  from: number,
  to: number,
): Vec[] {
  return spread(from, to, 24).map((angle) =>
    along(along(centre, first, radius * cos(angle)), second, radius * sin(angle)),
  );
}

export function floorSpot(x: number, z: number): Surface {
  return lathe(
    child(ROOM, [x, 0, z]),
    [
      [0, 0],
      [0, 5],
      [0.3, 5],
      [0.3, 0],
    ],
    TEAL,
  );
}
