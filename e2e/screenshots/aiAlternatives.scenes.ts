import type { Page } from '@playwright/test';

import { buildItem } from '../../test/factories';
import type { Account } from '../support/account';
import { openAlternativesSheet, seedAiTrip, suggestAlternative, waitForPreview } from '../support/ai';
import { openSampleTrip, openTrip, setDeviceOffline, tapButton, tapButtons } from '../support/app';
import { failRequests, stallRequests } from '../support/requests';
import { defineScene } from './defineScene';

const ALTERNATIVES_URL = '**/ai/alternatives';

async function openSampleSheet(page: Page, dayNumber: number) {
  await openSampleTrip(page);
  await openAlternativesSheet(page, dayNumber);
  await page.getByText('Instead of').waitFor();
}

/** Opens the sheet on a day in rupiah that ends with long titles and a night train. */
async function openLongContentSheet(page: Page, account: Account) {
  const { trip } = await seedAiTrip(account, { currency: 'IDR', partySize: 24 });
  const items = [
    {
      title: '先斗町の夜の散歩 with lanterns, a riverside teahouse and the last cherry blossoms',
      startAt: '2027-04-05T11:45:00Z',
      endAt: '2027-04-05T13:00:00Z',
      costMinor: 1_250_000_000,
    },
    {
      title: 'Sunrise Izumo night train to Tokyo',
      kind: 'transport' as const,
      startAt: '2027-04-05T13:30:00Z',
      endAt: '2027-04-05T22:08:00Z',
      costMinor: 12_480_000_000,
    },
  ];
  for (const [index, item] of items.entries()) {
    await account.api.post(
      `/trips/${trip.id}/items`,
      buildItem({ ...item, timeZone: trip.timeZone, sortIndex: 99_000 + index }),
    );
  }
  await openTrip(page, account, trip.title);
  await tapButtons(page, 'Trip menu', 'Add alternatives');
}

defineScene('ai-alternatives-sheet', ({ page }) => openSampleSheet(page, 2));

defineScene('ai-alternatives-long-content', async ({ page, account }) => {
  await openLongContentSheet(page, account);
  await page.getByRole('radio', { name: /^Whole day/ }).tap();
});

defineScene('ai-alternatives-free', async ({ page }) => {
  await openSampleSheet(page, 2);
  await page.getByRole('radio', { name: 'Cheaper' }).tap();
  await page.getByRole('radio', { name: /^From/ }).tap();
  await page.getByText('Already free').waitFor();
});

defineScene('ai-alternatives-empty-day', async ({ page, account }) => {
  const { trip } = await seedAiTrip(account);
  const title = '4 days in Kyoto';
  await account.api.patch(`/trips/${trip.id}`, { updatedAt: trip.updatedAt, title, startDate: '2027-04-04' });
  await openTrip(page, account, title);
  await tapButtons(page, 'Trip menu', 'Add alternatives');
  await page.getByText('Nothing to replace on this day').waitFor();
});

defineScene('ai-alternatives-offline', async ({ page }) => {
  await openSampleSheet(page, 2);
  await setDeviceOffline(page, true);
  await page.getByText('AI needs an internet connection.').waitFor();
});

defineScene('ai-alternative-progress', async ({ page }) => {
  await stallRequests(page, ALTERNATIVES_URL);
  await openSampleSheet(page, 2);
  await suggestAlternative(page, 'Rain');
  await page.getByText('Finding somewhere dry').waitFor();
});

defineScene('ai-alternative-failed', async ({ page }) => {
  await failRequests(page, ALTERNATIVES_URL, 500, 'no_alternative_found');
  await openSampleSheet(page, 2);
  await suggestAlternative(page, 'Rain');
  await page.getByText('Draft failed – try again').waitFor();
});

defineScene('ai-alternative-refused', async ({ page }) => {
  await failRequests(page, ALTERNATIVES_URL, 422, 'ai_target_too_large');
  await openSampleSheet(page, 2);
  await suggestAlternative(page, 'Rain');
  await page.getByText('Too much at once').waitFor();
});

defineScene('ai-alternative-cheaper', async ({ page }) => {
  await openSampleSheet(page, 5);
  await suggestAlternative(page, 'Cheaper');
  await waitForPreview(page);
});

defineScene('ai-alternative-long-content', async ({ page, account }) => {
  await openLongContentSheet(page, account);
  await suggestAlternative(page, 'Rain', /^From 20:45/);
  await waitForPreview(page);
});

defineScene('ai-alternative-whole-day', async ({ page }) => {
  await openSampleSheet(page, 2);
  await suggestAlternative(page, 'Fewer crowds', /^Whole day/);
  await waitForPreview(page);
});

defineScene('ai-alternative-whole-day-scrolled', async ({ page }) => {
  await openSampleSheet(page, 2);
  await suggestAlternative(page, 'Fewer crowds', /^Whole day/);
  await page.getByText(/^Accepting doesn’t change/).scrollIntoViewIfNeeded();
});

defineScene('ai-alternative-target-changed', async ({ page }) => {
  await failRequests(page, '**/accept', 409, 'ai_target_changed');
  await openSampleSheet(page, 4);
  await suggestAlternative(page, 'Slower');
  await tapButton(page, 'Accept');
  await page.getByText('The plan has changed').waitFor();
});

defineScene('ai-alternative-accepted', async ({ page, account }) => {
  const { trip } = await seedAiTrip(account);
  await openTrip(page, account, trip.title);
  await openAlternativesSheet(page, 2);
  await suggestAlternative(page, 'Rain');
  await tapButton(page, 'Accept');
  await page.getByText('Rain plan added').waitFor();
});
