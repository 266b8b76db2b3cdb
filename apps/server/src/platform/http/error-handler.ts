import type { FastifyReply, FastifyRequest } from 'fastify';
import { failureCode, isDatabaseAway } from '../database/failures';
import { ApiError, notFound } from '../errors';

const REFUSALS: Record<number, ApiError> = {
  403: notFound('page'),
  404: notFound('page'),
  413: new ApiError(413, 'too_large', 'That is too much to send at once.'),
  415: new ApiError(400, 'invalid_input', 'The request must be sent as JSON.'),
};

/** What to tell the caller about any error. A socket sends the same `code` and `message` in its error frame. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const status = Number(Object(error).statusCode);
  if (status >= 400 && status < 500) {
    return REFUSALS[status] ?? new ApiError(status, 'invalid_input', "We couldn't read that request.");
  }
  if (isDatabaseAway(error)) {
    return new ApiError(503, 'unavailable', 'The service is briefly unavailable. Try again in a moment.', {
      retryAfterSec: 2,
    });
  }

  const code = failureCode(error);
  // A deadlock, or a row that was deleted while this request was pointing to it.
  if (code === '40P01')
    return new ApiError(503, 'busy', 'That clashed with another change. Try again.', { retryAfterSec: 1 });
  if (code === '23503')
    return new ApiError(
      409,
      'conflict',
      'That depends on something that has just changed. Refresh and try again.',
    );
  // A value that Postgres can't hold, such as a date in the year 0.
  if (/^22...$/.test(code))
    return new ApiError(400, 'invalid_input', "The request has a value that can't be used.");
  return new ApiError(500, 'server_error', 'Something went wrong on our side. Try again.');
}

export function handleError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, body, details } = toApiError(error);
  if (status >= 500 && !(error instanceof ApiError)) request.log.error({ err: error }, 'Request failed');
  if (details.retryAfterSec) reply.header('retry-after', details.retryAfterSec);
  // A file route may have set its own type and caching before it failed.
  reply.code(status).type('application/json').header('cache-control', 'no-store').send(body);
}
