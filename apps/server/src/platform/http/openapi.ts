import swagger from '@fastify/swagger';
import { apiError } from '@veteran-fitness/core/schemas/common';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../../package.json' with { type: 'json' };

export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Veteran Fitness Coaching', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const access = input.route.config?.access;
      const schema = {
        description: `Access: ${access}.`,
        ...input.schema,
        security: access === 'public' ? [] : [{ bearer: [] }],
        response: { ...(input.schema?.response as object), default: apiError },
      };
      return jsonSchemaTransform({ ...input, schema });
    },
  });
}
