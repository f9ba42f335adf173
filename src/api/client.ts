import axios, { type AxiosInstance, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { isPlainObject } from 'es-toolkit';

import type { ApiConnection } from '@/services/types';

import { ApiError, isNetworkError, NETWORK_ERROR_CODE } from './ApiError';

export type ApiClient = AxiosInstance;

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

/** Returns the error code for a response that a proxy or captive portal sent in place of the API server. */
function getProxyErrorCode(status: number): string {
  if (status === 413) return 'payload_too_large';
  if (status === 429) return 'rate_limited';
  if (status >= 500 && status <= 504) return 'internal_error';
  return NETWORK_ERROR_CODE;
}

function parseErrorResponse({ status, data, headers }: AxiosResponse<unknown>): ApiError {
  const retryAfterMs = (Number(headers['retry-after']) || 0) * 1000;
  if (isPlainObject(data) && typeof data.code === 'string') {
    const { code, message, ...details } = data;
    return new ApiError(code, message, { status, retryAfterMs, details });
  }
  const code = getProxyErrorCode(status);
  const message = `The response with status ${status} is not from the API server`;
  return new ApiError(code, message, code === NETWORK_ERROR_CODE ? {} : { status, retryAfterMs });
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

  function handleResponse(response: AxiosResponse): AxiosResponse {
    // A captive portal answers 200 with its own page, which must not count as an acknowledgement.
    const isFromApiServer = !isHtmlResponse(response);
    onReachability(isFromApiServer);
    if (!isFromApiServer) throw parseErrorResponse(response);
    // The caller would store this response among the data of the next account.
    if (response.config.headers.Authorization && !hasCurrentToken(response.config)) {
      throw new ApiError('unauthorized', `The session ended during the request for ${response.config.url}`);
    }
    return response;
  }

  function handleError(error: unknown): never {
    if (!axios.isAxiosError(error) || error.code === axios.AxiosError.ERR_CANCELED) throw error;
    const apiError = error.response
      ? parseErrorResponse(error.response)
      : new ApiError(NETWORK_ERROR_CODE, error.message);
    onReachability(!isNetworkError(apiError));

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
