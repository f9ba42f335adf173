import { readFile } from 'node:fs/promises';

import type { FileChooser, Page } from '@playwright/test';

import type { AlbumEntry } from '@/api/types';
import { getRecordFields } from '@/domain/changes/buildChanges';

import { signInAccount, type Account } from './account';
import { openApp, openTab, openTrip, tapButtons } from './app';

export function getSamplePhotoPath(name: string) {
  return `server/dev/samplePhotos/${name}.jpg`;
}

export async function seedAlbumEntries(account: Account, tripId: string, entries: AlbumEntry[]) {
  const changes = entries.map((entry) => ({
    resource: 'albumEntries',
    action: 'create',
    id: entry.id,
    fields: getRecordFields(entry),
  }));
  await account.api.post(`/trips/${tripId}/batch`, { changes });
}

export async function fetchAlbumEntries(account: Account, tripId: string): Promise<AlbumEntry[]> {
  return (await account.api.get(`/trips/${tripId}/album-entries`)).data.data;
}

export async function deleteAlbumEntries(account: Account, tripId: string) {
  for (const { id, updatedAt } of await fetchAlbumEntries(account, tripId)) {
    await account.api.delete(`/trips/${tripId}/album-entries/${id}`, { params: { updatedAt } });
  }
}

export async function uploadSamplePhoto(account: Account, tripId: string, photoId: string) {
  const form = new FormData();
  form.append('id', photoId);
  form.append('file', new File([await readFile(getSamplePhotoPath('hills-dusk'))], 'photo.jpg'));
  await account.api.post(`/trips/${tripId}/photos`, form);
}

export async function openAlbum(page: Page, account: Account, title?: string) {
  await openTrip(page, account, title);
  await openTab(page, 'Album');
}

/** Opens the album of one of Mia's sample trips, which the caller must not edit. */
export async function openSampleAlbum(page: Page, title = 'Kyoto in spring') {
  await openApp(page, await signInAccount('mia@example.com'));
  await openTab(page, 'All');
  await page.getByText(title, { exact: true }).tap();
  await openTab(page, 'Album');
  for (const index of [0, 1, 2]) await getPhotoTiles(page).nth(index).locator('img').last().waitFor();
}

export async function addAlbumPhotos(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButtons(page, 'Add to album', 'Choose from library');
  await (await fileChooser).setFiles(files);
}

export function getPhotoTiles(page: Page) {
  return page.getByRole('button', { name: /^Photo by/ });
}
