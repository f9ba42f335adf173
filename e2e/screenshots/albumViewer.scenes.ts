import type { Page } from '@playwright/test';

import { buildAlbumEntry } from '../../test/factories';
import { seedTrip, type Account } from '../support/account';
import {
  addAlbumPhotos,
  deleteAlbumEntries,
  getSamplePhotoPath,
  openAlbum,
  openSampleAlbum,
  seedAlbumEntries,
  uploadSamplePhoto,
} from '../support/album';
import { tapButton, tapButtons } from '../support/app';
import { getButton } from '../support/forms';
import { failRequests } from '../support/requests';
import { createMember, LONG_DISPLAY_NAME } from '../support/sharing';
import { defineScene } from './defineScene';

async function openViewer(page: Page, tileName: RegExp) {
  await tapButton(page, tileName);
  await page.getByRole('dialog').locator('img').first().waitFor();
}

async function openSamplePhoto(page: Page) {
  await openSampleAlbum(page);
  await openViewer(page, /Hills behind the bamboo grove/);
}

/** Opens another member's photo that has a long caption, and returns the trip's ID. */
async function openMemberPhoto(page: Page, account: Account) {
  const tripId = await seedTrip(account);
  const member = await createMember(account, tripId, LONG_DISPLAY_NAME);
  const entry = buildAlbumEntry({
    type: 'photo',
    text: 'The balloons went up just as the sun went down. '.repeat(6),
  });
  await uploadSamplePhoto(member, tripId, entry.photoId!);
  await seedAlbumEntries(member, tripId, [entry]);
  await openAlbum(page, account);
  await openViewer(page, /^Photo by/);
  return tripId;
}

defineScene('album-viewer', ({ page }) => openSamplePhoto(page));

defineScene('album-viewer-menu', async ({ page }) => {
  await openSamplePhoto(page);
  await tapButton(page, 'More actions');
  await getButton(page, 'Delete photo').waitFor();
});

defineScene('album-viewer-delete', async ({ page }) => {
  await openSamplePhoto(page);
  await tapButtons(page, 'More actions', 'Delete photo');
  await page.getByRole('alertdialog').waitFor();
});

defineScene('album-viewer-long-caption', async ({ page, account }) => {
  await openMemberPhoto(page, account);
});

defineScene('album-viewer-gone', async ({ page, account }) => {
  await deleteAlbumEntries(account, await openMemberPhoto(page, account));
  await page.getByText('No longer in the album', { exact: true }).waitFor();
});

defineScene('album-viewer-upload-failed', async ({ page, account }) => {
  await seedTrip(account);
  await failRequests(page, /\/photos$/, 413, 'photo_too_large');
  await openAlbum(page, account);
  await addAlbumPhotos(page, getSamplePhotoPath('coast-lagoon'));
  await openViewer(page, /Upload failed/);
});
