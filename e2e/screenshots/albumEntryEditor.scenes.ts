import { openSampleAlbum } from '../support/album';
import { tapButtons } from '../support/app';
import { getTextbox } from '../support/forms';
import { defineScene } from './defineScene';

defineScene('album-editor-photo', async ({ page }) => {
  await openSampleAlbum(page);
  await tapButtons(page, /Dusk over Arashiyama/, 'More actions', 'Edit caption or day');
  await getTextbox(page, 'Caption').waitFor();
});

defineScene('album-editor-note', async ({ page }) => {
  await openSampleAlbum(page);
  await tapButtons(page, 'Add to album', 'Write a note');
  await getTextbox(page, 'Note').waitFor();
});

defineScene('album-editor-place-invalid', async ({ page }) => {
  await openSampleAlbum(page);
  await tapButtons(page, 'Add to album', 'Save a place', 'Save');
  await page.getByText('Choose a place or type its name.').waitFor();
});
