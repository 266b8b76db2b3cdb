import type { Situation } from '@veteran-fitness/core/contract';
import { exerciseFit } from '@veteran-fitness/core/ranking';
import type { Exercise } from '@veteran-fitness/core/schemas/catalogue';
import type { RankedExercisePage } from '@veteran-fitness/core/schemas/ranked';

const openings = new WeakMap<Exercise, Buffer>();

/** The exercise's JSON, left open for its fit. It is the same for every member, so it is written once. */
function openingOf(exercise: Exercise): Buffer {
  let opening = openings.get(exercise);
  if (!opening)
    openings.set(exercise, (opening = Buffer.from(`${JSON.stringify(exercise).slice(0, -1)},"fit":`)));
  return opening;
}

/** A `RankedExercisePage` as bytes. Checking and encoding every exercise afresh would be most of a request's cost. */
export function exercisePageJson(
  { items, ...summary }: Omit<RankedExercisePage, 'items'> & { items: Exercise[] },
  situation: Situation,
): Buffer {
  const parts: Buffer[] = [Buffer.from(`${JSON.stringify(summary).slice(0, -1)},"items":[`)];
  items.forEach((exercise, index) => {
    const fit = JSON.stringify(exerciseFit(exercise, situation));
    parts.push(openingOf(exercise), Buffer.from(`${fit}}${index < items.length - 1 ? ',' : ''}`));
  });
  parts.push(Buffer.from(']}'));
  return Buffer.concat(parts);
}
