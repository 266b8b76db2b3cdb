import { createHash } from 'node:crypto';
import { fileURLToPath } from 'node:url';

export const CLIPS_DIRECTORY = fileURLToPath(new URL('../clips', import.meta.url));
export const MANIFEST = 'manifest.json';
export const MAX_CLIP_BYTES = 150_000;

export function keyOf(bytes: Uint8Array, extension: string): string {
  return createHash('sha256').update(bytes).digest('hex').slice(0, 32) + extension;
}
