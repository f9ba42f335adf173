import type { Page } from '@playwright/test';

import { buildPlanSnapshot } from '../../test/planFactories';
import { seedTrip, type Account } from '../support/account';
import { openSampleTrip, openTab, openTrip, setDeviceOffline, tapButton, tapButtons } from '../support/app';
import { failRequests, stallRequests } from '../support/requests';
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

async function dropPin(page: Page) {
  await tapButtons(page, '2 without a pin', /Kakiya/);
  await page.locator('.leaflet-container').tap({ position: { x: 118, y: 358 } });
  await page.getByRole('img', { name: 'New pin' }).waitFor();
}

defineScene('map-all-days', ({ page }) => openSampleMap(page));

defineScene('map-day', async ({ page }) => {
  await openSampleMap(page);
  await page.getByRole('radio', { name: 'Day 2' }).tap();
  await tapButton(page, 'Next place');
  await page.getByRole('heading', { name: 'Bamboo grove' }).waitFor();
});

defineScene('map-unchosen-option', async ({ page }) => {
  await openSampleMap(page);
  await page.getByRole('radio', { name: 'Day 2' }).tap();
  await tapButton(page, 'Previous place');
  await page.getByText(/^Not chosen · /).waitFor();
});

defineScene('map-zoomed-in', async ({ page }) => {
  await openSampleMap(page);
  await tapButton(page, /^Pin 2, Haruka express/);
  await page.getByRole('button', { name: 'Show all pins' }).waitFor();
});

defineScene('map-long-content', async ({ page, account }) => {
  const title = 'Dawn walk through the ten thousand gates to the summit, before the crowds arrive';
  const snapshot = buildPlanSnapshot([
    {
      options: [
        {
          name: 'If everyone is awake early and the weather holds',
          items: [{ title, lat: 34.9671, lon: 135.7727 }],
        },
      ],
    },
    { title: '清水寺と三年坂・二年坂の散策', lat: 34.9949, lon: 135.785 },
    { title: '西本願寺', lat: 34.9922, lon: 135.7516 },
    { title: '錦市場で食べ歩き', kind: 'meal', lat: 35.005, lon: 135.7649 },
  ]);
  await seedTrip(account, { ...snapshot, trip: { title } });
  await openTrip(page, account, title);
  await openTab(page, 'Map');
  await tapButton(page, 'Previous place');
  await page.getByText(/^Undecided · /).waitFor();
});

defineScene('map-list', async ({ page }) => {
  await openSampleMap(page);
  await page.getByRole('radio', { name: 'Day 2' }).tap();
  await tapButton(page, 'Show as a list');
  await page.getByRole('button', { name: 'Show the map' }).waitFor();
});

defineScene('map-list-menu', async ({ page, account }) => {
  await openJapanMap(page, account);
  await tapButtons(page, 'Show as a list', /^Oysters/);
  await page.getByRole('button', { name: 'Add a pin' }).waitFor();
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
  await dropPin(page);
});

defineScene('map-pin-saved', async ({ page, account }) => {
  await openJapanMap(page, account);
  await dropPin(page);
  await tapButton(page, 'Save pin');
  await page.getByText('Pin added').waitFor();
});

defineScene('map-pin-search', async ({ page, account }) => {
  await openJapanMap(page, account);
  await tapButtons(page, '2 without a pin', /Kakiya/, 'Search');
  await page.getByRole('searchbox').fill('Kakiya oyster bar');
  await page.getByText('Not in our list of places').waitFor();
});

defineScene('map-empty', async ({ page, account }) => {
  await seedTrip(account);
  await openTrip(page, account);
  await openTab(page, 'Map');
  await page.getByText('No places yet').waitFor();
});

defineScene('map-loading', async ({ page, account }) => {
  await stallRequests(page, `**/trips/${await seedTrip(account)}`);
  await openTrip(page, account);
  await openTab(page, 'Map');
  await page.getByRole('heading', { name: 'Map' }).waitFor();
});

defineScene('map-error', async ({ page, account }) => {
  await failRequests(page, `**/trips/${await seedTrip(account)}`);
  await openTrip(page, account);
  await openTab(page, 'Map');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});
