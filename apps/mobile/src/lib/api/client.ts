import { create as createAxiosInstance, isAxiosError, type AxiosInstance } from 'axios';
import type { AppAdapters } from '../../types/adapters';
import { createOfflineError, createResponseError } from '../errors';

const REQUEST_TIMEOUT_MS = 20_000;

export type HttpClient = AxiosInstance;

export type Authorization = { headers: Record<string, string>; onUnauthorized(): void };

/** Every failed call rejects with a RequestError. */
export function createHttpClient({ serverUrl, httpAdapter }: AppAdapters, authorization?: Authorization): HttpClient {
  const api = createAxiosInstance({
    baseURL: serverUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: authorization?.headers,
  });

  api.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    if (!error.response) throw createOfflineError();
    if (error.response.status === 401) authorization?.onUnauthorized();
    throw createResponseError(error.response.status, error.response.data);
  });
  return api;
}
