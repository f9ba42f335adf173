import axios, { type AxiosInstance, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { isPlainObject } from 'es-toolkit';

import type { ApiConnection } from '@/services/types';

import { ApiError, BLOCKED_ERROR_CODE, NETWORK_ERROR_CODE } from './ApiError';

export type ApiClient = AxiosInstance;

export const HEALTH_PATH = '/health';

const DEFAULT_TIMEOUT_MS = 20_000;

interface ApiClientOptions {
  getToken: () => string | null;
  /** Called after each request with whether the API server answered it. */
  onReachability: (isReachable: boolean) => void;
  /** Called when the server refuses the current token. */
  onUnauthorized: () => void;
}

export function buildAuthHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Returns the error code for a status that means the same from a proxy as from the API server. */
function getProxyErrorCode(status: number): string | null {
  if (status === 413) return 'payload_too_large';
  if (status === 429) return 'rate_limited';
  if (status >= 500 && status <= 504) return 'internal_error';
  return null;
}

/** Returns null for a response that may be a captive portal's. */
function parseErrorResponse({ status, data, headers }: AxiosResponse<unknown>): ApiError | null {
  const retryAfterMs = (Number(headers['retry-after']) || 0) * 1000;
  if (isPlainObject(data) && typeof data.code === 'string') {
    const { code, message, ...details } = data;
    return new ApiError(code, message, { status, retryAfterMs, details });
  }
  const code = getProxyErrorCode(status);
  const message = `The response with status ${status} is not from the API server`;
  return code ? new ApiError(code, message, { status, retryAfterMs }) : null;
}

function isHtmlResponse({ headers }: AxiosResponse): boolean {
  return String(headers['content-type']).startsWith('text/html');
}

export function createApiClient(
  { baseUrl, adapter }: ApiConnection,
  { getToken, onReachability, onUnauthorized }: ApiClientOptions,
): ApiClient {
  const client = axios.create({ baseURL: baseUrl, adapter, timeout: DEFAULT_TIMEOUT_MS });

  function hasCurrentToken(config: InternalAxiosRequestConfig | undefined): boolean {
    return config?.headers.Authorization === buildAuthHeaders(getToken()).Authorization;
  }

  function throwNetworkError(message: string): never {
    onReachability(false);
    throw new ApiError(NETWORK_ERROR_CODE, message);
  }

  /** A captive portal intercepts every request, and so the probe too. A proxy's filter blocks only some. */
  async function throwInterceptionError({ config, status }: AxiosResponse): Promise<never> {
    const message = `The response for ${config.url} with status ${status} is not from the API server`;
    if (config.url === HEALTH_PATH) throwNetworkError(message);
    await client.get(HEALTH_PATH, { signal: config.signal });
    throw new ApiError(BLOCKED_ERROR_CODE, message);
  }

  async function handleResponse(response: AxiosResponse): Promise<AxiosResponse> {
    // A captive portal answers 200 with its own page, which must not count as an acknowledgement.
    if (isHtmlResponse(response)) return throwInterceptionError(response);
    onReachability(true);
    // The caller would store this response among the data of the next account.
    if (response.config.headers.Authorization && !hasCurrentToken(response.config)) {
      throw new ApiError('unauthorized', `The session ended during the request for ${response.config.url}`);
    }
    return response;
  }

  async function handleError(error: unknown): Promise<never> {
    if (!axios.isAxiosError(error) || error.code === axios.AxiosError.ERR_CANCELED) throw error;
    if (!error.response) throwNetworkError(error.message);
    const apiError = parseErrorResponse(error.response);
    if (!apiError) return throwInterceptionError(error.response);
    onReachability(true);

    // A late 401 for an earlier session's token must not end the current session.
    if (apiError.code === 'unauthorized' && hasCurrentToken(error.config)) onUnauthorized();
    throw apiError;
  }

  client.interceptors.request.use((config) => {
    config.headers.set(buildAuthHeaders(getToken()));
    return config;
  });
  client.interceptors.response.use(handleResponse, handleError);
  return client;
}
