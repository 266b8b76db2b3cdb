import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Feature } from '../../platform/http/feature';

export const meta: Feature = async (app, { db }) => {
  app.get(
    '/health',
    { config: { access: 'public' }, schema: { response: { 200: z.object({ status: z.literal('ok') }) } } },
    async () => {
      await db.execute(sql`SELECT 1`);
      return { status: 'ok' as const };
    },
  );

  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () =>
    app.swagger(),
  );
};
