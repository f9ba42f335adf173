import { screen, waitFor } from '@testing-library/react-native';

import { buildAlbumEntry, OTHER_USER_ID, TRIP_ID } from '../factories';
import { renderAlbum } from '../renderAlbum';
import { pressButton, pressButtons } from '../renderApp';

const photo = buildAlbumEntry({ type: 'photo', authorId: OTHER_USER_ID });

it('uses a photo as the cover', async () => {
  const { server } = await renderAlbum({ entries: [photo] });

  await pressButtons('Photo by Jonas', 'More actions', 'Use as cover');

  await waitFor(() => expect(server.getSnapshot(TRIP_ID).trip.coverPhotoId).toBe(photo.photoId));
});

it('restores the drawn cover', async () => {
  const { server } = await renderAlbum({ trip: { coverPhotoId: photo.photoId }, entries: [photo] });

  await pressButtons('Photo by Jonas, Cover', 'More actions', 'Use drawn cover');

  await waitFor(() => expect(server.getSnapshot(TRIP_ID).trip.coverPhotoId).toBeNull());
});

it('links a failed upload to "Changes to review"', async () => {
  const { server } = await renderAlbum();
  server.failNextRequest({ method: 'post', path: /photos$/ }, 'photo_too_large');
  await pressButtons('Add photos', 'Photo by Mia, Upload failed');

  await pressButton('See why');

  expect(await screen.findByText('Not uploaded')).toBeVisible();
});

it('reports that another member deleted the visible photo', async () => {
  const { server } = await renderAlbum({ entries: [photo] });
  await pressButton('Photo by Jonas');

  server.deleteRecord('albumEntries', photo.id);

  expect(await screen.findByText('No longer in the album')).toBeOnTheScreen();
});
