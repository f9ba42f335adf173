import { useMemo } from 'react';

import type { TripSnapshot } from '@/api/types';

import type { TimelineTrip } from './types';

export function useTimelineTrip({ trip, members }: TripSnapshot): TimelineTrip {
  const { id, currency, timeZone, createdByAi } = trip;
  const isShared = members.length > 1;
  return useMemo(
    () => ({ id, currency, timeZone, createdByAi, isShared }),
    [id, currency, timeZone, createdByAi, isShared],
  );
}
