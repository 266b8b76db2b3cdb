import { dirname, join } from 'node:path';
import { durationLabel, LIMITS } from '@veteran-fitness/core/contract';
import { invalid } from '../../../platform/errors';
import { inputOnly, run } from './ffmpeg';

const NOT_A_VIDEO = invalid(
  'video',
  "That file isn't a .mov or .mp4 video. Choose one, as a phone records it.",
  'not_a_video',
);
const DAMAGED = invalid(
  'video',
  'That video is cut short or damaged. Copy it from the phone again.',
  'video_damaged',
);
const TOO_SHORT = invalid('video', 'That is a still picture, or a video of under a second.', 'not_a_video');
const TOO_LONG = invalid(
  'video',
  `A video can last at most ${durationLabel(LIMITS.exerciseSec)}.`,
  'video_too_long',
);

const SIGNS_OF_A_CUT = /moov atom not found|partial file|Packet corrupt|error reading header/;
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];
// Capital V passes over cover art.
const PICTURE_STREAM = 'V:0';
const VIDEO_SIDE = 1280;
const THUMBNAIL_SIDE = 480;

// Phones record HDR by default, and it looks washed out if its bits are simply dropped.
const HDR_TO_SDR =
  'zscale=transfer=linear:npl=203,format=gbrpf32le,zscale=primaries=bt709,tonemap=mobius:desat=0,zscale=transfer=bt709:matrix=bt709:range=tv';

/** Square pixels and even sides, no longer than `side` and never enlarged. */
function fitWithin(side: number): string {
  const factor = `min(1,${side}/max(iw*sar,ih))`;
  return `scale=w='2*ceil(iw*sar*${factor}/2-0.5)':h='2*ceil(ih*${factor}/2-0.5)'`;
}

interface Probe {
  streams?: { nb_frames?: string; nb_read_packets?: string; duration?: string; color_transfer?: string }[];
}

/** Reads the whole file without decoding it, so that a bad one is refused quickly. */
async function inspect(file: string, signal: AbortSignal): Promise<{ isHdr: boolean }> {
  const { succeeded, stdout, stderr } = await run(
    'ffprobe',
    [
      // A clip trimmed on the phone still holds the frames that its edit list skips, and they must be counted.
      ...['-ignore_editlist', '1', '-count_packets', '-select_streams', PICTURE_STREAM],
      ...['-show_streams', '-of', 'json', ...inputOnly(file)],
    ],
    signal,
  );
  if (SIGNS_OF_A_CUT.test(stderr)) throw DAMAGED;
  const stream = succeeded ? (JSON.parse(stdout) as Probe).streams?.[0] : undefined;
  if (!stream) throw NOT_A_VIDEO;

  const [frames, seconds] = [Number(stream.nb_read_packets ?? 0), Number(stream.duration ?? 0)];
  if (frames < Number(stream.nb_frames ?? 0)) throw DAMAGED;
  if (frames < 2 || seconds < 1) throw TOO_SHORT;
  if (seconds > LIMITS.exerciseSec) throw TOO_LONG;
  return { isHdr: HDR_TRANSFERS.includes(stream.color_transfer ?? '') };
}

async function encode(input: string, args: string[], signal: AbortSignal): Promise<void> {
  const { succeeded } = await run(
    'ffmpeg',
    [
      ...['-nostdin', '-xerror', '-abort_on', 'empty_output', ...inputOnly(input)],
      // Only the picture is kept: the sound, the location and every other tag stay behind.
      ...['-map', `0:${PICTURE_STREAM}`, '-map_metadata', '-1', '-map_chapters', '-1', ...args],
    ],
    signal,
  );
  if (!succeeded) throw DAMAGED;
}

/** Writes an upright, silent H.264 clip and its thumbnail beside the recording. */
export async function convertRecording(
  recording: string,
  signal: AbortSignal,
): Promise<{ video: string; thumbnail: string }> {
  const { isHdr } = await inspect(recording, signal);
  const [video, thumbnail] = [
    join(dirname(recording), 'clip.mp4'),
    join(dirname(recording), 'thumbnail.jpg'),
  ];
  const filters = isHdr
    ? [fitWithin(VIDEO_SIDE), HDR_TO_SDR]
    : [`${fitWithin(VIDEO_SIDE)}:out_range=tv:out_color_matrix=bt709`];

  await encode(
    recording,
    [
      ...['-vf', [...filters, 'setsar=1', 'format=yuv420p'].join(), '-fpsmax', '30'],
      ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709', '-color_range', 'tv'],
      ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '24', '-maxrate', '2M', '-bufsize', '4M'],
      ...['-movflags', '+faststart', video],
    ],
    signal,
  );
  // `thumbnail` picks a typical frame, where the first may be dark or blurred.
  const still = `fps=5,${fitWithin(THUMBNAIL_SIDE)}:out_range=pc:out_color_matrix=bt601,thumbnail=50`;
  await encode(video, ['-vf', still, '-frames:v', '1', '-update', '1', '-q:v', '4', thumbnail], signal);
  return { video, thumbnail };
}
