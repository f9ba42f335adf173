import type { TripSnapshot } from '@/api/types';
import { buildTimeline } from '@/domain/timeline/buildTimeline';

import { TRIP_ID } from './factories';
import { buildPlanSnapshot, buildPricedOption, type NodeSpec } from './planFactories';
import { renderTrip } from './renderApp';

export const GARDEN = buildPricedOption('Garden', 1000, { isChosen: true });
export const GALLERY = buildPricedOption('Gallery', 2500, { tag: 'rain' });
export const BOOKED_TOUR = { name: 'Tour', items: [{ title: 'Boat tour', reservationCode: 'K7Q2' }] };

export const MORNING = { label: 'Morning', options: [GARDEN, GALLERY] };
export const UNDECIDED_DINNER = {
  label: 'Dinner',
  options: [buildPricedOption('Ramen', 3000), buildPricedOption('Kaiseki', 9000)],
};

/** Opens a trip with `nodes`. `getStoredPlan` reads its timeline from the server. */
export async function renderPlan(nodes: NodeSpec[], overrides?: Partial<TripSnapshot>) {
  const app = await renderTrip(buildPlanSnapshot(nodes, overrides));
  return { ...app, getStoredPlan: () => buildTimeline(app.server.getSnapshot(TRIP_ID)) };
}
