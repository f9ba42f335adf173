import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { RefreshControl } from 'react-native';

import { buildAlbumEntry, buildComment, OTHER_USER_ID, TRIP_ID } from '../factories';
import {
  buildPhotoNotification,
  createAlbumApp,
  ENTRIES_REQUEST,
  findButton,
  openAlbum,
  renderAlbum,
} from '../renderAlbum';
import { pressButton, pressButtons } from '../renderApp';

function listImageUris() {
  return screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri);
}

it('mounts a bounded number of thumbnails for 2,000 photos', async () => {
  await renderAlbum({ entries: Array.from({ length: 2000 }, () => buildAlbumEntry({ type: 'photo' })) });

  const tiles = await screen.findAllByRole('button', { name: 'Photo by Mia' });

  expect(tiles.length).toBeLessThanOrEqual(60);
  expect(listImageUris()).toEqual(tiles.map(() => expect.stringContaining('thumbnail')));
});

it('credits an author who has left as a former member', async () => {
  await renderAlbum({ entries: [buildAlbumEntry({ text: 'Bye', authorId: 'departed-user' })] });

  expect(await findButton('Note by Former member, Bye')).toBeVisible();
});

it('loads on Retry after a failure', async () => {
  const { server, startApp } = await createAlbumApp();
  const endFault = server.failRequests(ENTRIES_REQUEST, 'internal_error');
  await startApp();
  await openAlbum();
  await screen.findByText('That didn’t load');

  endFault();
  await pressButton('Retry');

  expect(await screen.findByText('No memories yet')).toBeVisible();
});

it('shows stored thumbnails and comment counts after an offline restart', async () => {
  const entry = buildAlbumEntry({ type: 'photo' });
  const app = await renderAlbum({ entries: [entry], comments: [buildComment({ entryId: entry.id })] });
  await waitFor(() => expect(app.services.photoFiles.downloadedUrls).toHaveLength(1));

  await app.setOffline(true);
  await app.restartApp();
  await openAlbum();

  expect(await findButton('Photo by Mia, 1 comment')).toBeVisible();
  expect(listImageUris()).toEqual([`file:///photos/${TRIP_ID}_${entry.photoId}_thumbnail.jpg`]);
});

it('acceptance check 9: the owner sees a member’s photo after a refresh and has a notification', async () => {
  const photo = buildAlbumEntry({ type: 'photo', authorId: OTHER_USER_ID, text: 'Sunrise' });
  const { server } = await renderAlbum({ entries: [buildAlbumEntry({ text: 'First' })] });
  await findButton(/^Note by/);
  server.createRecord('albumEntries', photo);
  server.database.notifications.push(buildPhotoNotification(photo));

  await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh());

  expect(await findButton('Photo by Jonas, Sunrise')).toBeVisible();
  await pressButtons('Back', /^Notifications/);
  expect(await findButton(/Jonas added a photo/)).toBeVisible();
});

it('names the limit and disables adding at 10,000 entries', async () => {
  await renderAlbum({ entries: Array.from({ length: 10_000 }, () => buildAlbumEntry({ text: 'Hi' })) });
  await screen.findAllByText('Hi');

  await pressButton('Add to album');

  expect(screen.getByText('It holds 10,000 entries. Delete one to add another.')).toBeOnTheScreen();
  expect(await findButton('Write a note')).toBeDisabled();
});
