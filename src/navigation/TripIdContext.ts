import { createContext, useContext } from 'react';

export const TripIdContext = createContext<string | null>(null);

/** Returns the ID of the trip whose tabs contain the calling component. */
export function useTripId(): string {
  const tripId = useContext(TripIdContext);
  if (!tripId) throw new Error('useTripId requires a TripIdContext provider');
  return tripId;
}
