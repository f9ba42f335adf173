import type { Page } from '@playwright/test';

import { buildItem } from '../../test/factories';
import { fetchSnapshot, seedTrip, type Account } from '../support/account';
import { openTrip, setDeviceOffline, tapButton } from '../support/app';
import { createMember } from '../support/sharing';
import { editItem, getSyncStatus } from '../support/sync';
import { defineScene } from './defineScene';

/** Opens a trip that Jonas shares, and goes offline. */
async function openOfflineTrip(page: Page, account: Account) {
  const tripId = await seedTrip(account, {
    items: [
      buildItem({ title: 'Pergamon Museum', costMinor: 2400 }),
      buildItem({ title: 'Lunch at the market hall', kind: 'meal', costMinor: 3200, sortIndex: 2048 }),
    ],
  });
  const jonas = await createMember(account, tripId, 'Jonas');
  const { items } = await fetchSnapshot(jonas, tripId);
  await openTrip(page, account);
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
  await page.getByRole('button', { name: /to review$/ }).tap();
  await page.getByRole('button', { name: 'Review', exact: true }).waitFor({ state: 'hidden' });
}

defineScene('sync-offline', async ({ page, account }) => {
  await openOfflineTrip(page, account);
  await editItem(page, 'Pergamon Museum', { Title: 'Neues Museum' });
  await getSyncStatus(page, '1 change waiting').waitFor();
});

defineScene('sync-conflict', async ({ page, account }) => {
  await overwriteLunch(page, account);
  await page.getByRole('button', { name: '1 change to review' }).waitFor();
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
  await openReview(page);
});

defineScene('sync-review-upload', async ({ page, account }) => {
  await page.route('**/photos', (route) => route.fulfill({ status: 413, json: { code: 'photo_too_large' } }));
  await openOfflineTrip(page, account);
  await page.getByText('Pergamon Museum', { exact: true }).tap();
  await page.getByRole('button', { name: 'Add photo' }).tap();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /library/i }).tap();
  await (await fileChooser).setFiles('server/dev/samplePhotos/oldTown-lagoon.jpg');
  await page
    .getByRole('button', { name: /photo 1/i })
    .first()
    .waitFor();
  await tapButton(page, 'Save');
  await setDeviceOffline(page, false);
  await openReview(page);
});

defineScene('sync-review-empty', async ({ page, account }) => {
  await overwriteLunch(page, account);
  await openReview(page);
  await page.getByRole('button', { name: 'Dismiss' }).tap();
  await page.getByText('Nothing to review').waitFor();
});
