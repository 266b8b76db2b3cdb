import { randomUUID } from 'node:crypto';
import type { Exercise } from '@veteran-fitness/core/schemas/catalogue';
import { sampleExercise, storeCatalogue } from '../../apps/server/src/features/catalogue/testing/store';
import type { TestServer } from '.';

type Step = Partial<Exercise> & { title: string; rest_sec?: number };

/** A curated routine of new exercises. They have no clips, and unless told otherwise are gentle two-minute home strength. */
export async function addRoutine({ db }: TestServer, title: string, ...steps: Step[]) {
  const exercises = steps.map((fields) =>
    sampleExercise({
      category: 'strength',
      duration_sec: 120,
      instructions: `Begin ${fields.title} slowly.\nKeep breathing.`,
      ...fields,
    }),
  );
  const items = exercises.map(({ id }, position) => ({
    exercise_id: id,
    rest_sec: steps[position]!.rest_sec ?? 0,
  }));
  const routine = { id: randomUUID(), title, items };
  await storeCatalogue(db, { exercises, routines: [routine] });
  return routine;
}
