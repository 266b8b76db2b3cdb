import type { Exercise } from '@veteran-fitness/core/schemas/catalogue';
import { cacheClip } from './clip-cache';

const underWay = new Set<string>();

/** Keeps the clips for use offline, one at a time in the order given. One that fails is tried when next asked for. */
export async function prefetchClips(exercises: readonly Pick<Exercise, 'video_key'>[]): Promise<void> {
  for (const { video_key: key } of exercises) {
    if (!key || underWay.has(key)) continue;
    underWay.add(key);
    await cacheClip(key).catch(() => undefined);
    underWay.delete(key);
  }
}
