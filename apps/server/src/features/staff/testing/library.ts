import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { bodyOf, type Client, type TestServer } from '../../../testing';

export const EXERCISE = {
  title: 'Seated March',
  category: 'chair',
  difficulty: 'gentle',
  duration_sec: 60,
  locations: ['chair'],
};

export async function addExercise(curator: Client, fields: object = {}) {
  return bodyOf(await curator.post('/staff/exercises', { ...EXERCISE, ...fields }));
}

/** A file in the media store, for tests that never play it. */
export function storedKey({ platform: { media } }: TestServer) {
  return media.withScratchDirectory(async (directory) => {
    await writeFile(join(directory, 'clip.mp4'), randomUUID());
    return media.add(join(directory, 'clip.mp4'));
  });
}
