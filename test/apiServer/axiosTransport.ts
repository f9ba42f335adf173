import axios, {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { mapKeys } from 'es-toolkit';

import type { ApiRequest, ApiResponse } from './handleRequest';

function parseRequest(config: InternalAxiosRequestConfig): ApiRequest {
  const url = new URL(axios.getUri(config));
  const headers = config.headers.toJSON(true) as Record<string, string>;
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: mapKeys(headers, (_, name) => name.toLowerCase()),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

/** Resolves or throws as a real adapter does for `apiResponse`; null stands for a lost connection. */
export function settleResponse(
  config: InternalAxiosRequestConfig,
  apiResponse: ApiResponse | null,
): AxiosResponse {
  if (!apiResponse) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const { status, headers, body } = apiResponse;
  const response = { config, status, statusText: '', headers, data: JSON.stringify(body) ?? '' };
  if (config.validateStatus?.(status) === false) {
    throw new AxiosError(`Request failed with status ${status}`, undefined, config, null, response);
  }
  return response;
}

export function createAdapter(respond: (request: ApiRequest) => Promise<ApiResponse | null>): AxiosAdapter {
  return async (config) => {
    const apiResponse = await new Promise<ApiResponse | null>((resolve, reject) => {
      const handleAbort = () => resolve(null);
      config.signal?.addEventListener?.('abort', handleAbort);
      respond(parseRequest(config))
        .then(resolve, reject)
        .finally(() => config.signal?.removeEventListener?.('abort', handleAbort));
    });
    return settleResponse(config, apiResponse);
  };
}
