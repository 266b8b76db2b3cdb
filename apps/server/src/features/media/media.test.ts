import { createHash, randomBytes } from 'node:crypto';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { exercises } from '../../platform/database/schema';
import { useServer } from '../../testing/use-server';
import { STARTER_LIBRARY } from '../starter-library/load';

const server = useServer({ starterLibrary: true });

async function upload(use: (key: string) => Partial<typeof exercises.$inferInsert>) {
  const { media } = server.platform;
  const bytes = randomBytes(2000);
  const key = await media.withScratchDirectory(async (directory) => {
    await writeFile(join(directory, 'clip.mp4'), bytes);
    return media.add(join(directory, 'clip.mp4'));
  });
  await server.db
    .insert(exercises)
    .values({ ...STARTER_LIBRARY.exercises[0], vetted: true, published: true, ...use(key) });
  return { key, bytes };
}

test("a visible exercise's clip is public, cached for good, and served in ranges", async () => {
  const { key, bytes } = await upload((video_key) => ({ video_key }));
  expect(key).toBe(`${createHash('sha256').update(bytes).digest('hex').slice(0, 32)}.mp4`);

  const whole = await server.get(`/media/${key}`);
  expect(whole.body).toEqual(bytes);
  expect(whole.headers.get('content-type')).toBe('video/mp4');
  expect(whole.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');

  const part = await server.get(`/media/${key}`, { range: 'bytes=10-19' });
  expect([part.status, part.headers.get('content-range')]).toEqual([206, 'bytes 10-19/2000']);
  expect(part.body).toEqual(bytes.subarray(10, 20));
  expect((await server.get(`/media/${key}`, { range: 'bytes=5000-' })).status).toBe(416);
});

test('every starter clip and thumbnail is served', async () => {
  const keys = Object.values(STARTER_LIBRARY.clips).flatMap((clip) => [clip!.video_key, clip!.thumbnail_key]);
  expect(keys).not.toEqual([]);
  for (const key of keys) expect((await server.request('HEAD', `/media/${key}`)).status, key).toBe(200);
});

test.each([
  ['unvetted', (video_key: string) => ({ video_key, vetted: false })],
  ['unpublished', (video_key: string) => ({ video_key, published: false })],
  ['unconfirmed', (pending_video_key: string) => ({ pending_video_key })],
])('an %s clip opens only at its own signed address, and not for long', async (_state, use) => {
  const [{ key }, other] = [await upload(use), await upload(use)];
  const signed = server.platform.media.signedPath(key);
  const opened = await server.get(signed);
  expect([opened.status, opened.headers.get('cache-control')]).toEqual([200, 'no-store']);

  for (const path of [
    `/media/${key}`,
    signed.replace(key, other.key),
    signed.replace('expires=', 'expires=9'),
    `${signed}é`,
  ]) {
    expect((await server.get(path)).status, path).toBe(404);
  }
  server.advanceClock(15 * 60_000);
  expect((await server.get(signed)).status).toBe(404);
});

test.each(['manifest.json', '..%2Fpid', '%00.mp4', `${'0'.repeat(32)}.mp4`])(
  '%s is not found',
  async (key) => {
    expect((await server.get(`/media/${key}`)).status).toBe(404);
  },
);

test("a killed process's scratch directory is removed after a day", async () => {
  const { media, settings } = server.platform;
  const scratch = async () => (await readdir(settings.MEDIA_DIR)).filter((name) => name.startsWith('.'));
  await mkdir(join(settings.MEDIA_DIR, '.scratch-left'), { recursive: true });
  await media.removeAbandoned();
  expect(await scratch()).toEqual(['.scratch-left']);
  server.advanceClock(25 * 3_600_000);
  await media.removeAbandoned();
  expect(await scratch()).toEqual([]);
});
