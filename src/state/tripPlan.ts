import type { TripSnapshot } from '@/api/types';
import type { Timeline } from '@/domain/timeline/types';

import { useEngine } from './EngineContext';
import { useTripSnapshot, type TripResult } from './tripSnapshot';

export type TripPlanResult = TripResult<{ snapshot: TripSnapshot; timeline: Timeline }>;

/** Returns `useTripSnapshot` with its timeline, which is built once per edit for all screens. */
export function useTripPlan(tripId: string): TripPlanResult {
  const { views } = useEngine();
  const result = useTripSnapshot(tripId);
  return result.status === 'ready' ? { ...result, timeline: views.getTimeline(result.snapshot) } : result;
}
