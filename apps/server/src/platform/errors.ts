import type { ApiErrorBody } from '@veteran-fitness/core/schemas/common';

/** A refusal whose message is fit to show. Throw it from any route. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: { fields?: Record<string, string>; retryAfterSec?: number } = {},
  ) {
    super(message);
  }

  get body(): ApiErrorBody {
    return { code: this.code, message: this.message, fields: this.details.fields };
  }
}

export function invalid(field: string, message: string, code = 'invalid_input'): ApiError {
  return new ApiError(400, code, message, { fields: { [field]: message } });
}

export function forbidden(message: string, code = 'forbidden'): ApiError {
  return new ApiError(403, code, message);
}

/** `notFound('post')` says "We can't find that post." */
export function notFound(what: string): ApiError {
  return new ApiError(404, 'not_found', `We can't find that ${what}.`);
}

/** Why a command can't run, shown to the operator without a stack trace. */
export class StartError extends Error {}
