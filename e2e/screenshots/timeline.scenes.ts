import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { buildTrip } from '../../test/factories';
import { buildPlanSnapshot, buildPricedOption, buildTimes } from '../../test/planFactories';
import { buildThreeItemTrip, buildTimedTrip } from '../../test/timelineTrips';
import { seedTrip } from '../support/account';
import { openSampleTrip, openTrip, setDeviceOffline, tapButton } from '../support/app';
import { expect } from '../support/fixtures';
import { dragElement } from '../support/touch';
import { defineScene } from './defineScene';

const LONG_TITLE = 'The whole family’s long-awaited journey across Bali, Lombok and the Gili Islands';

async function openSampleDay(page: Page, dayNumber: number) {
  await openSampleTrip(page);
  await page.getByRole('tab', { name: `Day ${dayNumber},` }).tap();
  const day = page.getByRole('region', { name: `Day ${dayNumber}` });
  await expect(day.getByRole('heading')).toBeInViewport();
  return day;
}

defineScene('timeline', async ({ page }) => {
  await openSampleTrip(page);
  await expect(page.getByRole('heading', { name: 'Day 1' })).toBeVisible();
});

defineScene('timeline-branch', async ({ page }) => {
  await openSampleDay(page, 2);
});

defineScene('timeline-undecided-offline', async ({ page }) => {
  await openSampleDay(page, 3);
  await setDeviceOffline(page, true);
});

defineScene('timeline-selection', async ({ page }) => {
  const day = await openSampleDay(page, 4);
  await day.getByRole('button', { name: 'Select' }).tap();
  await day.getByRole('checkbox', { name: 'Deer park', exact: true }).tap();
  await day.getByRole('checkbox', { name: 'Tōdai-ji', exact: true }).tap();
});

defineScene('timeline-today', async ({ page }) => {
  await openSampleTrip(page, 'Lisbon weekend');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeInViewport();
});

defineScene('timeline-trip-menu', async ({ page }) => {
  await openSampleTrip(page);
  await tapButton(page, 'Trip menu');
  await expect(page.getByRole('button', { name: 'Preview final' })).toBeInViewport();
});

defineScene('timeline-delete-trip', async ({ page }) => {
  await openSampleTrip(page);
  await tapButton(page, 'Trip menu');
  await tapButton(page, 'Delete trip');
});

defineScene('timeline-item-menu', async ({ page }) => {
  await openSampleDay(page, 2);
  await tapButton(page, 'Actions for Train to Arashiyama');
  await expect(page.getByRole('button', { name: 'Delete plan' })).toBeInViewport();
});

defineScene('timeline-move-into-option', async ({ page }) => {
  await openSampleDay(page, 2);
  await tapButton(page, 'Actions for Train to Arashiyama');
  await tapButton(page, 'Move into an option');
});

defineScene('timeline-final-preview', async ({ page }) => {
  await openSampleTrip(page);
  await tapButton(page, 'Trip menu');
  await tapButton(page, 'Preview final');
  await page.getByRole('group', { name: 'Dinner' }).scrollIntoViewIfNeeded();
});

defineScene('timeline-empty', async ({ page, account }) => {
  await seedTrip(account);
  await openTrip(page, account);
  await expect(page.getByText('Start your plan')).toBeVisible();
});

defineScene('timeline-loading', async ({ page, account }) => {
  const tripId = await seedTrip(account);
  await page.route(`**/trips/${tripId}`, () => {});
  await openTrip(page, account);
});

defineScene('timeline-error', async ({ page, account }) => {
  const tripId = await seedTrip(account);
  await page.route(`**/trips/${tripId}`, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } }),
  );
  await openTrip(page, account);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

defineScene('timeline-backup', async ({ page, account }) => {
  await seedTrip(account, buildThreeItemTrip());
  await openTrip(page, account);
  await tapButton(page, 'Actions for Breakfast');
  await tapButton(page, 'Add a backup');
  await expect(page.getByRole('group', { name: 'Option B' })).toBeInViewport({ ratio: 0.99 });
});

defineScene('timeline-time-conflict', async ({ page, account }) => {
  await seedTrip(account, buildTimedTrip());
  await openTrip(page, account);
  await dragElement(page.getByText('Breakfast'), page.getByText('Museum'));
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
});

defineScene('timeline-long-content', async ({ page, account }) => {
  const options = range(12).map((index) =>
    buildPricedOption(
      `Seafood dinner on Jimbaran beach at sunset ${index + 1}`,
      125_000_000 + index * 9_000_000,
    ),
  );
  const snapshot = buildPlanSnapshot(
    [
      { label: LONG_TITLE, options },
      {
        title: `浅草寺 ${LONG_TITLE}`,
        placeName: LONG_TITLE,
        costMinor: 4_850_000_000,
        ...buildTimes('09:00', '12:00'),
      },
    ],
    { trip: buildTrip({ title: LONG_TITLE, currency: 'IDR' }) },
  );
  await seedTrip(account, snapshot);
  await openTrip(page, account, LONG_TITLE);
  await expect(page.getByText('1 of 12')).toBeVisible();
});

defineScene('timeline-outside-dates', async ({ page, account }) => {
  const snapshot = buildPlanSnapshot(
    [
      { title: 'Museum', done: true, ...buildTimes('10:00', '12:00') },
      { title: 'Lunch', kind: 'meal', costMinor: 2400, ...buildTimes('11:30', '12:30') },
      { label: 'Dinner', day: '2027-04-09', options: [buildPricedOption('Ramen', null, { isChosen: true })] },
    ],
    { trip: buildTrip({ endDate: '2027-04-06' }) },
  );
  await seedTrip(account, snapshot);
  await openTrip(page, account);
  await page.getByRole('tab', { name: 'Day 1,' }).tap();
});
