import type { TripSnapshot } from '@/api/types';

import { pressByRole, renderTrip } from './renderApp';

export async function renderBudget(snapshot: TripSnapshot) {
  const app = await renderTrip(snapshot);
  await pressByRole('tab', 'Budget');
  return app;
}
