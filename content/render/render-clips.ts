// npm run render -w content [-- slug ...]
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loopSeconds } from '../animation/timeline';
import { starterClips, type StarterClip } from '../library';
import { motions } from '../motions';
import { demonstrations, type Demonstration } from './casting';
import { CLIPS_DIRECTORY, keyOf, MANIFEST, MAX_CLIP_BYTES } from './clip-files';
import { encode } from './ffmpeg';
import { film, frameTimes, thumbnailTime } from './film';

const VIDEO = { width: 720, height: 540 };
const THUMBNAIL = { width: 320, height: 320 };
/** Some players stutter when a clip starts again, so a short loop is repeated within its file. */
const MIN_CLIP_SEC = 4;
/** x264's quality settings, from best to smallest. */
const QUALITIES = [24, 27, 30, 33];
const H264 = [
  '-vf scale=out_color_matrix=bt709:flags=accurate_rnd,format=yuv420p',
  '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1',
  '-c:v libx264 -preset slow -tune animation -profile:v high -level 3.1 -refs 4 -g 1000 -threads 1 -movflags +faststart',
].flatMap((options) => options.split(' '));

async function renderVideo({ slug, motion, person }: Demonstration, file: string): Promise<Buffer> {
  const loop = frameTimes(motion).map(film(motion, person, VIDEO));
  const frames = Array.from(
    { length: Math.ceil(MIN_CLIP_SEC / loopSeconds(motion.steps)) },
    () => loop,
  ).flat();
  for (const quality of QUALITIES) {
    await encode(frames, VIDEO, [...H264, '-crf', String(quality), file]);
    const bytes = await readFile(file);
    if (bytes.length < MAX_CLIP_BYTES) return bytes;
  }
  throw new Error(`${slug} does not fit in ${MAX_CLIP_BYTES} bytes. Shorten its loop.`);
}

async function renderThumbnail({ motion, person }: Demonstration, file: string): Promise<Buffer> {
  const seconds = thumbnailTime(motion);
  const closeUp = motion.thumbnailCloseUp ?? motion.closeUp;
  await encode([film({ ...motion, closeUp }, person, THUMBNAIL, [seconds])(seconds)], THUMBNAIL, [
    '-q:v',
    '3',
    file,
  ]);
  return readFile(file);
}

async function store(bytes: Buffer, extension: string): Promise<string> {
  const key = keyOf(bytes, extension);
  await writeFile(join(CLIPS_DIRECTORY, key), bytes);
  return key;
}

async function saveManifest(clips: Partial<Record<string, StarterClip>>): Promise<void> {
  const entries = Object.keys(motions)
    .sort()
    .flatMap((slug) => (clips[slug] ? [[slug, clips[slug]] as const] : []));
  await writeFile(
    join(CLIPS_DIRECTORY, MANIFEST),
    `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
  );
  const wanted = new Set([MANIFEST, ...entries.flatMap(([, clip]) => Object.values(clip))]);
  for (const name of await readdir(CLIPS_DIRECTORY)) {
    if (!wanted.has(name)) await rm(join(CLIPS_DIRECTORY, name));
  }
}

const clips = { ...starterClips };
const scratch = await mkdtemp(join(tmpdir(), 'clips-'));
try {
  for (const demonstration of demonstrations(process.argv.slice(2))) {
    const video = await renderVideo(demonstration, join(scratch, 'clip.mp4'));
    const thumbnail = await renderThumbnail(demonstration, join(scratch, 'thumbnail.jpg'));
    clips[demonstration.slug] = {
      video_key: await store(video, '.mp4'),
      thumbnail_key: await store(thumbnail, '.jpg'),
    };
    await saveManifest(clips);
    console.log(`${demonstration.slug}: ${Math.round(video.length / 1000)} KB`);
  }
} finally {
  await rm(scratch, { recursive: true });
}
