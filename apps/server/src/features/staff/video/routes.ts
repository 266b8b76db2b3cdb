import { join } from 'node:path';
import multipart from '@fastify/multipart';
import { UPLOAD_LIMIT_TEXT } from '@veteran-fitness/core/contract';
import { exercise } from '@veteran-fitness/core/schemas/catalogue';
import { idParams } from '@veteran-fitness/core/schemas/common';
import {
  clipConfirmation,
  exerciseClips,
  type Clip,
  type ExerciseClips,
} from '@veteran-fitness/core/schemas/staff';
import type { ExerciseRow } from '../../../platform/database/schema';
import { ApiError } from '../../../platform/errors';
import { noBody, type Feature } from '../../../platform/http/feature';
import { findExerciseRow, reviseExercise } from '../library/exercises';
import { convertRecording } from './convert';
import { FFMPEG_MISSING, hasFfmpeg } from './ffmpeg';
import { receiveFile } from './receive';

const config = { access: 'curator' } as const;
const NO_PENDING = { pending_video_key: null, pending_thumbnail_key: null };
const NOT_PREVIEWED = new ApiError(
  409,
  'conflict',
  'That upload has been replaced or discarded. Refresh, and preview it again.',
);

export const staffVideo: Feature = async (app, platform) => {
  const { db, media } = platform;
  await app.register(multipart);

  const stopping = new AbortController();
  app.addHook('preClose', async () =>
    stopping.abort(new ApiError(503, 'unavailable', 'The server is restarting. Upload the video again.')),
  );

  // Looked for until it is found, so that installing it needs no restart.
  let ffmpegFound = false;
  const canConvert = async (): Promise<boolean> => (ffmpegFound ||= await hasFfmpeg(stopping.signal));

  function clipOf(video_key: string | null, thumbnail_key: string | null): Clip | null {
    if (!video_key) return null;
    return {
      video_key,
      video_url: media.signedPath(video_key),
      thumbnail_url: thumbnail_key && media.signedPath(thumbnail_key),
    };
  }

  async function clipsOf(row: ExerciseRow): Promise<ExerciseClips> {
    return {
      live: clipOf(row.video_key, row.thumbnail_key),
      pending: clipOf(row.pending_video_key, row.pending_thumbnail_key),
      upload_problem: (await canConvert()) ? null : FFMPEG_MISSING.message,
    };
  }

  app.get(
    '/staff/exercises/:id/video',
    { config, schema: { params: idParams, response: { 200: exerciseClips } } },
    async ({ params }) => clipsOf(await findExerciseRow(db, params.id)),
  );

  app.post(
    '/staff/exercises/:id/video',
    {
      config,
      schema: {
        description: `Access: curator. Takes one .mov or .mp4 file of up to ${UPLOAD_LIMIT_TEXT}, and holds it for a preview.`,
        consumes: ['multipart/form-data'],
        params: idParams,
        response: { 200: exerciseClips },
      },
    },
    async (request) => {
      const { id } = await findExerciseRow(db, request.params.id);
      if (!(await canConvert())) throw FFMPEG_MISSING;

      const row = await media.withScratchDirectory(async (directory) => {
        const recording = join(directory, 'recording');
        await receiveFile(request, recording);
        // It carries on if the curator leaves, and the preview is there when they come back.
        const { video, thumbnail } = await convertRecording(recording, stopping.signal);
        return reviseExercise(platform, id, async () => ({
          pending_video_key: await media.add(video),
          pending_thumbnail_key: await media.add(thumbnail),
        }));
      });
      return clipsOf(row);
    },
  );

  app.post(
    '/staff/exercises/:id/video/confirm',
    { config, schema: { params: idParams, body: clipConfirmation, response: { 200: exercise } } },
    ({ params, body }) =>
      reviseExercise(platform, params.id, (row) => {
        if (row.pending_video_key !== body.video_key) throw NOT_PREVIEWED;
        return { ...body, thumbnail_key: row.pending_thumbnail_key, ...NO_PENDING };
      }),
  );

  app.delete(
    '/staff/exercises/:id/video/pending',
    { config, schema: { params: idParams, response: { 204: noBody } } },
    async ({ params }, reply) => {
      await reviseExercise(platform, params.id, () => NO_PENDING);
      return reply.code(204).send();
    },
  );
};
