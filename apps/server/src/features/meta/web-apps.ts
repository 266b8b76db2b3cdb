import { extname } from 'node:path';
import { z } from 'zod';
import { PATHS } from '../../paths';
import type { Feature } from '../../platform/http/feature';

// Expo and Vite put a content hash in the name of every file in these folders.
const HASHED = /^(_expo\/static|assets)\//;

export const webApps: Feature = async (app) => {
  const page = { config: { access: 'public' }, schema: { hide: true } } as const;
  app.get('/', page, (_request, reply) => reply.redirect('/app/'));

  for (const [prefix, root] of Object.entries({ '/app': PATHS.phoneApp, '/admin': PATHS.staffArea })) {
    app.get(prefix, page, (_request, reply) => reply.redirect(`${prefix}/`));

    app.get(
      `${prefix}/*`,
      { ...page, schema: { hide: true, params: z.object({ '*': z.string() }) } },
      (request, reply) => {
        const path = request.params['*'];
        // An address with no extension is a screen, which the app's own router draws.
        const file = extname(path) ? path : 'index.html';
        return reply.sendFile(file, root, HASHED.test(file) ? { maxAge: '1y', immutable: true } : {});
      },
    );
  }
};
