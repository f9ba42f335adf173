import { screen, waitFor } from '@testing-library/react-native';

import { buildAlbumEntry, OTHER_USER_ID } from '../factories';
import { openField, searchPlace } from '../formActions';
import { findButton, renderAlbum } from '../renderAlbum';
import { pressButton, pressButtons, pressByRole, typeText } from '../renderApp';

const photo = buildAlbumEntry({ type: 'photo', authorId: OTHER_USER_ID });

it('saves a place after photo access was denied', async () => {
  const { services } = await renderAlbum();
  services.photoPicker.pickFromLibrary.mockResolvedValue({ status: 'denied' });
  await pressButtons('Add photos', 'Not now');

  await pressButtons('Add to album', 'Save a place');
  await searchPlace('Place', 'Corner bakery');
  await pressButtons('Use “Corner bakery”', 'Save');

  expect(await findButton('Place by Mia, Corner bakery')).toBeVisible();
});

it('refuses a blank note', async () => {
  await renderAlbum();
  await pressButton('Write a note');

  await typeText('Note', '  ');
  await pressButton('Save');

  expect(await screen.findByText('Write something first.')).toBeVisible();
});

it('sends a caption for another member’s photo on reconnect', async () => {
  const { server, setOffline } = await renderAlbum({ entries: [photo] });
  await pressButton('Photo by Jonas');
  await setOffline(true);

  await pressButtons('More actions', 'Edit caption or day');
  await typeText('Caption', ' Sunrise ');
  await pressButton('Save');
  await findButton('Photo by Jonas, Sunrise, Waiting to sync');
  await setOffline(false);

  await waitFor(() => expect(server.database.albumEntries).toMatchObject([{ text: 'Sunrise' }]));
});

it('moves a photo to another day', async () => {
  await renderAlbum({ entries: [photo] });
  await pressButtons('Photo by Jonas', 'More actions', 'Edit caption or day');

  await openField('Day');
  await pressByRole('radio', 'Day 3 · Wed, Apr 7');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Day 3' })).toBeVisible();
});
