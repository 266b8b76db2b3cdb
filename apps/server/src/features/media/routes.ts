import { and, eq, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { exercises } from '../../platform/database/schema';
import { notFound } from '../../platform/errors';
import type { Feature } from '../../platform/http/feature';

export const media: Feature = async (app, { db, media: store }) => {
  const key = sql.placeholder('key');
  const visibleUse = db
    .select({ id: exercises.id })
    .from(exercises)
    .where(
      and(
        or(eq(exercises.video_key, key), eq(exercises.thumbnail_key, key)),
        exercises.vetted,
        exercises.published,
      ),
    )
    .limit(1)
    .prepare('visible_media');

  app.get(
    '/media/:key',
    {
      config: { access: 'public' },
      schema: {
        description:
          "A visible exercise's clip or thumbnail, with Range support. Other media needs a signature.",
        params: z.object({ key: z.string() }),
        querystring: z.object({ expires: z.coerce.number().optional(), signature: z.string().optional() }),
      },
    },
    async ({ params, query }, reply) => {
      const directory = store.directoryOf(params.key);
      if (!directory) throw notFound('file');
      if (store.isSigned(params.key, query))
        return reply.sendFile(params.key, directory, { cacheControl: false });

      const [visible] = await visibleUse.execute(params);
      if (!visible) throw notFound('file');
      return reply.sendFile(params.key, directory, { maxAge: '1y', immutable: true });
    },
  );
};
