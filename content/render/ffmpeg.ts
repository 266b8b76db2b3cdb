import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Size } from '../drawing/camera';
import { FRAMES_PER_SECOND } from './film';

/** Feeds RGB frames to ffmpeg. `output` holds its output options and file. */
export async function encode(
  frames: Iterable<Uint8Array>,
  { width, height }: Size,
  output: string[],
): Promise<void> {
  const input = `-f rawvideo -pixel_format rgb24 -video_size ${width}x${height} -framerate ${FRAMES_PER_SECOND} -i -`;
  const ffmpeg = spawn('ffmpeg', [...`-y -loglevel error ${input} -bitexact`.split(' '), ...output], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const [[code]] = await Promise.all([once(ffmpeg, 'close'), pipeline(Readable.from(frames), ffmpeg.stdin)]);
  if (code !== 0) throw new Error(`ffmpeg stopped with code ${code}.`);
}
