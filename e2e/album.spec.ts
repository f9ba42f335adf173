import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { AlbumEntry } from '@/api/types';

import { buildAlbumEntry } from '../test/factories';
import { fetchSnapshot, seedTrip, type Account } from './support/account';
import {
  addAlbumPhotos,
  fetchAlbumEntries,
  getPhotoTiles,
  getSamplePhotoPath,
  openAlbum,
  seedAlbumEntries,
  uploadSamplePhoto,
} from './support/album';
import { openApp, openTab, setDeviceOffline, tapButton, tapButtons } from './support/app';
import { expect, test } from './support/fixtures';
import { getButton, getTextbox, openField } from './support/forms';
import { failRequests } from './support/requests';
import { createMember } from './support/sharing';
import { pinchOutElement, swipeElement } from './support/touch';

const PHOTO_PATH = getSamplePhotoPath('hills-dusk');
const MAX_MOUNTED_TILE_COUNT = 60;

async function getPhotoStatus(account: Account, { blobUrl }: AlbumEntry) {
  return (await account.api.get(blobUrl!, { validateStatus: null })).status;
}

/** Waits until the server has the album's only entry and its file, and returns the entry. */
async function waitForUploadedEntry(account: Account, tripId: string) {
  await expect.poll(() => fetchAlbumEntries(account, tripId)).toHaveLength(1);
  const entry = (await fetchAlbumEntries(account, tripId))[0]!;
  await expect.poll(() => getPhotoStatus(account, entry)).toBe(200);
  return entry;
}

async function restartIntoAlbum(page: Page) {
  await page.reload();
  await page.getByText('Berlin in spring', { exact: true }).tap();
  await openTab(page, 'Album');
}

async function openViewer(page: Page, account: Account) {
  await seedTrip(account);
  await openAlbum(page, account);
  await addAlbumPhotos(page, [PHOTO_PATH, getSamplePhotoPath('forest-mint')]);
  await expect(getPhotoTiles(page)).toHaveCount(2);
  await getPhotoTiles(page).first().tap();
  return page.getByRole('dialog', { name: 'Photos' });
}

test('acceptance check 9: the owner is notified of a member’s photo and sees it', async ({
  page,
  browser,
  account,
}) => {
  const tripId = await seedTrip(account);
  const memberPage = await browser.newPage();
  await openAlbum(memberPage, await createMember(account, tripId, 'Jonas'));

  await addAlbumPhotos(memberPage, PHOTO_PATH);
  await waitForUploadedEntry(account, tripId);
  await memberPage.close();

  await openApp(page, account);
  await tapButtons(page, /^Notifications/, /Jonas added a photo/);
  await expect(getButton(page, 'View full screen')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getButton(page, 'Photo by Jonas').locator('img').last()).toHaveJSProperty('naturalWidth', 640);
});

test('acceptance check 12: a denied camera is explained, and notes still work', async ({ page, account }) => {
  const tripId = await seedTrip(account);
  await openApp(page, account, { isCameraDenied: true });
  await page.getByText('Berlin in spring', { exact: true }).tap();
  await openTab(page, 'Album');

  await tapButtons(page, 'Add to album', 'Take a photo');

  await expect(page.getByText(/needs the camera only to take photos/)).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open Settings' })).toBeVisible();
  await tapButtons(page, 'Not now', 'Write a note');
  await getTextbox(page, 'Note').fill('Best currywurst so far');
  await tapButton(page, 'Save');
  await expect
    .poll(() => fetchAlbumEntries(account, tripId))
    .toMatchObject([{ type: 'note', text: 'Best currywurst so far' }]);
});

test('a photo taken on Mar 22 at 07:32 +09:00 and added in Berlin is under Mar 22', async ({
  page,
  account,
}) => {
  await seedTrip(account, {
    trip: { startDate: '2027-03-20', endDate: '2027-03-28', timeZone: 'Asia/Tokyo' },
  });
  const buffer = await sharp(PHOTO_PATH)
    .withExif({ IFD2: { DateTimeOriginal: '2027:03:22 07:32:00', OffsetTimeOriginal: '+09:00' } })
    .toBuffer();
  await openAlbum(page, account);

  await addAlbumPhotos(page, { name: 'morning.jpg', mimeType: 'image/jpeg', buffer });

  await expect(page.getByRole('heading', { name: 'Day 3' }).locator('..')).toContainText('Mon, Mar 22');
});

test('a photo added offline is uploaded after a restart', async ({ page, account }) => {
  const tripId = await seedTrip(account);
  await openAlbum(page, account);
  await page.getByText('No memories yet').waitFor();
  await setDeviceOffline(page, true);
  await addAlbumPhotos(page, PHOTO_PATH);
  await getButton(page, 'Photo by Ada, Waiting to upload').waitFor();
  await page.getByText('Getting your photos ready').waitFor({ state: 'hidden' });

  await restartIntoAlbum(page);
  await expect(getButton(page, 'Photo by Ada, Waiting to upload')).toBeVisible();
  await setDeviceOffline(page, false);

  expect(await waitForUploadedEntry(account, tripId)).toMatchObject({ type: 'photo' });
});

test('Retry in the viewer loads a photo that failed', async ({ page, account }) => {
  const tripId = await seedTrip(account);
  const entry = buildAlbumEntry({ type: 'photo' });
  await uploadSamplePhoto(account, tripId, entry.photoId!);
  await seedAlbumEntries(account, tripId, [entry]);
  await failRequests(page, /\/photos\//);
  await openAlbum(page, account);
  await getPhotoTiles(page).tap();
  await getButton(page, 'Retry').waitFor();
  await page.unrouteAll();

  await tapButton(page, 'Retry');

  await expect(page.getByRole('dialog').locator('img').last()).not.toHaveJSProperty('naturalWidth', 0);
});

test('an entry that arrives before its upload shows the photo once that finishes', async ({
  page,
  account,
}) => {
  const tripId = await seedTrip(account);
  const entry = buildAlbumEntry({ type: 'photo' });
  await seedAlbumEntries(account, tripId, [entry]);
  await openAlbum(page, account);
  await page.getByLabel('This photo isn’t available right now').waitFor();

  await uploadSamplePhoto(account, tripId, entry.photoId!);

  await expect(getPhotoTiles(page).locator('img').last()).toHaveJSProperty('naturalWidth', 640);
});

test('deleting the cover photo deletes its file and restores the drawn cover', async ({ page, account }) => {
  const tripId = await seedTrip(account);
  const getCoverPhotoId = async () => (await fetchSnapshot(account, tripId)).trip.coverPhotoId;
  await openAlbum(page, account);
  await addAlbumPhotos(page, PHOTO_PATH);
  const entry = await waitForUploadedEntry(account, tripId);
  await tapButtons(page, /^Photo by/, 'More actions', 'Use as cover');
  await expect.poll(getCoverPhotoId).toBe(entry.photoId);
  await page.getByText('Cover changed').tap();

  await tapButtons(page, 'More actions', 'Delete photo', 'Delete');

  await expect.poll(() => getPhotoStatus(account, entry)).toBe(404);
  expect(await getCoverPhotoId()).toBeNull();
});

test('the grid scrolls to a new note', async ({ page, account }) => {
  const notes = Array.from({ length: 40 }, () => buildAlbumEntry({ text: 'Earlier' }));
  await seedAlbumEntries(account, await seedTrip(account), notes);
  await openAlbum(page, account);
  await page.getByText('Earlier').first().waitFor();
  await tapButtons(page, 'Add to album', 'Write a note');
  await getTextbox(page, 'Note').fill('Last evening');
  await openField(page, 'Day');
  await page.getByRole('radio', { name: 'Day 3' }).tap();

  await tapButton(page, 'Save');

  await expect(getButton(page, 'Note by Ada, Last evening')).toBeInViewport();
});

test('a swipe in the album viewer shows the next photo', async ({ page, account }) => {
  const viewer = await openViewer(page, account);

  await swipeElement(viewer, { offsetX: -300 });

  await expect(viewer.getByText('Photo 2 of 2')).toBeVisible();
});

test('a pinch in the album viewer enlarges the photo', async ({ page, account }) => {
  const viewer = await openViewer(page, account);
  const image = viewer.locator('img').first();
  await image.waitFor();

  await pinchOutElement(viewer);

  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(2 * 390);
});

test('an album of 2,000 photos mounts a bounded number of tiles and loads only thumbnails', async ({
  page,
  account,
}) => {
  const tripId = await seedTrip(account);
  const entries = Array.from({ length: 1999 }, () => buildAlbumEntry({ type: 'photo' }));
  const lastEntry = buildAlbumEntry({ type: 'photo', day: '2027-04-07', text: 'Last' });
  await seedAlbumEntries(account, tripId, [...entries, lastEntry]);
  const requestedSizes = new Set();
  await page.route('**/photos/*?size=*', (route) => {
    requestedSizes.add(new URL(route.request().url()).searchParams.get('size'));
    return route.fulfill({ path: PHOTO_PATH });
  });
  await openAlbum(page, account);
  await getPhotoTiles(page).first().hover();
  const tileCounts = [await getPhotoTiles(page).count()];

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    tileCounts.push(await getPhotoTiles(page).count());
    expect(await getButton(page, 'Photo by Ada, Last').isVisible()).toBe(true);
  }).toPass();

  expect(Math.max(...tileCounts)).toBeLessThanOrEqual(MAX_MOUNTED_TILE_COUNT);
  expect([...requestedSizes]).toEqual(['thumbnail']);
});
