import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Platform } from '../platform';

/** `const feature: Feature = async (app, { db, events }) => { app.get(…) }` */
export type Feature = FastifyPluginAsyncZod<Platform>;

/** The schema of a reply with no body: `response: { 204: noBody }`, then `reply.code(204).send()`. */
export const noBody = z.undefined();
