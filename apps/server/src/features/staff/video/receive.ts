import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { LIMITS, UPLOAD_TOO_LARGE } from '@veteran-fitness/core/contract';
import type { FastifyRequest } from 'fastify';
import { ApiError, invalid } from '../../../platform/errors';

const TOO_LARGE = new ApiError(413, 'too_large', UPLOAD_TOO_LARGE);
const NO_FILE = invalid('video', 'Send the video as a file, in a multipart form.');
const BROKE_OFF = invalid('video', "The upload didn't arrive whole. Try again.");
// The form's boundaries and headers count toward Content-Length.
const FORM_OVERHEAD_BYTES = 16 * 1024;

/** Streams the form's file to `path`. Its own name and type are ignored, as only its content can be trusted. */
export async function receiveFile(request: FastifyRequest, path: string): Promise<void> {
  if (Number(request.headers['content-length']) > LIMITS.uploadBytes + FORM_OVERHEAD_BYTES) throw TOO_LARGE;
  if (!request.isMultipart()) throw NO_FILE;

  try {
    const part = await request.file({ limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 10 } });
    if (!part) throw NO_FILE;
    // Past the limit, the parser would read on and drop the rest.
    part.file.once('limit', () => part.file.destroy(TOO_LARGE));
    await pipeline(part.file, createWriteStream(path));
    if (part.file.truncated) throw TOO_LARGE;
  } catch (error) {
    const isDiskFault = (error as NodeJS.ErrnoException).syscall !== undefined && !request.raw.destroyed;
    throw error instanceof ApiError || isDiskFault ? error : BROKE_OFF;
  }
}
