import { once } from 'node:events';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { LIMITS } from '@veteran-fitness/core/contract';
import { afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { bodyOf, onPostgres, type Member } from '../../../testing';
import { useServer } from '../../../testing/use-server';
import { addExercise } from '../testing/library';
import { ffmpeg, GPS, HAS_FFMPEG, phoneRecording, plainVideo, probe, videoForm } from '../testing/recordings';

describe.skipIf(!HAS_FFMPEG)('video upload', () => {
  const server = useServer();
  let curator: Member;
  let exercisePath: string;
  let path: string;
  let filesBefore: string[];

  const storedFiles = () => readdir(server.platform.settings.MEDIA_DIR);
  const upload = (file: Buffer | string, name?: string) => curator.post(path, videoForm(file, name));
  const confirm = (video_key: string) => curator.post(`${path}/confirm`, { video_key });
  const download = async (url: string): Promise<Buffer> => bodyOf(await server.get(url));
  const uploaded = async (file: Buffer) => bodyOf(await upload(file)).pending;

  beforeEach(async () => {
    curator = await server.curator();
    exercisePath = `/staff/exercises/${(await addExercise(curator)).id}`;
    path = `${exercisePath}/video`;
    await mkdir(server.platform.settings.MEDIA_DIR, { recursive: true });
    filesBefore = await storedFiles();
  });

  test('a replacement goes live only when confirmed, and the old files then go', async () => {
    const old = await uploaded(await plainVideo('red'));
    expect((await curator.patch(exercisePath, { published: true })).body.code).toBe('clip_required');
    expect((await confirm(old.video_key)).body).toMatchObject({
      video_key: old.video_key,
      video_kind: 'filmed',
    });
    bodyOf(await curator.patch(exercisePath, { vetted: true, published: true }));

    const superseded = await uploaded(await plainVideo('yellow'));
    const next = await uploaded(await plainVideo('blue'));
    const statuses = () =>
      Promise.all([old, next].map(async (clip) => (await server.get(`/media/${clip.video_key}`)).status));
    expect(await statuses()).toEqual([200, 404]);
    expect((await confirm(superseded.video_key)).status).toBe(409);

    const { video_key, thumbnail_key } = bodyOf(await confirm(next.video_key));
    expect(await statuses()).toEqual([404, 200]);
    expect(new Set(await storedFiles())).toEqual(new Set([...filesBefore, video_key, thumbnail_key]));
  });

  test('discarding an upload removes its files, unless the live clip is the same one', async () => {
    const video = await plainVideo('purple');
    await uploaded(video);
    bodyOf(await curator.delete(`${path}/pending`));
    expect(await storedFiles()).toEqual(filesBefore);

    await confirm((await uploaded(video)).video_key);
    await uploaded(video);
    bodyOf(await curator.delete(`${path}/pending`));
    const { live, pending } = bodyOf(await curator.get(path));
    expect(pending).toBeNull();
    expect((await server.get(live.video_url)).status).toBe(200);
  });

  // What follows doesn't depend on the kind of database.
  if (onPostgres) return;

  let recording: Buffer;
  let streamable: Buffer;
  beforeAll(async () => {
    recording = await phoneRecording();
    streamable = await phoneRecording('+faststart');
  });

  test("a phone's recording becomes upright, silent 8-bit H.264 with no position", async () => {
    const original = await probe(recording);
    expect(original.streams[0]).toMatchObject({
      codec_name: 'hevc',
      pix_fmt: 'yuv420p10le',
      side_data_list: [{ rotation: -90 }],
    });
    expect(recording.includes(GPS)).toBe(true);

    const { video_url, thumbnail_url } = await uploaded(recording);
    const video = await download(video_url);
    const { streams } = await probe(video);
    expect(streams).toMatchObject([
      {
        codec_name: 'h264',
        pix_fmt: 'yuv420p',
        width: 180,
        height: 320,
        color_transfer: 'bt709',
        avg_frame_rate: '30/1',
      },
    ]);
    expect(streams[0].side_data_list).toBeUndefined();
    expect(video.toString('latin1')).not.toMatch(/38\.8895|location|loci|©xyz/);
    expect(video.indexOf('moov')).toBeLessThan(video.indexOf('mdat'));

    for (const file of [video, await download(thumbnail_url)]) {
      const rows = await ffmpeg('-i in -frames:v 1 -vf format=rgb24,scale=1:8 out.rgb', file);
      const topThenBottom = [...rows.subarray(0, 3), ...rows.subarray(-3)];
      const errors = [0xb0, 0x30, 0x30, 0x30, 0x30, 0xb0].map((wanted, at) =>
        Math.abs(wanted - topThenBottom[at]!),
      );
      expect(Math.max(...errors)).toBeLessThan(20);
    }
  });

  test.each([
    ['trimmed without converting', () => ffmpeg('-ss 0.4 -i in -t 1.3 -c copy out.mov', recording), 180, 320],
    ['written in fragments', () => plainVideo('green', '-g 10 -movflags frag_keyframe+empty_moov'), 160, 120],
    ['of odd size', () => plainVideo('green', '-vf scale=161:121,setsar=1 -pix_fmt yuv444p'), 160, 120],
    ['with wide pixels', () => plainVideo('green', '-vf setsar=2'), 320, 120],
    ['larger than a phone needs', () => plainVideo('green', '-vf scale=1920:1440 -r 2'), 1280, 960],
    [
      'with data after its end',
      async () => Buffer.concat([recording, Buffer.from('\0\0\0\0SEFHtrailer SEFT')]),
      180,
      320,
    ],
  ])('takes a video %s', async (_name, make, width, height) => {
    const { streams } = await probe(await download((await uploaded(await make())).video_url));
    expect(streams).toMatchObject([{ width, height }]);
  });

  async function expectRefusal(file: Buffer | string, code: string) {
    expect(await upload(file)).toMatchObject({ status: 400, body: { code } });
    expect(await storedFiles()).toEqual(filesBefore);
  }

  test.each([
    ['an empty file', async () => ''],
    ['text', async () => 'Stand tall and breathe.\n'.repeat(100)],
    ['a photo', () => ffmpeg('-f lavfi -i testsrc -frames:v 1 out.jpg')],
    ['a photo in a movie', () => plainVideo('green', '-frames:v 1 -r 0.2')],
    ['sound alone', () => ffmpeg('-f lavfi -i sine=duration=2 out.m4a')],
  ])('refuses %s, and keeps nothing', async (_name, make) => expectRefusal(await make(), 'not_a_video'));

  test('refuses a playlist without opening the video that it names', async () => {
    const elsewhere = join(server.platform.settings.DATA_DIR, 'private.mp4');
    await writeFile(elsewhere, await plainVideo());
    await expectRefusal(`ffconcat version 1.0\nfile '${elsewhere}'\n`, 'not_a_video');
    await expectRefusal(
      `#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n${elsewhere}\n#EXT-X-ENDLIST\n`,
      'not_a_video',
    );
  });

  test.each([0.02, 0.3, 0.6, 0.9])('refuses a recording cut at %d of its length', async (share) => {
    for (const whole of [recording, streamable]) {
      await expectRefusal(whole.subarray(0, Math.floor(whole.length * share)), 'video_damaged');
    }
  });

  test('refuses a video that lacks only the end of its last frame', async () => {
    await expectRefusal((await plainVideo('green', '-movflags +faststart')).subarray(0, -1), 'video_damaged');
  });

  test('refuses a request that holds no file', async () => {
    expect((await curator.post(path, { video: 'x' })).status).toBe(400);
    expect((await curator.post(path, new FormData())).status).toBe(400);
  });

  function beginUpload(headers = {}) {
    const sending = request(server.url + path, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${curator.token}`,
        'content-type': 'multipart/form-data; boundary=edge',
        ...headers,
      },
    });
    sending.on('error', () => {});
    sending.write('--edge\r\nContent-Disposition: form-data; name="video"; filename="a.mov"\r\n\r\nstart');
    return sending;
  }

  test('refuses a file over the limit by its stated length, before it is sent', async () => {
    const sending = beginUpload({ 'content-length': LIMITS.uploadBytes * 1.01 });
    const [response] = await once(sending, 'response');
    expect(await json(response)).toMatchObject({
      code: 'too_large',
      message: expect.stringContaining('500 MB'),
    });
    sending.destroy();
  });

  test('refuses a file of unstated length once it passes the limit', async () => {
    const sending = beginUpload();
    const answer = once(sending, 'response');
    const megabyte = Buffer.alloc(1024 * 1024);
    for (let sent = 0; sent < LIMITS.uploadBytes; sent += megabyte.length) {
      if (!sending.write(megabyte)) await Promise.race([once(sending, 'drain'), answer]);
    }
    sending.write(megabyte);
    expect(await json((await answer)[0])).toMatchObject({ code: 'too_large' });
    sending.destroy();
    expect(await storedFiles()).toEqual(filesBefore);
  });

  test('an upload that breaks off leaves nothing', async () => {
    const sending = beginUpload();
    await expect.poll(storedFiles, { timeout: 20_000 }).not.toEqual(filesBefore);
    sending.destroy();
    await expect.poll(storedFiles, { timeout: 20_000 }).toEqual(filesBefore);
  });

  test('the conversion carries on when the curator leaves after sending the file', async () => {
    const leaving = new AbortController();
    const headers = { authorization: `Bearer ${curator.token}` };
    const body = videoForm(await plainVideo('orange'));
    fetch(server.url + path, { method: 'POST', headers, body, signal: leaving.signal }).catch(() => {});
    const hasConverted = async () => {
      const files = await readdir(server.platform.settings.MEDIA_DIR, { recursive: true }).catch(() => []);
      return files.some((name) => name.endsWith('.mp4') && !filesBefore.includes(name));
    };
    await expect.poll(hasConverted, { timeout: 20_000, interval: 10 }).toBe(true);
    leaving.abort();
    await expect.poll(async () => (await curator.get(path)).body.pending, { timeout: 20_000 }).not.toBeNull();
  });
});

describe('without ffmpeg', () => {
  const server = useServer();
  afterEach(() => void vi.unstubAllEnvs());

  test('only upload is unavailable, and it says what to install', async () => {
    vi.stubEnv('PATH', server.platform.settings.DATA_DIR);
    const curator = await server.curator();
    const path = `/staff/exercises/${(await addExercise(curator)).id}/video`;
    expect((await curator.get(path)).body.upload_problem).toContain('apt install ffmpeg');
    expect(await curator.post(path, videoForm('video'))).toMatchObject({
      status: 503,
      body: { code: 'ffmpeg_missing' },
    });
  });
});
