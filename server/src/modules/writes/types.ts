import type { Transaction } from '../../db/database.js';
import type { Trip } from '../trips/schemas.js';

/** Who requests a write, and under which conditions. */
export interface WriteOrigin {
  userId: string;
  /** A repeated write with the same key returns the first outcome and changes nothing. */
  idempotency?: { key: string; operation: string };
  /** The write is refused if the trip's currency differs. */
  expectedCurrency?: string;
}

export interface Write {
  transaction: Transaction;
  userId: string;
  /** The locked trip at its new revision, or null for a write to the user's private phrases. */
  trip: Trip | null;
}

export interface TripWrite extends Write {
  trip: Trip;
}

export interface WriteOutcome<Result> {
  result: Result;
  tripId: string | null;
  revision: number | null;
}
