import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { ApiError } from '../../../platform/errors';

const TIME_LIMIT_MIN = 20;

export const FFMPEG_MISSING = new ApiError(
  503,
  'ffmpeg_missing',
  'Uploads need ffmpeg 5.1 or later on the server, built with libx264 and zimg. On Debian or Ubuntu, install it with: apt install ffmpeg',
);
const TOO_SLOW = new ApiError(
  400,
  'video_too_long',
  `That video was still converting after ${TIME_LIMIT_MIN} minutes. Trim it, or record it at a lower resolution.`,
);
const LACKS_A_PART = /Unknown encoder|No such filter|Unrecognized option/;

export interface Outcome {
  succeeded: boolean;
  stdout: string;
  stderr: string;
}

/**
 * Opens a file as MOV or MP4 and nothing else. Without the lists, a playlist saved as a video would make ffmpeg
 * read other files or addresses.
 */
export function inputOnly(file: string): string[] {
  return ['-protocol_whitelist', 'file', '-format_whitelist', 'mov', '-i', `file:${file}`];
}

/** Resolves whether or not the program liked the file. It rejects when the fault is not the file's. */
export async function run(
  program: 'ffmpeg' | 'ffprobe',
  args: string[],
  signal: AbortSignal,
): Promise<Outcome> {
  try {
    const options = { signal, timeout: TIME_LIMIT_MIN * 60_000, killSignal: 'SIGKILL' } as const;
    return { succeeded: true, ...(await promisify(execFile)(program, ['-v', 'warning', ...args], options)) };
  } catch (error) {
    signal.throwIfAborted();
    const { code, killed, stdout, stderr } = error as Outcome & { code?: string | number; killed?: boolean };
    if (code === 'ENOENT' || LACKS_A_PART.test(stderr)) throw FFMPEG_MISSING;
    if (killed) throw TOO_SLOW;
    // A badly damaged file can fill the buffer with complaints.
    const isFilesFault = typeof code === 'number' || code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER';
    if (!isFilesFault || stderr.includes('No space left on device')) throw error;
    return { succeeded: false, stdout, stderr };
  }
}

export async function hasFfmpeg(signal: AbortSignal): Promise<boolean> {
  const tries = await Promise.allSettled([
    run('ffmpeg', ['-version'], signal),
    run('ffprobe', ['-version'], signal),
  ]);
  return tries.every(({ status }) => status === 'fulfilled');
}
