import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { limits } from '@/domain/limits';

import { buildAlbumEntry } from '../../test/factories';
import { seedTrip } from '../support/account';
import {
  addAlbumPhotos,
  getPhotoTiles,
  getSamplePhotoPath,
  openAlbum,
  openSampleAlbum,
  seedAlbumEntries,
  uploadSamplePhoto,
} from '../support/album';
import { setDeviceOffline, tapButton, tapButtons } from '../support/app';
import { getButton } from '../support/forms';
import { failRequests, stallRequests } from '../support/requests';
import { createMember, LONG_DISPLAY_NAME, LONG_TRIP_TITLE } from '../support/sharing';
import { defineScene } from './defineScene';

const ENTRIES_URL = /\/album-entries/;

defineScene('album', ({ page }) => openSampleAlbum(page));

defineScene('album-scrolled', async ({ page }) => {
  await openSampleAlbum(page, 'Atlas road trip');
  await getPhotoTiles(page)
    .last()
    .evaluate((tile) => tile.scrollIntoView());
});

defineScene('album-add-menu', async ({ page }) => {
  await openSampleAlbum(page);
  await tapButton(page, 'Add to album');
  await page.getByRole('dialog').waitFor();
});

defineScene('album-full', async ({ page, account }) => {
  const tripId = await seedTrip(account);
  const entry = buildAlbumEntry({ tripId, type: 'photo', authorId: account.user.id });
  await uploadSamplePhoto(account, tripId, entry.photoId!);
  const data = range(limits.albumEntriesPerTrip).map(() => ({ ...entry, id: randomUUID() }));
  await page.route(ENTRIES_URL, (route) => route.fulfill({ json: { data, nextCursor: null } }));
  await openAlbum(page, account);
  await getPhotoTiles(page).locator('img').first().waitFor();
  await tapButton(page, 'Add to album');
  await page.getByRole('dialog').waitFor();
});

defineScene('album-preparing-photos', async ({ page }) => {
  await openSampleAlbum(page);
  const fileChooser = page.waitForEvent('filechooser');
  await tapButtons(page, 'Add to album', 'Choose from library');
  await fileChooser;
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
});

defineScene('album-long-content', async ({ page, account }) => {
  const tripId = await seedTrip(account, { trip: { title: LONG_TRIP_TITLE, endDate: '2027-06-03' } });
  const member = await createMember(account, tripId, LONG_DISPLAY_NAME);
  const photo = buildAlbumEntry({ type: 'photo' });
  await uploadSamplePhoto(member, tripId, photo.photoId!);
  const entries = [
    buildAlbumEntry({ text: '朝六時の竹林は誰もいなくて、風の音だけが聞こえた。'.repeat(8) }),
    buildAlbumEntry({ type: 'place', placeName: 'Kaiser-Wilhelm-Gedächtniskirche am Breitscheidplatz' }),
    buildAlbumEntry({
      type: 'place',
      placeName: '伏見稲荷大社 千本鳥居',
      text: 'Go before seven, and keep climbing past the first viewpoint.',
    }),
    photo,
    buildAlbumEntry({ day: '2027-06-03', text: 'Sixty days, and nobody wants to go home. '.repeat(10) }),
  ];
  // The entries of one batch share a `createdAt`, which would leave their order undefined.
  for (const entry of entries) await seedAlbumEntries(member, tripId, [entry]);
  await openAlbum(page, account, LONG_TRIP_TITLE);
  await getPhotoTiles(page).locator('img').last().waitFor();
});

defineScene('album-empty', async ({ page, account }) => {
  await seedTrip(account);
  await openAlbum(page, account);
  await page.getByText('No memories yet').waitFor();
});

defineScene('album-loading', async ({ page, account }) => {
  await seedTrip(account);
  await stallRequests(page, ENTRIES_URL);
  await openAlbum(page, account);
  await page.getByRole('heading', { name: 'Album' }).locator('..').getByText('Berlin in spring').waitFor();
});

defineScene('album-failed', async ({ page, account }) => {
  await seedTrip(account);
  await failRequests(page, ENTRIES_URL);
  await openAlbum(page, account);
  await getButton(page, 'Retry').waitFor();
});

defineScene('album-offline-not-stored', async ({ page, account }) => {
  await seedTrip(account);
  await stallRequests(page, ENTRIES_URL);
  await openAlbum(page, account);
  await page.getByRole('heading', { name: 'Album' }).locator('..').getByText('Berlin in spring').waitFor();
  await setDeviceOffline(page, true);
  await getButton(page, 'Retry').waitFor();
});

defineScene('album-offline-uploads', async ({ page, account }) => {
  await seedAlbumEntries(account, await seedTrip(account), [
    buildAlbumEntry({ type: 'photo', day: '2027-04-04' }),
    buildAlbumEntry({ day: null, text: 'Put your best three photos of each day here.' }),
  ]);
  await failRequests(page, /\/photos$/, 413, 'photo_too_large');
  await openAlbum(page, account);
  await addAlbumPhotos(page, getSamplePhotoPath('coast-lagoon'));
  await getButton(page, /Upload failed/).waitFor();
  await setDeviceOffline(page, true);
  await addAlbumPhotos(page, ['oldTown-lagoon', 'skyline-moonlight', 'hills-dusk'].map(getSamplePhotoPath));
  await getButton(page, /Waiting to upload/)
    .nth(2)
    .waitFor();
});
