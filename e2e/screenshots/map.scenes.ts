import type { Page } from '@playwright/test';

import { buildPlanSnapshot } from '../../test/planFactories';
import { seedTrip, type Account } from '../support/account';
import { openSampleTrip, openTab, openTrip, setDeviceOffline } from '../support/app';
import { defineScene } from './defineScene';

async function openSampleMap(page: Page) {
  await openSampleTrip(page);
  await openTab(page, 'Map');
  await page.getByRole('button', { name: 'Open in Maps' }).waitFor();
}

async function openJapanMap(page: Page, account: Account) {
  const snapshot = buildPlanSnapshot([
    { title: 'Haneda Airport', kind: 'transport', lat: 35.55, lon: 139.78 },
    { title: 'Sensō-ji', lat: 35.71, lon: 139.8 },
    { title: 'Kenroku-en', lat: 36.56, lon: 136.66 },
    { title: 'Dōtonbori', kind: 'meal', lat: 34.67, lon: 135.5 },
    { title: 'Miyajima', kind: 'stay', lat: 34.3, lon: 132.32 },
    { title: 'Oysters', kind: 'meal', placeName: 'Kakiya' },
    { title: 'Tea with Aiko', kind: 'other', placeName: "Aiko's house" },
  ]);
  await seedTrip(account, { ...snapshot, trip: { title: 'Across Japan' } });
  await openTrip(page, account, 'Across Japan');
  await openTab(page, 'Map');
  await page.locator('.leaflet-tile-loaded').first().waitFor();
}

defineScene('map-all-days', ({ page }) => openSampleMap(page));

defineScene('map-day', async ({ page }) => {
  await openSampleMap(page);
  await page.getByRole('radio', { name: 'Day 2' }).tap();
  await page.getByRole('button', { name: 'Next place' }).tap();
});

defineScene('map-unchosen-option', async ({ page }) => {
  await openSampleTrip(page, 'Lisbon weekend');
  await openTab(page, 'Map');
  await page.getByRole('button', { name: 'Previous place' }).tap();
});

defineScene('map-list', async ({ page }) => {
  await openSampleMap(page);
  await page.getByRole('button', { name: 'Show as a list' }).tap();
});

defineScene('map-tiles-offline', async ({ page, account }) => {
  await openJapanMap(page, account);
  await setDeviceOffline(page, true);
});

defineScene('map-unpinned-places', async ({ page, account }) => {
  await openJapanMap(page, account);
  await page.getByRole('button', { name: '2 without a pin' }).tap();
  await page.getByRole('dialog').waitFor();
});

defineScene('map-new-pin', async ({ page, account }) => {
  await openJapanMap(page, account);
  await page.getByRole('button', { name: '2 without a pin' }).tap();
  await page.getByRole('button', { name: /Kakiya/ }).tap();
  await page.locator('.leaflet-container').tap({ position: { x: 140, y: 520 } });
  await page.getByRole('img', { name: 'New pin' }).waitFor();
});

defineScene('map-empty', async ({ page, account }) => {
  await seedTrip(account);
  await openTrip(page, account);
  await openTab(page, 'Map');
  await page.getByText('No places yet').waitFor();
});

defineScene('map-loading', async ({ page, account }) => {
  const tripId = await seedTrip(account);
  await page.route(`**/trips/${tripId}`, () => {});
  await openTrip(page, account);
  await openTab(page, 'Map');
});
