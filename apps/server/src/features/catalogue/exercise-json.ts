import type { Situation } from '@veteran-fitness/core/contract';
import { exerciseFits, type Fit } from '@veteran-fitness/core/ranking';
import type { Exercise } from '@veteran-fitness/core/schemas/catalogue';
import type { RankedExercisePage } from '@veteran-fitness/core/schemas/ranked';

const COMMA = Buffer.from(',');
const encoded = new WeakMap<Exercise | Fit, Buffer>();

function encodeOnce<Part extends Exercise | Fit>(part: Part, write: (part: Part) => string): Buffer {
  if (!encoded.has(part)) encoded.set(part, Buffer.from(write(part)));
  return encoded.get(part)!;
}

const leftOpen = (value: object): string => JSON.stringify(value).slice(0, -1);
const closingWithFit = (fit: Fit): string => `,"fit":${JSON.stringify(fit)}}`;

/**
 * A `RankedExercisePage` as bytes. Encoding would be most of a request's cost, but an exercise is the same for
 * every member, and a page holds only a few different fits.
 */
export function exercisePageJson(
  { items, ...summary }: Omit<RankedExercisePage, 'items'> & { items: Exercise[] },
  situation: Situation,
): Buffer {
  const parts: Buffer[] = [Buffer.from(`${leftOpen(summary)},"items":[`)];
  exerciseFits(items, situation).forEach((fit, index) => {
    if (index > 0) parts.push(COMMA);
    parts.push(encodeOnce(items[index]!, leftOpen), encodeOnce(fit, closingWithFit));
  });
  parts.push(Buffer.from(']}'));
  return Buffer.concat(parts);
}
