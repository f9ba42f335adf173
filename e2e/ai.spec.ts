import type { Page } from '@playwright/test';

import { buildItem } from '../test/factories';
import { fetchSnapshot, type Account } from './support/account';
import { fillDraftForm, openAlternativesSheet, seedAiTrip, suggestAlternative } from './support/ai';
import { openApp, openTrip, tapButton } from './support/app';
import { expect, test } from './support/fixtures';

async function acceptAlternative(page: Page) {
  await tapButton(page, 'Accept');
  await expect(page.getByText(/ · AI$/).first()).toBeInViewport({ ratio: 1 });
}

/** Returns "label: source" for each option that AI added. */
async function listAiOptions(account: Account, tripId: string) {
  const { branches, options } = await fetchSnapshot(account, tripId);
  return branches.flatMap(({ id, label }) =>
    options
      .filter(({ branchId, source }) => branchId === id && source !== 'manual')
      .map(({ source }) => `${label}: ${source}`),
  );
}

test('acceptance check 7: a fast draft previews three days, and Accept creates an AI trip', async ({
  page,
  account,
}) => {
  await openApp(page, account);
  await fillDraftForm(page);
  await tapButton(page, 'Generate now');
  await tapButton(page, 'Continue');

  for (const title of ['Kiyomizu-dera', 'Togetsukyō bridge', 'Ginkaku-ji'])
    await expect(page.getByText(title)).toBeVisible();
  await expect(page.getByRole('heading', { name: /^Day \d$/ })).toHaveCount(3);
  expect((await account.api.get('/trips')).data.data).toEqual([]);

  await tapButton(page, 'Accept');
  await expect(page.getByRole('button', { name: 'Trip menu' })).toBeVisible();
  expect((await account.api.get('/trips')).data.data).toMatchObject([{ createdByAi: true }]);
});

test('a quality draft continues through a restart, and its notification opens it', async ({
  page,
  account,
}) => {
  await openApp(page, account);
  await fillDraftForm(page);
  await tapButton(page, 'High quality');
  await tapButton(page, 'Continue');
  await expect(page.getByLabel('Sending your request, done')).toBeVisible();

  await page.reload();
  await page.getByText('Ready to review').waitFor();
  await tapButton(page, /^Notifications/);
  await tapButton(page, /Your draft for Kyoto, Japan is ready/);

  await expect(page.getByRole('link', { name: /Kiyomizu-dera/ })).toBeVisible();
});

test.describe('acceptance check 8: an alternative', () => {
  const sourceByTypeName = {
    Rain: 'ai_rain',
    Slower: 'ai_slow',
    Cheaper: 'ai_cheap',
    'Fewer crowds': 'ai_quiet',
  };

  for (const [typeName, source] of Object.entries(sourceByTypeName)) {
    test(`${typeName} adds an ${source} option on a day with one branch`, async ({ page, account }) => {
      const { trip } = await seedAiTrip(account);
      await openTrip(page, account, trip.title);
      await tapButton(page, 'Trip menu');
      await tapButton(page, 'Add alternatives');

      await suggestAlternative(page, typeName);
      await acceptAlternative(page);

      expect(await listAiOptions(account, trip.id)).toEqual([`Dinner: ${source}`]);
    });
  }

  test('adds an option to one branch on Day 2, which has several', async ({ page, account }) => {
    const { trip } = await seedAiTrip(account);
    await openTrip(page, account, trip.title);
    await openAlternativesSheet(page, 2);

    await suggestAlternative(page, 'Rain');
    await acceptAlternative(page);

    expect(await listAiOptions(account, trip.id)).toEqual(['Morning: ai_rain']);
  });

  test('adds an option to every part of Day 2 for "Whole day"', async ({ page, account }) => {
    const { trip } = await seedAiTrip(account);
    await openTrip(page, account, trip.title);
    await openAlternativesSheet(page, 2);

    await suggestAlternative(page, 'Rain', /^Whole day/);
    await acceptAlternative(page);

    expect(await listAiOptions(account, trip.id)).toEqual([
      'Morning: ai_rain',
      'Afternoon: ai_rain',
      'Dinner: ai_rain',
    ]);
  });

  test('creates the branch on a day with none', async ({ page, account }) => {
    const { trip } = await seedAiTrip(account);
    const day = '2027-04-08';
    await account.api.patch(`/trips/${trip.id}`, { updatedAt: trip.updatedAt, endDate: day });
    await account.api.post(
      `/trips/${trip.id}/items`,
      buildItem({ day, title: 'Riverside walk', timeZone: trip.timeZone }),
    );
    await openTrip(page, account, trip.title);
    await openAlternativesSheet(page, 4);

    await suggestAlternative(page, 'Rain');
    await acceptAlternative(page);

    expect(await listAiOptions(account, trip.id)).toEqual(['Daytime: ai_rain']);
  });
});
