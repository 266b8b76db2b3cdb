// npm run sheets -w content [-- slug ...]
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { demonstrations, type Demonstration } from './casting';
import { encode } from './ffmpeg';
import { film, frameTimes, skeletonAt, thumbnailTime } from './film';

const CELL = { width: 300, height: 280 };
const MOMENTS = 6;
const ROWS = 5;
const DIRECTORY = fileURLToPath(new URL('../../.cache/sheets', import.meta.url));

/** Moments spread over the time in which the figure moves, then the thumbnail's pose from another side. */
function row({ motion, person }: Demonstration): Uint8Array[] {
  const poseAt = (seconds: number): string => JSON.stringify(skeletonAt(motion, seconds));
  const moving = frameTimes(motion).filter((seconds) => poseAt(seconds) !== poseAt(seconds + 0.02));
  const half = moving.length / 2;
  const times = [0, half * 0.25, half * 0.5, half * 0.75, half, half * 1.5].map(
    (index) => moving[Math.floor(index)]!,
  );
  const seconds = thumbnailTime(motion);
  const otherSide = { ...motion, view: motion.view > 45 ? 5 : 85 };
  return [...times.map(film(motion, person, CELL)), film(otherSide, person, CELL, [seconds])(seconds)];
}

const all = demonstrations(process.argv.slice(2));
await rm(DIRECTORY, { recursive: true, force: true });
await mkdir(DIRECTORY, { recursive: true });
for (let first = 0; first < all.length; first += ROWS) {
  const rows = all.slice(first, first + ROWS);
  const file = join(DIRECTORY, `${first / ROWS + 1}.png`);
  await encode(rows.flatMap(row), CELL, ['-vf', `tile=${MOMENTS + 1}x${rows.length}`, file]);
  console.log(`${file}: ${rows.map(({ slug }) => slug).join(', ')}`);
}
