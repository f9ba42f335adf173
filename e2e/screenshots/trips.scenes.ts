import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { buildItem } from '../../test/factories';
import { buildPlanSnapshot, buildPricedOption } from '../../test/planFactories';
import { seedTrip, signInAccount, type Account } from '../support/account';
import { API_URL } from '../support/addresses';
import { uploadSamplePhoto } from '../support/album';
import { openApp, openTab, setDeviceOffline, tapButton } from '../support/app';
import { getButton } from '../support/forms';
import { failRequests, stallRequests } from '../support/requests';
import { createMember } from '../support/sharing';
import { defineScene } from './defineScene';

const TRIP_LIST_URL = `${API_URL}/trips*`;

async function openSampleTrips(page: Page) {
  await openApp(page, await signInAccount('mia@example.com'));
  await expect(page.getByText('from ¥184,200')).toBeVisible();
}

defineScene('trips-list', async ({ page }) => {
  await openSampleTrips(page);
  await openTab(page, 'All');
  await expect(page.getByText(/ ago$/)).toBeVisible();
});

defineScene('trips-past', async ({ page }) => {
  await openSampleTrips(page);
  await openTab(page, 'Past');
  await expect(page.getByText(/ ago$/)).toBeVisible();
  await expect(page.getByText(/^(All decided|\d+ plans)$/)).toBeVisible();
});

defineScene('trips-long-text', async ({ page, account }) => {
  const options = [buildPricedOption('Villa', 98_765_432_100), buildPricedOption('Yacht', 99_000_000_000)];
  const tripId = await seedTrip(account, {
    ...buildPlanSnapshot([{ label: 'Stay', options }]),
    trip: {
      title: 'Three generations, two islands and one very long ferry ride around Bali & Lombok',
      destination: 'Ubud, Gianyar Regency, Bali, Indonesia',
      endDate: '2027-06-03',
      currency: 'IDR',
    },
  });
  for (const name of ['Ben', 'Chloé', 'Dev', 'Emma', 'Finn', '花子'])
    await createMember(account, tripId, name);
  await seedTrip(account, {
    trip: {
      title: '家族で行く年末年始の京都と奈良',
      destination: '京都',
      startDate: '2027-12-28',
      endDate: '2028-01-03',
    },
    items: [buildItem({ day: '2027-12-28' })],
  });
  await openApp(page, account);
  await expect(page.getByText('1 to decide')).toBeVisible();
  await expect(page.getByText('1 plan')).toBeVisible();
});

async function openTripsWithPhotoCover(page: Page, account: Account) {
  const tripId = await seedTrip(account, buildPlanSnapshot([{ title: 'Museum Island', costMinor: 2400 }]));
  const coverPhotoId = randomUUID();
  await uploadSamplePhoto(account, tripId, coverPhotoId);
  const { trip } = (await account.api.get(`/trips/${tripId}`)).data;
  await account.api.patch(`/trips/${tripId}`, { updatedAt: trip.updatedAt, coverPhotoId });
  await openApp(page, account);
  await expect(page.locator('img').last()).toBeVisible();
  await expect(page.getByText('1 plan')).toBeVisible();
}

defineScene('trips-photo-cover', ({ page, account }) => openTripsWithPhotoCover(page, account));

defineScene('trips-photo-cover-opened', async ({ page, account }) => {
  await openTripsWithPhotoCover(page, account);
  await tapButton(page, /Berlin in spring/);
  await expect(page.getByText('Museum Island')).toBeVisible();
});

defineScene('trips-empty', async ({ page, account }) => {
  await openApp(page, account);
  await expect(page.getByText('No trips yet')).toBeVisible();
});

defineScene('trips-none-upcoming', async ({ page, account }) => {
  await seedTrip(account, { trip: { startDate: '2020-05-01', endDate: '2020-05-03' } });
  await openApp(page, account);
  await openTab(page, 'Upcoming');
  await expect(page.getByText('Nothing coming up')).toBeVisible();
});

defineScene('trips-none-past', async ({ page, account }) => {
  await seedTrip(account, { trip: { startDate: '2040-05-01', endDate: '2040-05-03' } });
  await openApp(page, account);
  await openTab(page, 'Past');
  await expect(page.getByText('No past trips')).toBeVisible();
});

defineScene('trips-loading', async ({ page, account }) => {
  await stallRequests(page, TRIP_LIST_URL);
  await openApp(page, account);
  await expect(page.getByRole('progressbar')).toBeVisible();
});

defineScene('trips-failed', async ({ page, account }) => {
  await failRequests(page, TRIP_LIST_URL);
  await openApp(page, account);
  await expect(getButton(page, 'Retry')).toBeVisible();
});

defineScene('trips-details-loading-and-failed', async ({ page, account }) => {
  const stalledTripId = await seedTrip(account);
  const failedTripId = await seedTrip(account, { trip: { title: 'Hut to hut', destination: 'Dolomites' } });
  await stallRequests(page, `${API_URL}/trips/${stalledTripId}`);
  await failRequests(page, `${API_URL}/trips/${failedTripId}`);
  await openApp(page, account);
  await expect(page.getByText('Details didn’t load')).toBeVisible();
});

defineScene('trips-offline', async ({ page }) => {
  await openSampleTrips(page);
  await setDeviceOffline(page, true);
  await expect(getButton(page, 'Draft with AI, Offline')).toBeVisible();
});

defineScene('trips-offline-not-downloaded', async ({ page }) => {
  await openSampleTrips(page);
  await setDeviceOffline(page, true);
  await openTab(page, 'Past');
  await expect(page.getByText('Not on this phone yet')).toBeVisible();
});

defineScene('trips-offline-first-start', async ({ page, account }) => {
  await openApp(page, account, { isOffline: true });
  await expect(page.getByText('You’re offline')).toBeVisible();
});
