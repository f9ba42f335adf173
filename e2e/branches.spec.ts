import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { addDays } from '@/domain/time/calendarDates';
import { getToday } from '@/domain/time/localTimes';
import { buildTimeline } from '@/domain/timeline/buildTimeline';

import { buildTrip } from '../test/factories';
import {
  buildPlanSnapshot,
  buildPricedOption,
  listChosenNames,
  listDayTitles,
  listOptionTitles,
  type NodeSpec,
} from '../test/planFactories';
import { fetchSnapshot, seedTrip, type Account } from './support/account';
import { openTrip, tapButtons } from './support/app';
import { expect, test } from './support/fixtures';
import { getButton } from './support/forms';
import { dragElement, swipeElement } from './support/touch';

const GARDEN = buildPricedOption('Garden', 1000, { isChosen: true });
const GALLERY = buildPricedOption('Gallery', 2500, { tag: 'rain' });
const LONG_NOTES = 'Closed on Mondays. '.repeat(40);
const FOUR_IDEAS = range(1, 5).map((number) => ({ name: `Idea ${number}` }));

/** Returns a function that reads the plan from the server. */
async function openPlan(page: Page, account: Account, nodes: NodeSpec[], trip = buildTrip()) {
  const tripId = await seedTrip(account, buildPlanSnapshot(nodes, { trip }));
  await openTrip(page, account);
  return async () => buildTimeline(await fetchSnapshot(account, tripId));
}

test('a decision between three restaurants is added, compared and decided', async ({ page, account }) => {
  const readPlan = await openPlan(page, account, [{ title: 'Museum', costMinor: 10000 }]);

  await tapButtons(page, 'Add to trip', 'Add decision');
  await page.getByLabel('Option A name').fill('Ramen');
  await page.getByLabel('Option A price').fill('30');
  await page.getByLabel('Option B name').fill('Sushi');
  await page.getByLabel('Option B price').fill('45');
  await page.getByLabel('Option C name').fill('Kaiseki');
  await page.getByLabel('Option C price').fill('60');
  await tapButtons(page, 'Add decision', '1 to decide', /€30.00 at stake/, 'Choose Sushi');

  await expect.poll(async () => (await readPlan()).totalRange).toEqual({ minMinor: 14500, maxMinor: 14500 });
});

test("three taps switch today's plan on a rainy morning", async ({ page, account }) => {
  const today = getToday(Date.now(), 'Europe/Berlin');
  const trip = buildTrip({ startDate: addDays(today, -1), endDate: addDays(today, 1) });
  const branches = [trip.startDate, today, trip.endDate].map((day) => ({ day, options: [GARDEN, GALLERY] }));
  const readPlan = await openPlan(page, account, branches, trip);

  await tapButtons(page, 'Trip menu', 'Switch plan', 'Switch to the rain plan');

  await expect.poll(async () => listChosenNames(await readPlan())).toEqual(['Garden', 'Gallery', 'Garden']);
});

test('swiping in Compare shows further options', async ({ page, account }) => {
  await openPlan(page, account, [{ label: 'Dinner', options: FOUR_IDEAS }]);
  await tapButtons(page, 'Compare Dinner');
  const thirdHeading = page.getByRole('heading', { name: 'Idea 3' });
  await expect(thirdHeading).not.toBeInViewport({ ratio: 1 });

  await swipeElement(page.getByRole('heading', { name: 'Idea 2' }), { offsetX: -200 });

  await expect(thirdHeading).toBeInViewport({ ratio: 1 });
});

test('Compare opens with the chosen option in view', async ({ page, account }) => {
  await openPlan(page, account, [{ label: 'Dinner', options: [...FOUR_IDEAS, GARDEN] }]);

  await tapButtons(page, 'Compare Dinner');

  await expect(page.getByRole('heading', { name: 'Garden' })).toBeInViewport({ ratio: 1 });
});

test('Compare scrolls to an option that the user adds', async ({ page, account }) => {
  await openPlan(page, account, [{ label: 'Dinner', options: FOUR_IDEAS }]);

  await tapButtons(page, 'Compare Dinner', 'Add option', 'Add');

  await expect(page.getByRole('heading', { name: 'Option E' })).toBeInViewport({ ratio: 1 });
});

test('Compare shows a scroll hint until its last row is in view', async ({ page, account }) => {
  await openPlan(page, account, [{ label: 'Morning', options: [GARDEN, { ...GALLERY, notes: LONG_NOTES }] }]);
  await tapButtons(page, 'Compare Morning');
  await expect(page.getByTestId('scroll-hint')).toBeVisible();

  await page.getByText(LONG_NOTES).evaluate((element) => element.scrollIntoView({ block: 'end' }));

  await expect(page.getByTestId('scroll-hint')).toBeHidden();
});

test('the toast of a choice in Compare stays above the Choose buttons', async ({ page, account }) => {
  await openPlan(page, account, [{ label: 'Morning', options: [GARDEN, { ...GALLERY, notes: LONG_NOTES }] }]);

  await tapButtons(page, 'Compare Morning', 'Choose Gallery');

  const undoBox = (await getButton(page, 'Undo').boundingBox())!;
  const chooseBox = (await getButton(page, 'Choose Garden').boundingBox())!;
  expect(undoBox.y + undoBox.height / 2).toBeLessThan(chooseBox.y);
});

test("dragging in the branch editor reorders an option's items", async ({ page, account }) => {
  const options = [{ name: 'Café', items: [{ title: 'Tea' }, { title: 'Cake' }] }];
  const readPlan = await openPlan(page, account, [{ label: 'Break', options }]);
  await tapButtons(page, 'Edit Break');
  const card = page.getByRole('group', { name: 'Café' });

  await dragElement(card.getByText('Tea'), card.getByRole('button', { name: 'Add plan to Café' }));

  await expect.poll(async () => listOptionTitles(await readPlan(), 'Café')).toEqual(['Cake', 'Tea']);
});

test('undo restores a branch that was replaced by one of its options', async ({ page, account }) => {
  const readPlan = await openPlan(page, account, [{ label: 'Morning', options: [GARDEN, GALLERY] }]);
  await tapButtons(page, 'Edit Morning', 'Delete branch', 'Keep “Gallery”');
  await expect.poll(async () => listDayTitles(await readPlan())).toEqual(['Gallery']);

  await tapButtons(page, 'Undo');

  await expect
    .poll(async () => (await readPlan()).branches)
    .toMatchObject([{ options: [{ items: [{ title: 'Garden' }] }, { items: [{ title: 'Gallery' }] }] }]);
});
