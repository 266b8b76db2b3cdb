import type { ApiErrorBody } from '@veteran-fitness/core/schemas/common';
import axios, { isCancel, type AxiosError } from 'axios';
import { HttpError } from 'react-admin';
import { storedAccount } from './account';

function messageOf({ response }: AxiosError<ApiErrorBody>): string {
  if (!response) return "We couldn't reach the server. Check your connection, and try again.";
  return response.data?.message ?? `A proxy in front of the server answered with error ${response.status}.`;
}

/** Rejects with an error whose message is fit to show, and whose fields react-admin puts beside their inputs. */
export const api = axios.create();

api.interceptors.request.use((request) => {
  const token = storedAccount()?.token;
  if (token) request.headers.set('Authorization', `Bearer ${token}`, false);
  return request;
});

api.interceptors.response.use(undefined, (error: AxiosError<ApiErrorBody>) => {
  const [message, { response }] = [messageOf(error), error];
  if (isCancel(error)) throw error;
  // Without `root`, a form would take a failure that names no field for a save, and stop guarding its text.
  const errors = { ...response?.data?.fields, root: { serverError: message } };
  throw new HttpError(message, response?.status ?? 0, { errors });
});
