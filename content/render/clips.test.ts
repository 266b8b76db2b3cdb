import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { describe, expect, test } from 'vitest';
import which from 'which';
import { loopSeconds } from '../animation/timeline';
import { starterClips, starterExercises } from '../library';
import { motions } from '../motions';
import { CLIPS_DIRECTORY, keyOf, MANIFEST, MAX_CLIP_BYTES } from './clip-files';
import { FRAMES_PER_SECOND } from './film';

const keys = Object.values(starterClips).flatMap(Object.values);
const read = (key) => readFileSync(join(CLIPS_DIRECTORY, key));

test('every exercise has a clip and a thumbnail of its own, and no file is left over', () => {
  expect(Object.keys(starterClips)).toEqual(starterExercises.map(({ slug }) => slug).sort());
  expect([...keys, MANIFEST].sort()).toEqual(readdirSync(CLIPS_DIRECTORY).sort());
});

test('every file is named by its content', () => {
  expect(keys.map((key) => keyOf(read(key), extname(key)))).toEqual(keys);
});

describe.each(Object.entries(starterClips))('the clip of %s', (slug, { video_key }) => {
  test('is small, and can start before it has all arrived', () => {
    const bytes = read(video_key);
    expect(bytes.length).toBeLessThan(MAX_CLIP_BYTES);
    expect(bytes.subarray(0, bytes.indexOf('mdat')).includes('moov')).toBe(true);
  });

  test.runIf(which.sync('ffprobe', { nothrow: true }))(
    'is silent H.264 that holds whole loops of its motion',
    () => {
      const report = execFileSync('ffprobe', [
        '-v',
        'error',
        '-show_streams',
        '-of',
        'json',
        join(CLIPS_DIRECTORY, video_key),
      ]);
      const { streams } = JSON.parse(report);
      expect(streams).toMatchObject([{ codec_name: 'h264', pix_fmt: 'yuv420p', width: 720, height: 540 }]);
      expect(streams[0].nb_frames % (loopSeconds(motions[slug].steps) * FRAMES_PER_SECOND)).toBe(0);
    },
    30_000,
  );
});
