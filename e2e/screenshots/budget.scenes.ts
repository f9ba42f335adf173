import type { Page } from '@playwright/test';

import { addDays } from '@/domain/time/calendarDates';

import { buildTrip, FIRST_DAY } from '../../test/factories';
import { buildPlanSnapshot, buildPricedOption } from '../../test/planFactories';
import { seedTrip } from '../support/account';
import { openSampleTrip, openTab, openTrip, setDeviceOffline } from '../support/app';
import { defineScene } from './defineScene';

async function openSampleBudget(page: Page) {
  await openSampleTrip(page);
  await openTab(page, 'Budget');
  await page.getByRole('group', { name: 'Trip total' }).waitFor();
}

function buildLongRupiahTrip() {
  const trip = buildTrip({
    currency: 'IDR',
    endDate: addDays(FIRST_DAY, 59),
    partySize: 4,
    budgetMinor: 9_000_000_000,
  });
  const branches = Array.from({ length: 30 }, (_, index) => ({
    label: `Island ${index + 1}`,
    day: addDays(FIRST_DAY, index * 2),
    options: [
      buildPricedOption('Public ferry', 125_000_000 + index * 3_500_000),
      buildPricedOption('Private speedboat with lunch', 480_000_000),
    ],
  }));
  return buildPlanSnapshot(branches, { trip });
}

defineScene('budget', ({ page }) => openSampleBudget(page));

defineScene('budget-by-kind-offline', async ({ page }) => {
  await openSampleBudget(page);
  await setDeviceOffline(page, true);
  await openTab(page, 'By kind');
});

defineScene('budget-date-filter', async ({ page }) => {
  await openSampleBudget(page);
  await page.getByRole('button', { name: /^Day 3 ·/ }).tap();
  await page.getByRole('button', { name: /^Dinner Undecided/ }).scrollIntoViewIfNeeded();
});

defineScene('budget-missing-amount', async ({ page }) => {
  await openSampleBudget(page);
  await page.getByRole('button', { name: /missing amounts/ }).tap();
  await page
    .getByRole('button', { name: /Lunch.*No amount/ })
    .first()
    .tap();
  await page.getByRole('dialog').waitFor();
});

defineScene('budget-combination', async ({ page }) => {
  await openSampleBudget(page);
  await page.getByRole('button', { name: /Cheapest/ }).tap();
  await page.getByRole('dialog').waitFor();
});

defineScene('budget-cost-editor', async ({ page }) => {
  await openSampleBudget(page);
  await page.getByRole('button', { name: 'Add a cost' }).tap();
  await page.getByRole('textbox', { name: 'Amount' }).fill('1,2,3');
  await page.getByRole('button', { name: 'Save' }).tap();
});

defineScene('budget-empty', async ({ page, account }) => {
  await seedTrip(account);
  await openTrip(page, account);
  await openTab(page, 'Budget');
  await page.getByText('No costs yet').waitFor();
});

defineScene('budget-60-days-rupiah', async ({ page, account }) => {
  await seedTrip(account, buildLongRupiahTrip());
  await openTrip(page, account);
  await openTab(page, 'Budget');
  await page.getByText(/Showing the cheapest 50/).waitFor();
});
