import type { Skeleton } from '../animation/skeleton';
import type { Step } from '../animation/timeline';
import type { Surface } from '../drawing/surface';

type Heights = [bottom: number, top: number];

export const ABOVE_SEAT: Heights = [38, Infinity];
export const ABOVE_THIGHS: Heights = [66, Infinity];
export const LOWER_LEGS: Heights = [-Infinity, 68];

/** How one exercise is demonstrated. */
export interface Motion {
  /** One loop, at the exercise's real tempo. */
  steps: Step[];
  /** Degrees around the figure: 0 from the front, 90 from its right side. */
  view: number;
  /** Degrees above the horizon, where the usual few would hide the movement. */
  elevation?: number;
  furniture?: Surface[];
  /** Whatever moves with the figure, such as a band or weights. */
  equipment?: (skeleton: Skeleton) => Surface[];
  /** Arrows and floor marks. */
  cues?: Surface[];
  onMat?: boolean;
  /** Frames only what lies between these heights, for a small movement. */
  closeUp?: Heights;
  /** The second that the thumbnail shows; otherwise the end of the first step. */
  thumbnailAt?: number;
  thumbnailCloseUp?: Heights;
}

/** By exercise slug. */
export type Motions = Record<string, Motion>;
