import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import which from 'which';

export const HAS_FFMPEG = Boolean(which.sync('ffmpeg', { nothrow: true }));
export const GPS = '+38.8895-077.0353+015.000/';

/** Runs commands in a scratch directory that holds `input` as "in", and returns the last word's file or the output. */
async function inScratch(commands: string[], input?: Buffer) {
  const cwd = await mkdtemp(join(tmpdir(), 'recording-'));
  try {
    if (input) await writeFile(join(cwd, 'in'), input);
    let stdout = '';
    for (const command of commands) {
      const [program, ...args] = command.split(/\s+/);
      ({ stdout } = await promisify(execFile)(program!, ['-v', 'error', ...args], { cwd }));
    }
    return stdout ? Buffer.from(stdout) : await readFile(join(cwd, commands.at(-1)!.split(/\s+/).at(-1)!));
  } finally {
    await rm(cwd, { recursive: true });
  }
}

/** The file that ffmpeg writes when given these arguments. */
export const ffmpeg = (args: string, input?: Buffer) => inScratch([`ffmpeg ${args}`], input);

export async function probe(file: Buffer) {
  return JSON.parse(String(await inScratch(['ffprobe -show_streams -show_format -of json in'], file)));
}

/** A plain clip of one colour. */
export const plainVideo = (colour = 'green', options = '') =>
  ffmpeg(`-f lavfi -i color=${colour}:size=160x120:duration=2 -c:v libx264 ${options} out.mp4`);

/**
 * Like a phone held upright: 10-bit HDR HEVC stored on its side, at 60 frames a second, with sound and a position.
 * As stored, its left half is red and its right half is blue.
 */
export function phoneRecording(options = '') {
  const toHdr = 'zscale=tin=bt709:pin=bt709:min=bt470bg:t=arib-std-b67:p=bt2020:m=bt2020nc:npl=203';
  return inScratch([
    `ffmpeg -f lavfi -i color=0xB03030:size=320x180:rate=60:duration=2 -f lavfi -i sine=duration=2
      -vf drawbox=x=160:color=0x3030B0:thickness=fill,${toHdr},format=yuv420p10le
      -c:v libx265 -preset ultrafast -x265-params log-level=error -tag:v hvc1 -c:a aac
      -color_trc arib-std-b67 -color_primaries bt2020 -colorspace bt2020nc flat.mov`,
    `ffmpeg -i flat.mov -c copy -metadata location=${GPS} -metadata com.apple.quicktime.location.ISO6709=${GPS}
      -movflags use_metadata_tags${options} out.mov`,
  ]).then(turnQuarter);
}

// ffmpeg's option for this differs between versions, so the track's matrix is set directly.
function turnQuarter(movie: Buffer) {
  const matrix = movie.indexOf('tkhd') + 44;
  [0, 0x10000, 0, -0x10000, 0].forEach((value, index) => movie.writeInt32BE(value, matrix + index * 4));
  return movie;
}

export function videoForm(file: Buffer | string, name = 'IMG_0042.MOV') {
  const form = new FormData();
  form.append('video', new Blob([Buffer.from(file)]), name);
  return form;
}
