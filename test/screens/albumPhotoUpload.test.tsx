import { act, screen, waitFor } from '@testing-library/react-native';

import { PICKED_PHOTO } from '../fakes/photos';
import { createAlbumApp, findButton, openAlbum, renderAlbum } from '../renderAlbum';
import { pressButton, pressButtons, pressByRole } from '../renderApp';

const UPLOAD_REQUEST = { method: 'post', path: /photos$/ };

it('puts each library photo under the day on which it was taken', async () => {
  const { server, services } = await renderAlbum();
  const photos = ['2027-04-06', '2027-03-22', null].map((takenDate) => ({ ...PICKED_PHOTO, takenDate }));
  services.photoPicker.pickFromLibrary.mockResolvedValue({ status: 'picked', photos });

  await pressButton('Add photos');

  expect(await screen.findByRole('heading', { name: 'Mar 22, 2027' })).toBeVisible();
  await waitFor(() =>
    expect(server.database.albumEntries.map(({ day }) => day)).toEqual(['2027-04-06', '2027-03-22', null]),
  );
});

it('shows the progress of an upload', async () => {
  const { server, services, startApp } = await createAlbumApp();
  services.api.adapter = (config) => {
    config.onUploadProgress?.({ progress: 0.64, loaded: 64, bytes: 64, lengthComputable: true });
    return server.adapter(config);
  };
  const deliverResponses = server.holdResponses(UPLOAD_REQUEST);
  await startApp();
  await openAlbum();

  await pressButton('Add photos');

  expect(await screen.findByText('64%')).toBeVisible();
  await act(async () => deliverResponses());
  expect(await findButton('Photo by Mia')).toBeVisible();
});

it('marks a photo that the server refused', async () => {
  const { server } = await renderAlbum();
  server.failNextRequest(UPLOAD_REQUEST, 'photo_too_large');

  await pressButton('Add photos');

  expect(await findButton('Photo by Mia, Upload failed')).toBeVisible();
});

it('counts a photo added offline as one waiting change', async () => {
  const { setOffline } = await renderAlbum();
  await setOffline(true);

  await pressButtons('Add to album', 'Take a photo');

  expect(await screen.findByText('Offline · 1 change waiting')).toBeVisible();
});

it('uploads a photo that was queued before a restart', async () => {
  const { server, setOffline, restartApp } = await renderAlbum();
  await setOffline(true);
  await pressButtons('Add to album', 'Take a photo');
  await findButton('Photo by Mia, Waiting to upload');

  await restartApp();
  await setOffline(false);

  await waitFor(() => expect(server.database.photos).toHaveLength(1));
  await waitFor(() =>
    expect(server.database.albumEntries).toMatchObject([{ photoId: server.database.photos[0]?.id }]),
  );
});

it('adds the photo after the process ends behind the camera', async () => {
  const { server, services, restartApp } = await renderAlbum();
  services.photoPicker.takePhoto.mockReturnValue(new Promise(() => {}));
  services.photoPicker.recoverPendingPhotos.mockResolvedValue([PICKED_PHOTO]);
  await pressButtons('Add to album', 'Take a photo');

  await restartApp();

  expect(await findButton('Photo by Mia')).toBeVisible();
  await waitFor(() => expect(server.database.albumEntries).toHaveLength(1));
});

it('acceptance check 12: a denied camera shows an explanation with a Settings link', async () => {
  const { services } = await renderAlbum();
  services.photoPicker.takePhoto.mockResolvedValue({ status: 'denied' });

  await pressButtons('Add to album', 'Take a photo');

  expect(await screen.findByText(/needs the camera only to take photos/)).toBeOnTheScreen();
  await pressByRole('link', 'Open Settings');
  expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('never uploads a photo that was deleted while queued', async () => {
  const { server, setOffline } = await renderAlbum();
  await setOffline(true);
  await pressButtons('Add to album', 'Take a photo');

  await pressButtons(/^Photo by/, 'More actions', 'Delete photo', 'Delete');
  await setOffline(false);
  await pressButton('Add photos');

  await findButton('Photo by Mia');
  expect(server.database.photos).toHaveLength(1);
});
