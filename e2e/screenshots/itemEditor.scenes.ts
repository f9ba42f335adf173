import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Item } from '@/api/types';

import { buildItem } from '../../test/factories';
import { fetchSnapshot, seedTrip, type Account } from '../support/account';
import { getSamplePhotoPath } from '../support/album';
import { openApp, openSampleTrip, setDeviceOffline, tapButton, tapButtons } from '../support/app';
import { expect, test } from '../support/fixtures';
import { addLibraryPhotos, getButton, getTextbox, openField, selectTime } from '../support/forms';
import { failRequests } from '../support/requests';
import { getSyncStatus } from '../support/sync';
import { defineScene } from './defineScene';

const PHOTO_PATHS = ['temple-sunset', 'forest-mint', 'hills-dusk'].map(getSamplePhotoPath);

const FLIGHT: Partial<Item> = {
  kind: 'transport',
  title: 'Flight to Osaka',
  startAt: '2027-04-05T00:25:00.000Z',
  timeZone: 'Asia/Singapore',
  endAt: '2027-04-05T06:35:00.000Z',
  endTimeZone: 'Asia/Tokyo',
  placeName: 'Kansai Airport (KIX)',
  costMinor: 38400,
  reservationCode: 'QX7L2P',
  notes: 'Seats 41 A–C',
  links: ['https://www.example.com/check-in'],
};

const LONG_CONTENT: Partial<Item> = {
  title: 'Flight to Osaka by way of Bangkok and Taipei, with a night in the transit hotel',
  timeZone: 'Asia/Kathmandu',
  endAt: '2027-04-06T06:35:00.000Z',
  placeName: '関西国際空港 第1ターミナル 国際線到着ロビー 南出口',
  costMinor: 12_384_000,
  reservationCode: 'QX7L2P-88410-KIX',
  notes: 'Seats 41 A–C.\n到着後、1階のカウンターで切符を受け取る。\nThe lounge is beside gate 12.',
  links: [
    'https://www.example.com/check-in',
    'https://www.example.com/baggage/allowance-for-connecting-international-flights',
    'https://lounge.example.org/',
  ],
};

async function openOsakaTrip(page: Page, account: Account, overrides: Partial<Item> = {}) {
  const tripId = await seedTrip(account, {
    trip: { title: 'Osaka', timeZone: 'Asia/Tokyo', currency: 'JPY' },
    items: [buildItem({ ...FLIGHT, ...overrides })],
  });
  await openApp(page, account, { isCameraDenied: true });
  await page.getByText('Osaka').tap();
  return tripId;
}

async function openFlight(page: Page, account: Account, overrides?: Partial<Item>) {
  const tripId = await openOsakaTrip(page, account, overrides);
  await page.getByText('Flight to Osaka').first().tap();
  await expect(getTextbox(page, 'Title')).toBeVisible();
  return tripId;
}

async function openNewItem(page: Page, account: Account) {
  await openOsakaTrip(page, account);
  await tapButtons(page, 'Add to trip', 'Add plan');
  await expect(getTextbox(page, 'Title')).toBeVisible();
}

defineScene('item-editor-flight', async ({ page, account }) => {
  await openFlight(page, account);
});

test.describe(() => {
  test.use({ locale: 'en-US' });

  defineScene('item-editor-12-hour-clock', async ({ page, account }) => {
    await openFlight(page, account);
  });
});

defineScene('item-editor-long-content', async ({ page, account }) => {
  await openFlight(page, account, LONG_CONTENT);
});

defineScene('item-editor-long-content-scrolled', async ({ page, account }) => {
  await openFlight(page, account, LONG_CONTENT);
  await addLibraryPhotos(page, [...PHOTO_PATHS, ...PHOTO_PATHS]);
  await expect(getButton(page, 'Photo 6 of 6')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Photo 6 of 6')).toHaveAttribute('aria-busy', 'false');
});

defineScene('item-editor-deleted', async ({ page, account }) => {
  const tripId = await openFlight(page, account);
  const { id, updatedAt } = (await fetchSnapshot(account, tripId)).items[0]!;
  await account.api.delete(`/trips/${tripId}/items/${id}`, { params: { updatedAt } });
  await expect(page.getByText('This plan was deleted')).toBeVisible();
});

defineScene('item-editor-trip-deleted', async ({ page, account }) => {
  const tripId = await openFlight(page, account);
  await account.api.delete(`/trips/${tripId}`);
  await expect(getButton(page, 'Save')).toBeHidden();
});

defineScene('item-editor-leaves-branch', async ({ page }) => {
  await openSampleTrip(page);
  await tapButtons(page, 'Trip menu', 'Decisions', /^Morning/, /Bamboo grove/);
  await openField(page, 'Start date');
  await getButton(page, /^Wednesday/)
    .first()
    .tap();
  await expect(page.getByRole('dialog')).toBeHidden();
});

defineScene('item-editor-new', ({ page, account }) => openNewItem(page, account));

defineScene('item-editor-stay', async ({ page, account }) => {
  await openNewItem(page, account);
  await page.getByRole('radio', { name: 'Stay' }).tap();
  await getTextbox(page, 'Title').fill('Ryokan 吉田山荘');
  await tapButton(page, 'Increase Nights');
});

defineScene('item-editor-errors', async ({ page, account }) => {
  await openNewItem(page, account);
  await selectTime(page, 'Start time', '10:00');
  await selectTime(page, 'End time', '10:00');
  await getTextbox(page, 'Cost').fill('€12');
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveCount(3);
});

defineScene('item-editor-time', async ({ page, account }) => {
  await openFlight(page, account);
  await openField(page, 'End time');
  await expect(getButton(page, 'Done')).toBeInViewport();
});

defineScene('item-editor-date', async ({ page, account }) => {
  await openFlight(page, account);
  await openField(page, 'Start date');
  await expect(getButton(page, 'Next month')).toBeInViewport();
});

defineScene('item-editor-link', async ({ page, account }) => {
  await openFlight(page, account);
  await tapButton(page, 'Add a link');
  await expect(getButton(page, 'Add')).toBeInViewport();
});

defineScene('item-editor-link-invalid', async ({ page, account }) => {
  await openFlight(page, account);
  await tapButton(page, 'Add a link');
  await getTextbox(page, 'Web address').fill('the airline’s site');
  await tapButton(page, 'Add');
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScene('item-editor-photo-source', async ({ page, account }) => {
  await openFlight(page, account);
  await tapButton(page, 'Add photo');
  await expect(getButton(page, 'Choose from library')).toBeInViewport();
});

defineScene('item-editor-photos-offline', async ({ page, account }) => {
  await openFlight(page, account);
  await setDeviceOffline(page, true);
  await expect(getSyncStatus(page, 'Offline')).toBeVisible();
  await addLibraryPhotos(page, PHOTO_PATHS);
  await expect(getButton(page, 'Photo 3 of 3')).toBeInViewport({ ratio: 1 });
});

defineScene('item-editor-photo-refused', async ({ page, account }) => {
  await openFlight(page, account);
  await failRequests(page, '**/photos', 413, 'photo_too_large');
  await addLibraryPhotos(page, PHOTO_PATHS.slice(0, 1));
  await expect(getButton(page, 'Photo 1 of 1, not uploaded')).toBeInViewport();
  await expect(getButton(page, 'Review')).toBeHidden();
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

defineScene('item-editor-photo-viewer', async ({ page, account }) => {
  await openFlight(page, account);
  await addLibraryPhotos(page, PHOTO_PATHS);
  await tapButton(page, 'Photo 2 of 3');
  await expect(page.getByRole('dialog', { name: 'Photos' })).toHaveCSS('opacity', '1');
});

defineScene('item-editor-photo-unavailable', async ({ page, account }) => {
  await openFlight(page, account, { photoIds: [randomUUID()] });
  await tapButton(page, 'Photo 1 of 1');
  await expect(page.getByText('This photo isn’t available right now')).toBeVisible();
});

defineScene('item-editor-permission', async ({ page, account }) => {
  await openFlight(page, account);
  await tapButtons(page, 'Add photo', 'Take a photo');
  await expect(page.getByRole('link', { name: 'Open Settings' })).toBeInViewport();
});

defineScene('item-editor-discard', async ({ page, account }) => {
  await openFlight(page, account);
  await getTextbox(page, 'Notes').fill('Seats 12 A–C');
  await tapButton(page, 'Close');
  await expect(getButton(page, 'Discard')).toBeVisible();
});
