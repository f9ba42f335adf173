import type { DateRange } from '@/domain/time/calendarDates';

import type { ApiClient } from './client';

export async function shiftTripDates(api: ApiClient, tripId: string, range: DateRange): Promise<void> {
  await api.post(`/trips/${tripId}/shift-dates`, range);
}

export async function changeTripCurrency(api: ApiClient, tripId: string, currency: string): Promise<void> {
  await api.post(`/trips/${tripId}/change-currency`, { currency });
}
