/** The HTTP status of every error code. The app maps each code to a translated message. */
export const statusByErrorCode = {
  // Any request
  bad_request: 400,
  validation_failed: 400,
  unauthorized: 401,
  forbidden: 403,
  route_not_found: 404,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,

  // Sign-in
  invalid_code: 401,
  mail_unavailable: 503,

  // Trips and records
  trip_not_found: 404,
  record_not_found: 404,
  stale_write: 409,
  currency_changed: 409,
  id_in_use: 409,
  idempotency_key_reused: 422,
  invalid_reference: 422,
  option_not_in_branch: 422,
  option_not_empty: 422,
  last_option: 422,
  too_many_trips: 422,
  too_many_items: 422,
  too_many_branches: 422,
  too_many_options: 422,
  too_many_cost_lines: 422,
  too_many_todos: 422,
  too_many_phrases: 422,
  too_many_album_entries: 422,
  too_many_comments: 422,
  too_many_entry_comments: 422,
  trip_too_large: 422,
  amount_too_large: 422,

  // Photos
  photo_too_large: 413,
  invalid_photo: 422,
  too_many_pixels: 422,
  too_many_photos: 422,
  too_many_uploads: 503,
  storage_unavailable: 503,

  // Invites
  platform_mismatch: 403,
  invite_invalid: 404,
  too_many_members: 422,

  // AI
  ai_unavailable: 503,
  ai_search_unavailable: 503,
  ai_daily_limit: 429,
  too_many_ai_jobs: 429,
  ai_trip_required: 403,
  ai_job_not_found: 404,
  ai_job_not_done: 409,
  ai_target_changed: 409,
  ai_no_target: 422,
  ai_target_free: 422,
  ai_target_unpriced: 422,
  ai_target_too_short: 422,
  ai_target_too_large: 422,
} as const;

export type ErrorCode = keyof typeof statusByErrorCode;

interface ApiErrorOptions extends ErrorOptions {
  /** Properties added to the response body, such as `field` or `currentRecord`. */
  details?: Record<string, unknown>;
}

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly details: Record<string, unknown>;

  constructor(code: ErrorCode, message: string, { details = {}, cause }: ApiErrorOptions = {}) {
    super(message, { cause });
    this.code = code;
    this.statusCode = statusByErrorCode[code];
    this.details = details;
  }
}

export class ValidationError extends ApiError {
  constructor(field: string, message: string) {
    super('validation_failed', message, { details: { field } });
  }
}
