import type { Page } from '@playwright/test';

import { buildPlanSnapshot } from '../test/planFactories';
import { fetchSnapshot, seedTrip, type Account } from './support/account';
import { openTab, openTrip } from './support/app';
import { expect, test } from './support/fixtures';

async function openMap(page: Page, account: Account) {
  const snapshot = buildPlanSnapshot([
    { title: 'Brandenburg Gate', lat: 52.5163, lon: 13.3777 },
    { title: 'Lunch', placeName: 'Curry 36' },
    { title: 'Marienplatz', day: '2027-04-07', lat: 48.1374, lon: 11.5755 },
  ]);
  const tripId = await seedTrip(account, snapshot);
  await openTrip(page, account);
  await openTab(page, 'Map');
  return tripId;
}

test('draws the bundled tiles under a trip across a country', async ({ page, account }) => {
  await openMap(page, account);

  await expect(page.locator('.leaflet-tile-loaded').first()).toHaveJSProperty('naturalWidth', 256);
});

test('shows a tapped pin in the timeline', async ({ page, account }) => {
  await openMap(page, account);

  await page.getByRole('button', { name: 'Pin 1, Marienplatz' }).tap();
  await page.getByRole('button', { name: 'Show in timeline' }).tap();

  await expect(page.getByRole('button', { name: 'Actions for Marienplatz' })).toBeInViewport();
});

test('stores the tapped position of a new pin on the server', async ({ page, account }) => {
  const tripId = await openMap(page, account);
  await page.getByRole('radio', { name: 'Day 1' }).tap();
  await page.getByRole('button', { name: '1 without a pin' }).tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Curry 36/ })
    .tap();

  await page.locator('.leaflet-container').tap({ position: { x: 100, y: 480 } });
  await page.getByRole('button', { name: 'Save pin' }).tap();

  const fetchLunch = async () => {
    const { items } = await fetchSnapshot(account, tripId);
    return items.find((item) => item.title === 'Lunch');
  };
  await expect
    .poll(fetchLunch)
    .toMatchObject({ lat: expect.closeTo(52.515, 3), lon: expect.closeTo(13.3757, 3) });
});
