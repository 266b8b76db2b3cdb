import compress from '@fastify/compress';
import files from '@fastify/static';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { FEATURES } from './features';
import { failureCode } from './platform/database/failures';
import { notFound } from './platform/errors';
import { denyByDefault } from './platform/http/access';
import { handleError } from './platform/http/error-handler';
import { describeRoutes } from './platform/http/openapi';
import { protect } from './platform/http/protection';
import { validatorCompiler } from './platform/http/validation';
import type { Platform } from './platform/platform';

const MAX_BODY_BYTES = 128 * 1024;
const MAX_FRAME_BYTES = 16 * 1024;
// Below this, compressing costs the server more than it saves the phone.
const COMPRESS_FROM_BYTES = 64 * 1024;

/** The whole app, not yet listening. Closing it leaves the platform open. */
export async function buildApp(platform: Platform, features = FEATURES): Promise<FastifyInstance> {
  const { settings } = platform;
  const app = Fastify({
    loggerInstance: platform.log,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.mode === 'production' && settings.TRUSTED_PROXIES,
    frameworkErrors: handleError,
    // A request that is already on its way when a stop begins is still served.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);

  await app.register(websocket, {
    errorHandler(err, socket, request) {
      // A broken frame is the sender's fault, not ours.
      request.log[failureCode(err).startsWith('WS_ERR') ? 'info' : 'error']({ err }, 'A socket failed');
      socket.terminate();
    },
    options: {
      maxPayload: MAX_FRAME_BYTES,
      // Choosing `bearer` keeps the token, the other subprotocol, out of the reply.
      handleProtocols: (offered) => offered.has('bearer') && 'bearer',
    },
  });
  await protect(app, settings);
  denyByDefault(app, platform.findCaller);
  await app.register(compress, { threshold: COMPRESS_FROM_BYTES, globalDecompression: false });
  await app.register(files, { serve: false });
  await describeRoutes(app);

  app.addHook('onRequest', async ({ headers }, reply) => {
    reply.header('cache-control', 'no-store');
    // Many clients name a content type even when they send no body.
    if (!headers['transfer-encoding'] && !Number(headers['content-length'])) delete headers['content-type'];
  });
  app.setNotFoundHandler(async () => {
    throw notFound('page');
  });

  for (const feature of features) await app.register(feature, { ...platform });
  await app.ready();
  return app;
}
