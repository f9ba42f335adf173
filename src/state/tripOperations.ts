import { changeTripCurrency, shiftTripDates } from '@/api/tripOperations';
import type { Trip } from '@/api/types';
import type { DateRange } from '@/domain/time/calendarDates';

import { useApiClient } from './apiClient';
import { useTripSync } from './trips';

/** Each operation rewrites many records in one server transaction, so it needs a connection. */
interface TripOperations {
  shiftDates: (range: DateRange) => Promise<Trip>;
  changeCurrency: (currency: string) => Promise<Trip>;
}

export function useTripOperations(tripId: string): TripOperations {
  const api = useApiClient();
  const { flushEdits, refreshTrip } = useTripSync();

  async function runOperation(sendRequest: () => Promise<void>): Promise<Trip> {
    await flushEdits(tripId);
    await sendRequest();
    return (await refreshTrip(tripId)).trip;
  }

  return {
    shiftDates: (range) => runOperation(() => shiftTripDates(api, tripId, range)),
    changeCurrency: (currency) => runOperation(() => changeTripCurrency(api, tripId, currency)),
  };
}
