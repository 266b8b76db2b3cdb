import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino, type DestinationStream } from 'pino';
import type { Settings } from './settings';

export type Log = FastifyBaseLogger;

/** Error messages quote their input, which may be a code or a member's words, so production leaves them out. */
function describeError(error: unknown, withMessage: boolean): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const isQuery = error instanceof DrizzleQueryError;
  return {
    type: error.constructor.name,
    code: Reflect.get(error, 'code'),
    query: isQuery ? error.query : undefined,
    message: withMessage && !isQuery ? error.message : undefined,
    stack: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .slice(1)
      .map((frame) => frame.trim()),
    cause: error.cause && describeError(error.cause, withMessage),
  };
}

export function createLog({ mode, LOG_LEVEL }: Settings, destination?: DestinationStream): Log {
  const inProduction = mode === 'production';
  return pino(
    {
      level: LOG_LEVEL ?? (inProduction ? 'info' : 'warn'),
      // The WebSocket plugin logs a whole address under this name.
      redact: ['path'],
      serializers: {
        err: (error) => describeError(error, !inProduction),
        // The route's pattern, since a full address can hold a search or a signature.
        req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions?.url }),
        res: (reply) => ({ status: reply.statusCode }),
      },
      hooks: {
        // Given an error and no message, pino would use the error's.
        logMethod(args, write) {
          const [first, message] = args as [{ err?: unknown } | undefined, string?];
          const err = first instanceof Error ? first : first?.err;
          if (!(err instanceof Error)) return write.apply(this, args);
          const fields = first === err ? { err } : first;
          write.call(this, fields, message && message !== err.message ? message : 'Error');
        },
      },
    },
    destination,
  );
}
