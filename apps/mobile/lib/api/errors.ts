import type { ApiErrorBody } from '@veteran-fitness/core/schemas/common';
import { isAxiosError } from 'axios';

/** The server's reason for saying no. Null for a fault or no answer, which trying again may cure. */
export function refusalOf(error: unknown): ApiErrorBody | null {
  if (!isAxiosError<ApiErrorBody>(error) || !error.response || error.response.status >= 500) return null;
  return error.response.data?.message ? error.response.data : null;
}

export function errorMessage(error: unknown): string {
  if (isAxiosError(error) && !error.response) return "We couldn't reach the server. Check your connection.";
  return refusalOf(error)?.message ?? 'Something went wrong on our side.';
}
