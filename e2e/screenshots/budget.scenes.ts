import { expect, type Page } from '@playwright/test';
import { range } from 'es-toolkit';

import type { TripSnapshot } from '@/api/types';
import { addDays } from '@/domain/time/calendarDates';

import { buildCostLine, buildSnapshot, buildTrip, FIRST_DAY } from '../../test/factories';
import { buildPlanSnapshot, buildPricedOption } from '../../test/planFactories';
import { seedTrip, type Account } from '../support/account';
import { openSampleTrip, openTab, openTrip, setDeviceOffline, tapButton, tapButtons } from '../support/app';
import { getButton, getTextbox } from '../support/forms';
import { failRequests, stallRequests } from '../support/requests';
import { defineScene } from './defineScene';

function waitForTotal(page: Page) {
  return page.getByRole('group', { name: 'Trip total' }).waitFor();
}

async function openSampleBudget(page: Page) {
  await openSampleTrip(page);
  await openTab(page, 'Budget');
  await waitForTotal(page);
}

async function openBudget(page: Page, account: Account, snapshot: TripSnapshot) {
  const tripId = await seedTrip(account, snapshot);
  await openTrip(page, account, snapshot.trip.title);
  await openTab(page, 'Budget');
  await waitForTotal(page);
  return tripId;
}

async function scrollToList(page: Page, name: 'Combinations' | 'Costs') {
  const segment = page.getByRole('radio', { name });
  await segment.tap();
  await segment.evaluate((element) => element.parentElement?.scrollIntoView());
}

function buildLongRupiahTrip() {
  const trip = buildTrip({
    title: 'Island hopping',
    currency: 'IDR',
    endDate: addDays(FIRST_DAY, 59),
    partySize: 7,
    budgetMinor: 9_000_000_000,
  });
  const villa = {
    kind: 'stay',
    title: 'Cliffside villa with a private pool, breakfast and airport transfer, in Uluwatu',
    costMinor: 1_250_000_000,
  } as const;
  const branches = range(30).map((index) => ({
    label: `Island ${index + 1}`,
    day: addDays(FIRST_DAY, index * 2),
    options: [
      buildPricedOption('Public ferry', 125_000_000 + index * 3_500_000),
      buildPricedOption('Private speedboat with lunch', 480_000_000),
    ],
  }));
  return buildPlanSnapshot([villa, { title: '寺院の入場料', costMinor: null }, ...branches], { trip });
}

function buildDecidedTrip() {
  const options = [
    buildPricedOption('Tasting menu', 18000, { isChosen: true }),
    buildPricedOption('Currywurst', 1400),
    buildPricedOption('Food market', null),
    { name: 'Stay in' },
  ];
  return buildPlanSnapshot(
    [
      { title: 'Hotel', kind: 'stay', costMinor: 32000 },
      { label: 'Dinner', day: addDays(FIRST_DAY, 1), options },
    ],
    {
      trip: buildTrip({ budgetMinor: 45000 }),
      costLines: [buildCostLine({ label: 'Insurance', amountMinor: 4200 })],
    },
  );
}

defineScene('budget', ({ page }) => openSampleBudget(page));

defineScene('budget-by-kind-offline', async ({ page }) => {
  await openSampleBudget(page);
  await setDeviceOffline(page, true);
  await openTab(page, 'By kind');
  await page.getByText('Extra costs').waitFor();
});

defineScene('budget-costs', async ({ page }) => {
  await openSampleBudget(page);
  await scrollToList(page, 'Costs');
});

defineScene('budget-date-filter', async ({ page }) => {
  await openSampleBudget(page);
  await tapButton(page, /^Day 3 ·/);
  await getButton(page, /^Dinner Undecided/).scrollIntoViewIfNeeded();
});

defineScene('budget-date-sheet', async ({ page }) => {
  await openSampleBudget(page);
  await scrollToList(page, 'Costs');
  await tapButton(page, 'All dates');
  await page.getByRole('dialog').waitFor();
});

defineScene('budget-missing-amounts', async ({ page }) => {
  await openSampleBudget(page);
  await tapButton(page, /missing amounts/);
  await getButton(page, /Lunch.*No amount/).waitFor();
});

defineScene('budget-amount-sheet', async ({ page }) => {
  await openSampleBudget(page);
  await tapButtons(page, /missing amounts/, /Lunch.*No amount/);
  await expect(page.getByText('The total for everyone')).toBeInViewport({ ratio: 1 });
});

defineScene('budget-target-sheet-invalid', async ({ page }) => {
  await openSampleBudget(page);
  await tapButton(page, /^Budget ¥/);
  await getTextbox(page, 'Budget, for everyone').fill('$1500');
  await tapButton(page, 'Save');
  await expect(page.getByText('Enter the amount in JPY')).toBeInViewport({ ratio: 1 });
});

defineScene('budget-combination', async ({ page }) => {
  await openSampleBudget(page);
  await tapButton(page, /Cheapest/);
  await page.getByRole('dialog').waitFor();
});

defineScene('budget-exceeded', async ({ page, account }) => {
  await openBudget(page, account, buildDecidedTrip());
});

defineScene('budget-no-matches', async ({ page, account }) => {
  await openBudget(page, account, buildDecidedTrip());
  await tapButton(page, /^Day 3 ·/);
  await getButton(page, 'Clear filters').scrollIntoViewIfNeeded();
});

defineScene('budget-empty', async ({ page, account }) => {
  await openBudget(page, account, buildSnapshot());
  await page.getByText('No costs yet').waitFor();
});

defineScene('budget-loading', async ({ page, account }) => {
  await stallRequests(page, `**/trips/${await seedTrip(account)}`);
  await openTrip(page, account);
  await openTab(page, 'Budget');
  await page.getByRole('heading', { name: 'Budget' }).waitFor();
});

defineScene('budget-error', async ({ page, account }) => {
  await failRequests(page, `**/trips/${await seedTrip(account)}`);
  await openTrip(page, account);
  await openTab(page, 'Budget');
  await getButton(page, 'Retry').waitFor();
});

defineScene('budget-rupiah', async ({ page, account }) => {
  await openBudget(page, account, buildLongRupiahTrip());
});

for (const listName of ['Combinations', 'Costs'] as const) {
  defineScene(`budget-rupiah-${listName.toLowerCase()}`, async ({ page, account }) => {
    await openBudget(page, account, buildLongRupiahTrip());
    await scrollToList(page, listName);
  });
}

defineScene('budget-rupiah-combination-sheet', async ({ page, account }) => {
  await openBudget(page, account, buildLongRupiahTrip());
  await tapButton(page, /Cheapest/);
  await page.getByRole('dialog').waitFor();
});

defineScene('budget-cost-editor', async ({ page, account }) => {
  await openBudget(page, account, buildDecidedTrip());
  await scrollToList(page, 'Costs');
  await tapButton(page, /^Insurance/);
  await getButton(page, 'Delete cost').waitFor();
});

defineScene('budget-cost-editor-invalid', async ({ page }) => {
  await openSampleBudget(page);
  await tapButton(page, 'Add a cost');
  await getTextbox(page, 'Amount').fill('1,2,3');
  await tapButton(page, 'Save');
  await page.getByText('Give this cost a name.').waitFor();
});

defineScene('budget-cost-editor-trip-deleted', async ({ page, account }) => {
  const tripId = await openBudget(page, account, buildSnapshot());
  await tapButton(page, 'Add a cost');
  await failRequests(page, `**/trips/${tripId}`, 404, 'trip_not_found');
  await getButton(page, /^Back to trips/i).waitFor();
});
