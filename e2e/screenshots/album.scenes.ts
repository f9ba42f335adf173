import type { Page } from '@playwright/test';

import { buildAlbumEntry } from '../../test/factories';
import { seedTrip, signInAccount } from '../support/account';
import {
  addAlbumPhotos,
  getPhotoTiles,
  getSamplePhotoPath,
  openAlbum,
  seedAlbumEntries,
} from '../support/album';
import { openApp, openTab, setDeviceOffline, tapButton, tapButtons } from '../support/app';
import { getButton, getTextbox } from '../support/forms';
import { defineScene } from './defineScene';

const ENTRIES_URL = /\/album-entries/;
const PHOTO_PATHS = ['oldTown-lagoon', 'skyline-moonlight', 'hills-dusk'].map(getSamplePhotoPath);

async function openSampleAlbum(page: Page, title = 'Kyoto in spring') {
  await openApp(page, await signInAccount('mia@example.com'));
  await openTab(page, 'All');
  await page.getByText(title, { exact: true }).tap();
  await openTab(page, 'Album');
  for (const index of [0, 1, 2]) await getPhotoTiles(page).nth(index).locator('img').last().waitFor();
}

defineScene('album', ({ page }) => openSampleAlbum(page));

defineScene('album-past-trip', ({ page }) => openSampleAlbum(page, 'Atlas road trip'));

defineScene('album-add-menu', async ({ page }) => {
  await openSampleAlbum(page);
  await tapButton(page, 'Add to album');
  await page.getByRole('dialog').waitFor();
});

defineScene('album-viewer', async ({ page }) => {
  await openSampleAlbum(page);
  await tapButton(page, /Tenryū-ji from the pond/);
  await page.getByRole('dialog').locator('img').first().waitFor();
});

defineScene('album-entry-photo', async ({ page }) => {
  await openSampleAlbum(page);
  await tapButtons(page, /Hills behind the bamboo grove/, '3 comments');
  await getButton(page, 'View full screen').locator('img').last().waitFor();
});

defineScene('album-entry-place', async ({ page }) => {
  await openSampleAlbum(page);
  await tapButton(page, /Tea house by the bridge/);
  await getButton(page, 'Open in Maps').waitFor();
});

defineScene('album-entry-note-long-comment', async ({ page }) => {
  await openSampleAlbum(page);
  await tapButton(page, /The grove was empty/);
  await getTextbox(page, 'Comment').fill('Worth every minute of lost sleep. '.repeat(15));
  await page.getByText(/at most 500 characters/).waitFor();
});

defineScene('album-editor-photo', async ({ page }) => {
  await openSampleAlbum(page);
  await tapButtons(page, /Dusk over Arashiyama/, 'More actions', 'Edit caption or day');
  await getTextbox(page, 'Caption').waitFor();
});

defineScene('album-editor-place', async ({ page }) => {
  await openSampleAlbum(page);
  await tapButtons(page, 'Add to album', 'Save a place', 'Save');
  await page.getByText('Choose a place or type its name.').waitFor();
});

defineScene('album-empty', async ({ page, account }) => {
  await seedTrip(account);
  await openAlbum(page, account);
  await page.getByText('No memories yet').waitFor();
});

defineScene('album-loading', async ({ page, account }) => {
  await seedTrip(account);
  await page.route(ENTRIES_URL, () => {});
  await openAlbum(page, account);
  await getButton(page, 'Add to album').waitFor();
});

defineScene('album-failed', async ({ page, account }) => {
  await seedTrip(account);
  await page.route(ENTRIES_URL, (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } }));
  await openAlbum(page, account);
  await getButton(page, 'Retry').waitFor();
});

defineScene('album-offline-uploads', async ({ page, account }) => {
  const note = buildAlbumEntry({ day: null, text: 'Put your best three photos of each day here.' });
  await seedAlbumEntries(account, await seedTrip(account), [
    buildAlbumEntry({ type: 'photo', day: '2027-04-04' }),
    note,
  ]);
  await page.route(/\/photos$/, (route) => route.fulfill({ status: 413, json: { code: 'photo_too_large' } }));
  await openAlbum(page, account);
  await addAlbumPhotos(page, getSamplePhotoPath('coast-lagoon'));
  await getButton(page, /Upload failed/).waitFor();
  await setDeviceOffline(page, true);
  await addAlbumPhotos(page, PHOTO_PATHS);
  await getButton(page, /Waiting to upload/)
    .nth(2)
    .waitFor();
});
