import type { Pace } from '../schemas.js';
import { convertToMajorUnits } from './activity.js';

interface TripFields {
  destination: string;
  currency: string;
  partySize: number;
  interests: string[];
  pace: Pace;
  notes: string;
}

/** The `trip` property of every prompt's data. */
export interface TripData extends TripFields {
  /** For the whole party, in major units. */
  dailyBudget: number | null;
}

export function buildTripData(trip: TripFields & { dailyBudgetMinor: number | null }): TripData {
  const { destination, currency, partySize, interests, pace, notes, dailyBudgetMinor } = trip;
  const dailyBudget = dailyBudgetMinor === null ? null : convertToMajorUnits(dailyBudgetMinor, currency);
  return { destination, currency, partySize, interests, pace, dailyBudget, notes };
}
