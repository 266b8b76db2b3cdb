import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../errors';
import type { Settings } from '../settings';
import { refuseForeignRequests } from './local-guard';

async function limitRequests(app: FastifyInstance, max: number): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    max,
    timeWindow: 60_000,
    errorResponseBuilder: () =>
      new ApiError(429, 'rate_limited', 'Too many requests. Wait a minute and try again.'),
  });
  // One count for each network address, over all routes and unknown addresses alike.
  app.addHook('onRequest', app.rateLimit());
}

export async function protect(app: FastifyInstance, { mode, REQUESTS_PER_MINUTE }: Settings): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // Helmet's defaults upgrade every request to HTTPS, which breaks --lan.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web and MUI write their style sheets as they run.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: mode === 'production' && { includeSubDomains: false },
  });

  if (mode === 'production') await limitRequests(app, REQUESTS_PER_MINUTE);
  else refuseForeignRequests(app, mode);
}
