import type { Page } from '@playwright/test';

import { buildAlbumEntry, buildComment } from '../../test/factories';
import { seedTrip, type Account } from '../support/account';
import { deleteAlbumEntries, openAlbum, openSampleAlbum, seedAlbumEntries } from '../support/album';
import { openApp, setDeviceOffline, tapButton, tapButtons } from '../support/app';
import { getButton, getTextbox } from '../support/forms';
import { failRequests, stallRequests } from '../support/requests';
import { createMember, LONG_DISPLAY_NAME } from '../support/sharing';
import { defineScene } from './defineScene';

const ENTRIES_URL = /\/album-entries/;
const COMMENTS_URL = /\/comments/;

/** Opens the only note of a new trip, and returns the trip's ID. */
async function openNote(page: Page, account: Account) {
  const tripId = await seedTrip(account);
  await seedAlbumEntries(account, tripId, [
    buildAlbumEntry({ text: 'Best currywurst so far, under the U-Bahn arches.' }),
  ]);
  await openAlbum(page, account);
  await tapButton(page, /^Note by/);
  await getTextbox(page, 'Comment').waitFor();
  return tripId;
}

async function openPhotoNotification(page: Page, account: Account) {
  const tripId = await seedTrip(account);
  const jonas = await createMember(account, tripId, 'Jonas');
  await seedAlbumEntries(jonas, tripId, [buildAlbumEntry({ type: 'photo' })]);
  await openApp(page, account);
  await tapButtons(page, /^Notifications/, /Jonas added a photo/);
}

defineScene('album-entry-photo', async ({ page }) => {
  await openSampleAlbum(page);
  await tapButtons(page, /Hills behind the bamboo grove/, '3 comments');
  await getButton(page, 'View full screen').locator('img').last().waitFor();
});

defineScene('album-entry-comment-menu', async ({ page }) => {
  await openSampleAlbum(page);
  await tapButtons(page, /Hills behind the bamboo grove/, '3 comments', 'Actions for the comment by Sora');
  await getButton(page, 'Delete comment').waitFor();
});

defineScene('album-entry-place', async ({ page }) => {
  await openSampleAlbum(page);
  await tapButton(page, /Tea house by the bridge/);
  await getButton(page, 'Open in Maps').waitFor();
});

defineScene('album-entry-comment-too-long', async ({ page, account }) => {
  await openNote(page, account);
  await getTextbox(page, 'Comment').fill('Worth every minute of the queue. '.repeat(16));
  await page.getByRole('alert').filter({ hasText: 'at most 500 characters' }).waitFor();
});

defineScene('album-entry-long-content', async ({ page, account }) => {
  const tripId = await seedTrip(account);
  const member = await createMember(account, tripId, LONG_DISPLAY_NAME);
  const entry = buildAlbumEntry({
    type: 'place',
    placeName: 'Kaiser-Wilhelm-Gedächtniskirche am Breitscheidplatz',
  });
  await seedAlbumEntries(member, tripId, [entry]);
  for (const text of [
    '青いステンドグラスが本当にきれいでした。また行きたい！',
    'We stayed for the organ recital. '.repeat(15),
  ]) {
    await member.api.post(`/trips/${tripId}/comments`, buildComment({ entryId: entry.id, text }));
  }
  await openAlbum(page, account);
  await tapButton(page, /^Place by/);
  await page.getByText('2 comments').waitFor();
});

defineScene('album-entry-offline', async ({ page, account }) => {
  await openNote(page, account);
  await page.getByText('No comments yet').waitFor();
  await setDeviceOffline(page, true);
  await tapButton(page, 'Edit note');
  await getTextbox(page, 'Note').fill('Second-best currywurst so far.');
  await tapButton(page, 'Save');
  await getTextbox(page, 'Comment').fill('We’re going back tomorrow.');
  await tapButton(page, 'Send comment');
  await page.getByText('1 comment').waitFor();
});

defineScene('album-entry-comments-loading', async ({ page, account }) => {
  await stallRequests(page, COMMENTS_URL);
  await openNote(page, account);
});

defineScene('album-entry-comments-failed', async ({ page, account }) => {
  await failRequests(page, COMMENTS_URL);
  await openNote(page, account);
  await getButton(page, 'Retry').waitFor();
});

defineScene('album-entry-comments-offline', async ({ page, account }) => {
  await stallRequests(page, COMMENTS_URL);
  await openNote(page, account);
  await setDeviceOffline(page, true);
  await page.getByText('Comments will load').waitFor();
});

defineScene('album-entry-loading', async ({ page, account }) => {
  await stallRequests(page, ENTRIES_URL);
  await openPhotoNotification(page, account);
  await page.getByRole('progressbar').waitFor();
});

defineScene('album-entry-failed', async ({ page, account }) => {
  await failRequests(page, ENTRIES_URL);
  await openPhotoNotification(page, account);
  await getButton(page, 'Retry').waitFor();
});

defineScene('album-entry-gone', async ({ page, account }) => {
  await deleteAlbumEntries(account, await openNote(page, account));
  await page.getByText('No longer in the album').waitFor();
});
