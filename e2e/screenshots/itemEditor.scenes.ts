import { expect, type Page } from '@playwright/test';

import { buildItem } from '../../test/factories';
import { seedTrip, type Account } from '../support/account';
import { openApp, setDeviceOffline, tapButton } from '../support/app';
import {
  addLibraryPhotos,
  getButton,
  getTextbox,
  openField,
  searchField,
  selectTime,
} from '../support/forms';
import { defineScene } from './defineScene';

const PHOTO_PATHS = ['temple-sunset', 'forest-mint'].map((name) => `server/dev/samplePhotos/${name}.jpg`);

async function openOsakaTrip(page: Page, account: Account) {
  const flight = buildItem({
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
  });
  await seedTrip(account, {
    trip: { title: 'Osaka', timeZone: 'Asia/Tokyo', currency: 'JPY' },
    items: [flight],
  });
  await openApp(page, account, { isCameraDenied: true });
  await page.getByText('Osaka').tap();
}

async function openFlight(page: Page, account: Account) {
  await openOsakaTrip(page, account);
  await page.getByText('Flight to Osaka').last().tap();
  await expect(getTextbox(page, 'Title')).toBeVisible();
}

async function openNewItem(page: Page, account: Account) {
  await openOsakaTrip(page, account);
  await tapButton(page, 'Add to trip');
  await tapButton(page, 'Add plan');
  await expect(getTextbox(page, 'Title')).toBeVisible();
}

defineScene('item-editor-flight', ({ page, account }) => openFlight(page, account));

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

defineScene('item-editor-place-offline', async ({ page, account }) => {
  await openFlight(page, account);
  await setDeviceOffline(page, true);
  await searchField(page, 'Place', 'Gate 12');
});

defineScene('item-editor-photos', async ({ page, account }) => {
  await openFlight(page, account);
  await page.route(
    '**/photos',
    (route) => route.fulfill({ status: 413, json: { code: 'photo_too_large', message: '' } }),
    { times: 1 },
  );
  await addLibraryPhotos(page, PHOTO_PATHS);
  await page
    .getByRole('alert')
    .filter({ hasText: /^This photo is too large/ })
    .scrollIntoViewIfNeeded();
});

defineScene('item-editor-photo-viewer', async ({ page, account }) => {
  await openFlight(page, account);
  await addLibraryPhotos(page, PHOTO_PATHS);
  await tapButton(page, 'Photo 2 of 2');
  await expect(getButton(page, 'Remove photo')).toBeVisible();
});

defineScene('item-editor-permission', async ({ page, account }) => {
  await openFlight(page, account);
  await tapButton(page, 'Add photo');
  await tapButton(page, 'Take a photo');
  await expect(page.getByRole('link', { name: 'Open Settings' })).toBeInViewport();
});

defineScene('item-editor-discard', async ({ page, account }) => {
  await openFlight(page, account);
  await getTextbox(page, 'Notes').fill('Seats 12 A–C');
  await tapButton(page, 'Close');
  await expect(getButton(page, 'Discard')).toBeVisible();
});
