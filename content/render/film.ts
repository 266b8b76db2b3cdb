import { solveSkeleton, type Skeleton } from '../animation/skeleton';
import { child, ROOM, spread, type Vec } from '../animation/space';
import { loopSeconds, momentAt } from '../animation/timeline';
import { bodySurfaces } from '../drawing/body';
import { cameraFitting, type Size } from '../drawing/camera';
import { headSurfaces } from '../drawing/head';
import { withHoldTimer } from '../drawing/hold-timer';
import { occludersOf } from '../drawing/lighting';
import type { Person } from '../drawing/people';
import { Stage } from '../drawing/stage';
import { box, ring, type Surface } from '../drawing/surface';
import type { Motion } from '../motions/motion';

export const FRAMES_PER_SECOND = 24;
const LONG_HOLD_SEC = 5;
const RUG = 0xe9e4fa;
const MAT = box([-36, -6, -95], [36, 0, 95], 3, 0xcfc3fa);

export const skeletonAt = (motion: Motion, seconds: number): Skeleton =>
  solveSkeleton(momentAt(motion.steps, seconds).blend);

export function frameTimes(motion: Motion, perSecond = FRAMES_PER_SECOND): number[] {
  const seconds = loopSeconds(motion.steps);
  return spread(0, seconds, Math.round(seconds * perSecond)).slice(0, -1);
}

export const thumbnailTime = (motion: Motion): number => motion.thumbnailAt ?? motion.steps[0]!.seconds;

/** An oval under everything that touches the floor. */
function rugUnder(points: Vec[]): Surface {
  const low = points.filter(([, y]) => y < 6);
  const extent = (axis: 0 | 2): [middle: number, radius: number] => {
    const values = low.map((point) => point[axis]).sort((a, b) => a - b);
    return [(values[0]! + values.at(-1)!) / 2, Math.max(48, (values.at(-1)! - values[0]!) * 0.62 + 12)];
  };
  const [[x, width], [z, depth]] = [extent(0), extent(2)];
  const centre = child(ROOM, [x, 0, z]);
  return { colour: RUG, rings: [ring(centre, 0, 0, 96), ring(centre, width, depth, 96)] };
}

/** Sets up a camera that fits the motion at `framedTimes`, and returns a function that draws any moment as RGB bytes. */
export function film(
  motion: Motion,
  person: Person,
  size: Size,
  framedTimes = frameTimes(motion, 2),
): (seconds: number) => Uint8Array {
  const head = headSurfaces(person);
  const surfacesOf = (skeleton: Skeleton): Surface[] => [
    ...bodySurfaces(skeleton, person, head),
    ...(motion.equipment?.(skeleton) ?? []),
    ...(motion.furniture ?? []),
    ...(motion.cues ?? []),
  ];
  const points = framedTimes.flatMap((seconds) =>
    surfacesOf(skeletonAt(motion, seconds)).flatMap(({ rings }) => rings.flat()),
  );
  const [bottom, top] = motion.closeUp ?? [-Infinity, Infinity];
  const framed = [...points, ...(motion.onMat ? MAT.rings.flat() : [])].filter(
    ([, y]) => y >= bottom && y <= top,
  );
  const stage = new Stage(
    cameraFitting(framed, motion.view, motion.elevation ?? 9, size),
    motion.onMat ? MAT : rugUnder(points),
  );

  // Holds and return strokes repeat earlier frames.
  const drawn = new Map<string, Uint8Array>();
  return (seconds) => {
    const { blend, step, progress } = momentAt(motion.steps, seconds);
    const skeleton = solveSkeleton(blend);
    const key = JSON.stringify(skeleton, (_, value: unknown) =>
      typeof value === 'number' ? Math.round(value * 1000) : value,
    );
    const picture = drawn.get(key) ?? stage.draw(surfacesOf(skeleton), occludersOf(skeleton));
    drawn.set(key, picture);
    const isLongHold = !step.end && step.seconds >= LONG_HOLD_SEC;
    return isLongHold ? withHoldTimer(picture, size, progress) : picture;
  };
}
