/** The code of a request that got no answer from the API server. */
export const NETWORK_ERROR_CODE = 'network_error';

/** The code of a request that a proxy answered although the API server is reachable. */
export const BLOCKED_ERROR_CODE = 'request_blocked';

interface ApiErrorOptions {
  status?: number;
  retryAfterMs?: number;
  details?: Record<string, unknown>;
}

/** The error with which every request of the API client rejects. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** A snake_case code, which is also a key of the `errors` translations. */
  readonly code: string;
  /** The HTTP status, or null if there was no response or it says nothing about the request. */
  readonly status: number | null;
  /** The name of the invalid field, for a validation error. */
  readonly field: string | null;
  readonly retryAfterMs: number;
  /** The properties of the response body other than `code` and `message`. */
  readonly details: Record<string, unknown>;

  constructor(
    code: string,
    message: string,
    { status, retryAfterMs = 0, details = {} }: ApiErrorOptions = {},
  ) {
    super(message);
    this.code = code;
    this.status = status ?? null;
    this.field = typeof details.field === 'string' ? details.field : null;
    this.retryAfterMs = retryAfterMs;
    this.details = details;
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unknown';
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isNetworkError(error: unknown): boolean {
  return hasErrorCode(error, NETWORK_ERROR_CODE);
}

/** Unlike an outage, these failures can be caused by the request itself, so their repeats are counted. */
export function isCountedFailure(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.status === 500 || error.code === BLOCKED_ERROR_CODE);
}

const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** Returns whether the server refused the request itself, so that repeating it unchanged cannot succeed. */
export function isRejection(error: unknown): error is ApiError & { status: number } {
  if (!(error instanceof ApiError) || error.status === null) return false;
  return error.status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(error.status);
}
