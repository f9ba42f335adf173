import { useMemo, useState } from 'react';

import type { Trip } from '@/api/types';
import type { DayRoute, RouteStop } from '@/domain/map/routes';
import { useToday } from '@/hooks/useClock';

export interface MapSelection {
  /** Null if all days are shown. */
  date: string | null;
  /** The routes that pass the day filter, and their stops. */
  routes: DayRoute[];
  stops: RouteStop[];
  /** Undefined only if `stops` is empty. */
  selectedStop: RouteStop | undefined;
  selectDate: (date: string | null) => void;
  selectItem: (itemId: string) => void;
}

/** Starts on today. A day without a place falls back to all days, and an item to the first stop. */
export function useMapSelection(trip: Trip, allRoutes: DayRoute[]): MapSelection {
  const today = useToday(trip.timeZone);
  const [requestedDate, selectDate] = useState<string | null>(today);
  const [requestedItemId, selectItem] = useState<string | null>(null);

  const dayRoute = allRoutes.find(({ day }) => day.date === requestedDate);
  const routes = useMemo(() => (dayRoute ? [dayRoute] : allRoutes), [dayRoute, allRoutes]);
  const stops = useMemo(() => routes.flatMap((route) => route.stops), [routes]);
  const selectedStop = stops.find(({ item }) => item.id === requestedItemId) ?? stops[0];
  return { date: dayRoute?.day.date ?? null, routes, stops, selectedStop, selectDate, selectItem };
}
