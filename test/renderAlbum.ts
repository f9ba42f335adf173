import { screen } from '@testing-library/react-native';

import type { AlbumEntry, Comment, Trip } from '@/api/types';

import { buildMember, buildNotification, buildSnapshot, buildTrip, OTHER_USER_ID } from './factories';
import { createTestApp, openTrip, pressByRole } from './renderApp';

export const ENTRIES_REQUEST = { method: 'get', path: /album-entries$/ };

export interface AlbumSeed {
  trip?: Partial<Trip>;
  entries?: AlbumEntry[];
  comments?: Comment[];
}

/** The signed-in user is Mia, who owns the trip unless `trip` says otherwise. The other member is Jonas. */
export async function createAlbumApp({ trip, entries = [], comments = [] }: AlbumSeed = {}) {
  const members = [
    buildMember(),
    buildMember({ userId: OTHER_USER_ID, displayName: 'Jonas', role: 'member' }),
  ];
  const app = await createTestApp({ trips: [buildSnapshot({ trip: buildTrip(trip), members })] });
  app.server.seedRecords('albumEntries', entries);
  app.server.seedRecords('comments', comments);
  return app;
}

export async function openAlbum() {
  await openTrip('Berlin in spring');
  await pressByRole('tab', 'Album');
}

export async function renderAlbum(seed?: AlbumSeed) {
  const app = await createAlbumApp(seed);
  await app.startApp();
  await openAlbum();
  return app;
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export function buildPhotoNotification(entry: AlbumEntry) {
  return buildNotification({
    type: 'photo_added',
    targetType: 'albumEntry',
    targetId: entry.id,
    text: 'Jonas added a photo',
  });
}
