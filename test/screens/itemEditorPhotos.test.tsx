import { screen, waitFor } from '@testing-library/react-native';

import { PICKED_PHOTO } from '../fakes/photos';
import { pressButton, pressByRole, typeText } from '../renderApp';
import { renderItemEditor } from '../renderItemEditor';

async function addPhoto(sourceLabel = 'Choose from library') {
  await pressButton('Add photo');
  await pressButton(sourceLabel);
}

it('uploads a picked photo and stores its ID on the item', async () => {
  const { server, expectStoredItems } = await renderItemEditor();

  await addPhoto();
  await waitFor(() => expect(server.database.photos).toHaveLength(1));
  await pressButton('Save');

  await expectStoredItems([{ photoIds: [server.database.photos[0].id] }]);
});

it('removes the photo that the viewer shows', async () => {
  const { expectStoredItems } = await renderItemEditor({ photoIds: ['first', 'second'] });

  await pressButton('Photo 2 of 2');
  await pressButton('Remove photo');
  await pressButton('Save');

  await expectStoredItems([{ photoIds: ['first'] }]);
});

it('shows a 413 as a size error beside the photos', async () => {
  const { server } = await renderItemEditor();
  server.failNextRequest({ method: 'post', path: /photos$/ }, 'photo_too_large');

  await addPhoto();

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1, not uploaded' })).toBeOnTheScreen();
  expect(screen.getAllByRole('alert')[0]).toHaveTextContent('This photo is too large. The limit is 15 MB.');
});

it.each([
  ['Take a photo', 'takePhoto', 'Allow camera access'],
  ['Choose from library', 'pickFromLibrary', 'Allow photo access'],
])(
  'acceptance check 12: "%s" without permission explains and links to Settings',
  async (label, methodName, title) => {
    const { services } = await renderItemEditor();
    services.photoPicker[methodName].mockResolvedValue({ status: 'denied' });

    await addPhoto(label);
    expect(await screen.findByText(title)).toBeOnTheScreen();
    await pressByRole('link', 'Open Settings');

    expect(services.links.openSystemSettings).toHaveBeenCalled();
  },
);

it('reports a picker that throws', async () => {
  const { services } = await renderItemEditor();
  services.photoPicker.pickFromLibrary.mockRejectedValue(new Error('Cannot decode the image'));

  await addPhoto();

  expect(await screen.findByText('That photo couldn’t be opened. Try another one.')).toBeOnTheScreen();
});

it('restores the input and the photo after the process ends behind the camera', async () => {
  const { services, restartApp } = await renderItemEditor();
  services.photoPicker.takePhoto.mockReturnValue(new Promise(() => {}));
  services.photoPicker.recoverPendingPhotos.mockResolvedValue([PICKED_PHOTO]);
  await typeText('Notes', 'Ticket stub');
  await addPhoto('Take a photo');

  await restartApp();

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Ticket stub');
});
