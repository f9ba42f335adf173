import { randomUUID } from 'node:crypto';

import { MS_PER_DAY } from '@/domain/time/calendarDates';

import { buildItem, buildPhrase } from '../test/factories';
import { seedTrip, type Account } from './support/account';
import { API_URL } from './support/addresses';
import { uploadSamplePhoto } from './support/album';
import { openTrip, setDeviceOffline, tapButton, tapButtons } from './support/app';
import { expect, test } from './support/fixtures';
import { getSyncStatus } from './support/sync';

const SAMPLE_PHOTO_WIDTH = 1280;

async function seedPhrasesAndPhoto(account: Account, photoId: string) {
  const items = [buildItem({ title: 'Museum', photoIds: [photoId] })];
  const tripId = await seedTrip(account, { items, phrases: [buildPhrase({ target: 'Danke schön' })] });
  await uploadSamplePhoto(account, tripId, photoId);
  await account.api.post('/phrases', { id: randomUUID(), source: 'Cheers', target: 'Prost', lang: 'de' });
}

test('an offline start 10 days later is signed in and opens the trip, phrases and item photos', async ({
  page,
  account,
}) => {
  const photoId = randomUUID();
  await seedPhrasesAndPhoto(account, photoId);
  await Promise.all([
    page.waitForEvent('requestfinished', (request) => request.url().endsWith(`${photoId}?size=full`)),
    openTrip(page, account),
  ]);
  await setDeviceOffline(page, true);
  // Images load outside the API client, so the browser must also refuse their requests.
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await getSyncStatus(page, 'Offline').waitFor();

  await page.clock.setSystemTime(Date.now() + 10 * MS_PER_DAY);
  await page.reload();

  await tapButtons(page, /Berlin in spring/, 'Trip menu', 'Phrases');
  await expect(page.getByText('Danke schön')).toBeVisible();
  await expect(page.getByText('Prost')).toBeVisible();

  await tapButton(page, 'Back');
  await page.getByText('Museum', { exact: true }).tap();
  await tapButton(page, 'Photo 1 of 1');
  const photo = page.getByRole('dialog', { name: 'Photos' }).locator('img').last();
  await expect(photo).toHaveJSProperty('naturalWidth', SAMPLE_PHOTO_WIDTH);
});
