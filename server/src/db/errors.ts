import type { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { ApiError, type ErrorCode } from '../errors.js';
import { limits } from '../limits.js';

type Violation = [code: ErrorCode, field: string, rule: string];

const AMOUNT_RULE = `must not exceed ${limits.amountMinor} minor units`;

/** Rules that span fields or records. PostgreSQL enforces them, so they hold for every write path. */
const violationByConstraint: Record<string, Violation> = {
  trips_date_order_check: ['validation_failed', 'endDate', 'must be on or after startDate'],
  trips_duration_check: ['validation_failed', 'endDate', `must keep the trip within ${limits.tripDays} days`],
  trips_coordinates_check: ['validation_failed', 'destLat', 'and destLon must be set together'],
  trips_budget_check: ['amount_too_large', 'budgetMinor', AMOUNT_RULE],
  items_time_order_check: ['validation_failed', 'endAt', 'must be after startAt'],
  items_coordinates_check: ['validation_failed', 'lat', 'and lon must be set together'],
  items_cost_check: ['amount_too_large', 'costMinor', AMOUNT_RULE],
  items_option_fk: ['invalid_reference', 'optionId', 'must name an option of this trip'],
  branches_chosen_option_fk: ['option_not_in_branch', 'chosenOptionId', 'must name an option of this branch'],
  options_branch_fk: ['invalid_reference', 'branchId', 'must name a branch of this trip'],
  cost_lines_amount_check: ['amount_too_large', 'amountMinor', AMOUNT_RULE],
  todos_item_fk: ['invalid_reference', 'itemId', 'must name an item of this trip'],
  album_entries_photo_check: ['validation_failed', 'photoId', 'is required when type is photo'],
  album_entries_coordinates_check: ['validation_failed', 'lat', 'and lon must be set together'],
  comments_entry_fk: ['invalid_reference', 'entryId', 'must name an album entry of this trip'],
};

/** SQLSTATE classes: connection exception, insufficient resources, object not ready, operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|55|57)/;

export function createUnavailableError(cause: unknown): ApiError {
  return new ApiError('database_unavailable', 'PostgreSQL is unavailable; retry the request', { cause });
}

/** Returns the ApiError for a lost connection or a violated constraint, and otherwise undefined. */
export function translateQueryError({ cause }: DrizzleQueryError): ApiError | undefined {
  if (!(cause instanceof pg.DatabaseError) || UNAVAILABLE_SQLSTATE_PATTERN.test(cause.code ?? '')) {
    return createUnavailableError(cause);
  }

  const violation = violationByConstraint[cause.constraint ?? ''];
  if (!violation) return undefined;

  const [code, field, rule] = violation;
  return new ApiError(code, `${field} ${rule}`, { details: { field } });
}
