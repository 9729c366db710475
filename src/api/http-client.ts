import axios, { type AxiosInstance } from 'axios';

import type { Transport } from '@/services/transport';

import { convertToApiError } from './api-error';

export const REQUEST_TIMEOUT_MS = 30_000;

/** Returns a client whose failed requests reject with `ApiError`. */
export function createHttpClient(
  transport: Transport,
  session?: { token: string; signal?: AbortSignal },
): AxiosInstance {
  const client = axios.create({
    baseURL: transport.baseUrl,
    adapter: transport.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: session && { Authorization: `Bearer ${session.token}` },
    signal: session?.signal,
  });
  client.interceptors.response.use(undefined, (error) => Promise.reject(convertToApiError(error)));
  return client;
}
