import axios, { type AxiosInstance, type HttpStatusCode } from 'axios';
import type { ErrorResponse } from '../../protocol/api';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Aborting `signal` rejects the running requests and all later ones. */
export function createHttpClient(
  baseURL: string,
  signal?: AbortSignal,
): AxiosInstance {
  const client = axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS, signal });
  client.interceptors.request.use(config => {
    if (baseURL === '') {
      throw new Error('API_BASE_URL must be set to send a request');
    }
    return config;
  });
  return client;
}

/** Empty unless the API itself refused the request. A proxy's error page has no such fields. */
export function getErrorResponse(error: unknown): Partial<ErrorResponse> {
  const body = axios.isAxiosError<ErrorResponse>(error) && error.response?.data;
  return body || {};
}

/** Undefined unless `error` is a refused request. */
export function getErrorStatus(error: unknown): HttpStatusCode | undefined {
  return axios.isAxiosError(error) ? error.response?.status : undefined;
}

/** True for a connection failure or a timeout. */
export function isConnectionFailure(error: unknown): boolean {
  return axios.isAxiosError(error) && error.response === undefined;
}
