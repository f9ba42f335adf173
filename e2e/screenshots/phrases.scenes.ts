import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { buildPhrase } from '../../test/factories';
import { seedTrip } from '../support/account';
import { openApp, openSampleTrip, setDeviceOffline, tapButton, tapButtons } from '../support/app';
import { getButton, openField } from '../support/forms';
import { addPhrase, removeVoices } from '../support/phrases';
import { failRequests, stallRequests } from '../support/requests';
import { defineScene } from './defineScene';

const PRIVATE_PHRASES_URL = /\/phrases(\?|$)/;
const LONG_PHRASE = {
  source: 'My daughter has a severe peanut allergy. Does this dish contain nuts or peanut oil?',
  target: 'Meine Tochter hat eine schwere Erdnussallergie. Enthält dieses Gericht Nüsse oder Erdnussöl?',
};

async function openSamplePhrases(page: Page) {
  await openSampleTrip(page);
  await tapButtons(page, 'Trip menu', 'Phrases');
  await page.getByText('The bill, please').waitFor();
}

defineScene('phrases', ({ page }) => openSamplePhrases(page));

defineScene('phrases-missing-voice', async ({ page }) => {
  await removeVoices(page);
  await openSamplePhrases(page);
  await tapButton(page, 'Play Where is the station?');
  await page.getByText('No Japanese voice on this phone').waitFor();
});

defineScene('phrases-viewer', async ({ page }) => {
  await openSamplePhrases(page);
  await tapButton(page, /^The bill, please/);
});

defineScene('phrases-viewer-flipped', async ({ page, account }) => {
  await seedTrip(account, { phrases: [buildPhrase(LONG_PHRASE)] });
  await openApp(page, account);
  await tapButtons(
    page,
    /Berlin in spring/,
    'Trip menu',
    'Phrases',
    /^My daughter/,
    'Turn to face the other person',
  );
});

defineScene('phrases-editor', async ({ page }) => {
  await openSamplePhrases(page);
  await tapButtons(page, /^The bill, please/, 'Edit phrase');
});

defineScene('phrases-editor-invalid', async ({ page, account }) => {
  await openApp(page, account);
  await tapButtons(page, 'Phrases', 'New phrase', 'Save');
  await page.getByText('Add the translation.').waitFor();
});

defineScene('phrases-no-matches', async ({ page }) => {
  await openSamplePhrases(page);
  await page.getByRole('searchbox').fill('Pharmacy');
  await page.getByText('No phrase matches').waitFor();
});

defineScene('phrases-trip-selector', async ({ page, account }) => {
  const title = 'Bali, Lombok and the Gili Islands with both families for Grandma’s 80th birthday';
  await seedTrip(account, { trip: { title, destination: 'Bali, Indonesia' } });
  await openApp(page, account);
  await tapButtons(page, 'Phrases', /^Phrases for/);
  await page.getByRole('dialog').waitFor();
});

defineScene('phrases-private-error', async ({ page }) => {
  await failRequests(page, PRIVATE_PHRASES_URL);
  await openSamplePhrases(page);
  await getButton(page, 'Retry').waitFor();
});

defineScene('phrases-languages', async ({ page }) => {
  await openSamplePhrases(page);
  await tapButton(page, 'New phrase');
  await openField(page, 'Language');
  await page.getByRole('dialog').waitFor();
});

defineScene('phrases-offline-from-trips', async ({ page, account }) => {
  await seedTrip(account, { phrases: [buildPhrase(LONG_PHRASE)] });
  await account.api.post('/phrases', { id: randomUUID(), source: 'Cheers!', target: 'Saúde!', lang: 'pt' });
  await openApp(page, account);
  await tapButton(page, 'Phrases');
  await page.getByText('Saúde!').waitFor();
  await setDeviceOffline(page, true);
  await addPhrase(page, 'Good morning', 'Guten Morgen');
  await page.getByText('Waiting to sync').waitFor();
});

defineScene('phrases-empty', async ({ page, account }) => {
  await openApp(page, account);
  await tapButton(page, 'Phrases');
  await page.getByText('No phrases yet').waitFor();
});

defineScene('phrases-loading', async ({ page, account }) => {
  await stallRequests(page, PRIVATE_PHRASES_URL);
  await openApp(page, account);
  await tapButton(page, 'Phrases');
});

defineScene('phrases-error', async ({ page, account }) => {
  await failRequests(page, PRIVATE_PHRASES_URL);
  await openApp(page, account);
  await tapButton(page, 'Phrases');
  await getButton(page, 'Retry').waitFor();
});
