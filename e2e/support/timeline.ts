import type { Page } from '@playwright/test';

import type { TripSnapshot } from '@/api/types';

import { seedTrip, type Account } from './account';
import { openTrip, tapButton } from './app';

export async function openSeededTrip(page: Page, account: Account, snapshot: TripSnapshot) {
  const tripId = await seedTrip(account, snapshot);
  await openTrip(page, account, snapshot.trip.title);
  return tripId;
}

export async function selectItems(page: Page, titles: string[]) {
  await tapButton(page, 'Select');
  for (const name of titles) await page.getByRole('checkbox', { name, exact: true }).tap();
}
