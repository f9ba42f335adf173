import type { ErrorCode } from '@/api/types';

/** Thrown by a route to answer with an error body. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly details: Record<string, unknown> = {},
  ) {
    super(`The request failed with code ${code}`);
  }
}
