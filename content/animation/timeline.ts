import { mirror, type Pose } from './pose';
import type { Blend } from './skeleton';
import { ease } from './space';

export interface Step {
  seconds: number;
  /** `progress` runs from 0 to 1; `start` is where the step before ended. */
  blend: (progress: number, start: Pose) => Blend;
  /** Missing for a hold. */
  end?: Pose;
}

/** Moves through the poses in one smooth go. */
export function move(seconds: number, ...poses: Pose[]): Step {
  return {
    seconds,
    end: poses.at(-1),
    blend(progress, start) {
      const position = ease(progress) * poses.length;
      const index = Math.min(Math.floor(position), poses.length - 1);
      return { from: poses[index - 1] ?? start, to: poses[index]!, t: position - index };
    },
  };
}

export function hold(seconds: number): Step {
  return { seconds, blend: (_, start) => ({ from: start, to: start, t: 0 }) };
}

/** A continuous path, such as a circle. */
export function trace(seconds: number, poseAt: (progress: number) => Pose): Step {
  return {
    seconds,
    end: poseAt(1),
    blend: (progress) => ({ from: poseAt(progress), to: poseAt(progress), t: 0 }),
  };
}

/** The steps, then their mirror image. */
export function bothSides(steps: Step[], flip = mirror): Step[] {
  const mirrored = steps.map(({ seconds, end, blend }): Step => ({
    seconds,
    end: end && flip(end),
    blend(progress, start) {
      const { from, to, t } = blend(progress, flip(start));
      return { from: flip(from), to: flip(to), t };
    },
  }));
  return [...steps, ...mirrored];
}

export function loopSeconds(steps: Step[]): number {
  return Number(steps.reduce((sum, step) => sum + step.seconds, 0).toFixed(3));
}

export interface Moment {
  blend: Blend;
  step: Step;
  progress: number;
}

/** The loop starts from the pose in which it ends, so it has no seam. */
export function momentAt(steps: Step[], seconds: number): Moment {
  let start = steps.findLast((step) => step.end)!.end!;
  let left = seconds % loopSeconds(steps);
  for (const step of steps) {
    if (left <= step.seconds + 1e-6) {
      const progress = Math.min(1, left / step.seconds);
      return { blend: step.blend(progress, start), step, progress };
    }
    left -= step.seconds;
    start = step.end ?? start;
  }
  throw new RangeError(`No step at ${seconds} s.`);
}
