import { mediaUrl } from '@/lib/api/client';
import { MEDIA_CACHE } from './browser-cache-name';

export function clipSource(key: string): string {
  return mediaUrl(key);
}

/** A video element asks for ranges, which cannot be cached. The service worker cuts them from this whole copy. */
export async function cacheClip(key: string): Promise<void> {
  const cache = await caches.open(MEDIA_CACHE);
  if (!(await cache.match(mediaUrl(key), { ignoreVary: true }))) await cache.add(mediaUrl(key));
}
