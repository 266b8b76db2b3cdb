import { Directory, File, Paths } from 'expo-file-system';
import { mediaUrl } from '@/lib/api/client';

// The system empties this folder only when the phone is short of space.
const folder = (): Directory => new Directory(Paths.cache, 'clips');

/** What the video player should open. */
export function clipSource(key: string): string {
  const file = new File(folder(), key);
  return file.exists ? file.uri : mediaUrl(key);
}

export async function cacheClip(key: string): Promise<void> {
  if (new File(folder(), key).exists) return;
  folder().create({ idempotent: true });
  // On Android a broken download leaves half a file, so a clip gets its name only once it is whole.
  const partial = new File(folder(), `${key}.part`);
  await File.downloadFileAsync(mediaUrl(key), partial, { idempotent: true });
  partial.rename(key);
}
