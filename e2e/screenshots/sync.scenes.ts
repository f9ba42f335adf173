import type { Page } from '@playwright/test';

import type { Trip } from '@/api/types';

import { buildItem } from '../../test/factories';
import { fetchSnapshot, seedTrip, type Account } from '../support/account';
import { addAlbumPhotos, getSamplePhotoPath, openAlbum } from '../support/album';
import { openTrip, setDeviceOffline, tapButton, tapButtons } from '../support/app';
import { getButton } from '../support/forms';
import { failRequests } from '../support/requests';
import { createMember, LONG_DISPLAY_NAME, LONG_TRIP_TITLE } from '../support/sharing';
import { editItem, getSyncStatus } from '../support/sync';
import { defineScene } from './defineScene';

const ITEM_URL = '**/items/*';
/** An edit stalls after five attempts, whose backoff adds up to 15 s. */
const STALL_TIMEOUT_MS = 60_000;

/** Opens a trip that Jonas shares, and goes offline. */
async function openOfflineTrip(page: Page, account: Account, trip: Partial<Trip> = {}) {
  const tripId = await seedTrip(account, {
    trip,
    items: [
      buildItem({ title: 'Pergamon Museum', costMinor: 2400 }),
      buildItem({ title: 'Lunch at the market hall', kind: 'meal', costMinor: 3200, sortIndex: 2048 }),
    ],
  });
  const jonas = await createMember(account, tripId, 'Jonas');
  const { items } = await fetchSnapshot(jonas, tripId);
  await openTrip(page, account, trip.title);
  await page.getByText('Pergamon Museum', { exact: true }).waitFor();
  await setDeviceOffline(page, true);
  return { tripId, jonas, lunch: items.find(({ kind }) => kind === 'meal')! };
}

async function overwriteLunch(page: Page, account: Account) {
  const { tripId, jonas, lunch } = await openOfflineTrip(page, account);
  await editItem(page, lunch.title, { Cost: '38', Notes: 'Street food Thursday, go early' });
  const fields = { costMinor: 4500, notes: 'Table booked for four', updatedAt: lunch.updatedAt };
  await jonas.api.patch(`/trips/${tripId}/items/${lunch.id}`, fields);
  await setDeviceOffline(page, false);
}

async function openReview(page: Page) {
  await tapButton(page, /to review$/);
  await getButton(page, 'Review').waitFor({ state: 'hidden' });
}

async function openFailedUpload(page: Page, account: Account) {
  await seedTrip(account);
  await failRequests(page, '**/photos', 413, 'photo_too_large');
  await openAlbum(page, account);
  await addAlbumPhotos(page, getSamplePhotoPath('oldTown-lagoon'));
  await openReview(page);
}

defineScene('sync-offline', async ({ page, account }) => {
  await openOfflineTrip(page, account);
  await editItem(page, 'Pergamon Museum', { Title: 'Neues Museum' });
  await getSyncStatus(page, '1 change waiting').waitFor();
});

defineScene('sync-retrying', async ({ page, account }) => {
  await openOfflineTrip(page, account);
  await editItem(page, 'Pergamon Museum', { Title: 'Neues Museum' });
  await failRequests(page, ITEM_URL);
  await setDeviceOffline(page, false);
  await getSyncStatus(page, 'Trying again').waitFor();
});

defineScene('sync-conflict', async ({ page, account }) => {
  await overwriteLunch(page, account);
  await getButton(page, '1 change to review').waitFor();
});

defineScene('sync-review-replaced', async ({ page, account }) => {
  await overwriteLunch(page, account);
  await openReview(page);
});

defineScene('sync-review-rejected', async ({ page, account }) => {
  const { tripId, jonas, lunch } = await openOfflineTrip(page, account);
  await editItem(page, lunch.title, { Notes: 'Street food Thursday, go early' });
  await editItem(page, 'Pergamon Museum', { Title: 'Neues Museum', Cost: '28' });
  await jonas.api.delete(`/trips/${tripId}/items/${lunch.id}`, { params: { updatedAt: lunch.updatedAt } });
  await account.api.post(`/trips/${tripId}/change-currency`, { currency: 'CHF' });
  await setDeviceOffline(page, false);
  await getButton(page, '2 changes to review').waitFor();
  await openReview(page);
});

defineScene('sync-review-retry-failed', async ({ page, account }) => {
  await openOfflineTrip(page, account);
  await editItem(page, 'Pergamon Museum', { Notes: 'Enter through the James Simon Gallery' });
  await failRequests(page, ITEM_URL, 422, 'trip_too_large');
  await setDeviceOffline(page, false);
  await openReview(page);
  await tapButton(page, 'Retry');
  await page.getByText('A change couldn’t be saved').waitFor();
});

defineScene('sync-review-stalled', async ({ page, account }) => {
  await openOfflineTrip(page, account);
  await editItem(page, 'Pergamon Museum', { Title: 'Neues Museum' });
  await failRequests(page, ITEM_URL);
  await setDeviceOffline(page, false);
  await getButton(page, '1 change to review').waitFor({ timeout: STALL_TIMEOUT_MS });
  await openReview(page);
});

defineScene('sync-review-not-deleted', async ({ page, account }) => {
  const { tripId, jonas, lunch } = await openOfflineTrip(page, account);
  await tapButtons(page, `Actions for ${lunch.title}`, 'Delete plan');
  await jonas.api.patch(`/trips/${tripId}/items/${lunch.id}`, {
    costMinor: 4500,
    updatedAt: lunch.updatedAt,
  });
  await setDeviceOffline(page, false);
  await openReview(page);
});

defineScene('sync-review-long-content', async ({ page, account }) => {
  const { tripId, jonas, lunch } = await openOfflineTrip(page, account, {
    title: LONG_TRIP_TITLE,
    currency: 'IDR',
  });
  await editItem(page, lunch.title, {
    Title: 'Rijsttafel for the whole family on the terrace above the Tegallalang rice fields',
    Cost: '128500000',
  });
  await jonas.api.patch('/me', { displayName: LONG_DISPLAY_NAME });
  const fields = { title: '市場でお昼ごはん', costMinor: 99_950_000_000, updatedAt: lunch.updatedAt };
  await jonas.api.patch(`/trips/${tripId}/items/${lunch.id}`, fields);
  await setDeviceOffline(page, false);
  await openReview(page);
});

defineScene('sync-review-upload', ({ page, account }) => openFailedUpload(page, account));

defineScene('sync-review-discard', async ({ page, account }) => {
  await openFailedUpload(page, account);
  await tapButton(page, 'Discard');
  await page.getByRole('alertdialog').waitFor();
});

defineScene('sync-review-empty', async ({ page, account }) => {
  await overwriteLunch(page, account);
  await openReview(page);
  await tapButton(page, 'Dismiss');
  await page.getByText('Nothing to review').waitFor();
});
