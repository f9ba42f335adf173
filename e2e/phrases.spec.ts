import { buildPhrase } from '../test/factories';
import { fetchSnapshot, seedTrip } from './support/account';
import { openApp, openTrip, setDeviceOffline, tapButton, tapButtons } from './support/app';
import { expect, test } from './support/fixtures';
import { getButton } from './support/forms';
import { addPhrase, removeVoices } from './support/phrases';

test("a phrase added offline takes the destination's language and survives a restart", async ({
  page,
  account,
}) => {
  const tripId = await seedTrip(account, { trip: { destination: 'Kyoto, Japan' } });
  await openTrip(page, account);
  await tapButtons(page, 'Trip menu', 'Phrases');
  await setDeviceOffline(page, true);

  await addPhrase(page, 'Thank you', 'ありがとう');
  await page.getByText('Waiting to sync').waitFor();
  await page.reload();
  await setDeviceOffline(page, false);

  await expect
    .poll(async () => (await fetchSnapshot(account, tripId)).phrases)
    .toMatchObject([{ source: 'Thank you', target: 'ありがとう', lang: 'ja' }]);
});

test('a phrase that is made private leaves the trip', async ({ page, account }) => {
  const tripId = await seedTrip(account, { phrases: [buildPhrase()] });
  await openTrip(page, account);

  await tapButtons(page, 'Trip menu', 'Phrases', /^Thank you/, 'Edit phrase');
  await page.getByRole('radio', { name: 'Only me' }).tap();
  await tapButton(page, 'Save');

  await expect(getButton(page, /Danke schön.*Only me/)).toBeVisible();
  await expect.poll(async () => (await fetchSnapshot(account, tripId)).phrases).toEqual([]);
  await expect
    .poll(async () => (await account.api.get('/phrases')).data.data)
    .toMatchObject([{ target: 'Danke schön' }]);
});

test('playing a phrase without a voice names the missing language', async ({ page, account }) => {
  const { id, source, target, lang } = buildPhrase();
  await account.api.post('/phrases', { id, source, target, lang });
  await removeVoices(page);
  await openApp(page, account);

  await tapButtons(page, 'Phrases', 'Play Thank you');

  await expect(page.getByText('No German voice on this phone')).toBeVisible();
});
