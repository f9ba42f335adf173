import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { buildCostLine, buildSnapshot, buildTrip } from '../../test/factories';
import { buildMealOption, buildPlanSnapshot, buildTimes } from '../../test/planFactories';
import { buildSixtyDayTrip, buildThreeItemTrip, buildTimedTrip } from '../../test/timelineTrips';
import { fetchSnapshot, seedTrip } from '../support/account';
import { openSampleTrip, openTrip, setDeviceOffline, tapButton, tapButtons } from '../support/app';
import { expect } from '../support/fixtures';
import { getButton } from '../support/forms';
import { failRequests, stallRequests } from '../support/requests';
import { createMember } from '../support/sharing';
import { openSeededTrip, selectItems } from '../support/timeline';
import { dragElement, swipeElement } from '../support/touch';
import { defineScene } from './defineScene';
import { moveToBali } from './moveToBali';

const SIGHTS = [
  'Museum Island',
  'Tiergarten',
  'East Side Gallery',
  'Tempelhof Field',
  'Reichstag dome',
  'Mauerpark',
  'Sanssouci',
  'Wannsee lido',
  'Botanic Garden',
  'Spandau Citadel',
  'Teufelsberg',
];
const LONG_TITLE = 'The whole family’s long-awaited journey across Bali, Lombok and the Gili Islands';

async function scrollToDay(page: Page, dayNumber: number) {
  await page.getByRole('tab', { name: `Day ${dayNumber},` }).tap();
  const day = page.getByRole('region', { name: `Day ${dayNumber}`, exact: true });
  // The hero loses this button when it collapses.
  await expect(getButton(page, 'Members')).toBeHidden();
  await expect(day.getByRole('heading')).toBeInViewport();
  return day;
}

async function openSampleDay(page: Page, dayNumber: number) {
  await openSampleTrip(page);
  return scrollToDay(page, dayNumber);
}

/** Declares the scene of a sheet that `buttonNames` open from Day 2 of the sample trip. */
function defineSheetScene(name: string, buttonNames: string[], title: string) {
  defineScene(name, async ({ page }) => {
    await openSampleDay(page, 2);
    await tapButtons(page, ...buttonNames);
    await expect(page.getByRole('dialog').getByRole('heading', { name: title })).toBeInViewport();
  });
}

function buildLongContentTrip() {
  const options = range(12).map((index) =>
    buildMealOption(
      `Seafood dinner on Jimbaran beach at sunset ${index + 1}`,
      125_000_000 + index * 9_000_000,
    ),
  );
  const item = { title: `浅草寺 ${LONG_TITLE}`, placeName: LONG_TITLE, costMinor: 4_850_000_000 };
  const longOption = {
    name: 'Island hopping by private boat',
    tag: 'slower' as const,
    items: range(5).map(() => item),
  };
  return moveToBali(
    buildPlanSnapshot([
      { label: LONG_TITLE, options: [options[0]!, longOption, ...options.slice(2)] },
      { ...item, ...buildTimes('09:00', '12:00') },
    ]),
    LONG_TITLE,
  );
}

defineScene('timeline', async ({ page }) => {
  await openSampleTrip(page);
  await expect(page.getByRole('heading', { name: 'Day 1' })).toBeVisible();
});

defineScene('timeline-branch', async ({ page }) => {
  await openSampleDay(page, 2);
});

defineScene('timeline-branch-swiped', async ({ page }) => {
  const day = await openSampleDay(page, 2);
  await swipeElement(day.getByRole('group', { name: 'Option A' }), { offsetX: -180 });
  await expect(day.getByRole('group', { name: 'Option B' })).toBeInViewport({ ratio: 0.99 });
  await day.getByRole('group', { name: 'Morning' }).evaluate((branch) => branch.scrollIntoView());
  await expect(getButton(page, 'Add to trip')).toBeHidden();
});

defineScene('timeline-undecided-offline', async ({ page }) => {
  const day = await openSampleDay(page, 3);
  await setDeviceOffline(page, true);
  await expect(day.getByText('Offline')).toBeVisible();
});

defineScene('timeline-waiting-to-sync', async ({ page, account }) => {
  await openSeededTrip(page, account, buildThreeItemTrip());
  await expect(page.getByText('Breakfast')).toBeVisible();
  await setDeviceOffline(page, true);
  await page.getByRole('checkbox', { name: 'Breakfast done' }).tap();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
});

defineScene('timeline-votes', async ({ page, account }) => {
  const options = [
    {
      name: 'Udon',
      items: [{ title: 'Udon', kind: 'meal' as const, costMinor: 8400, ...buildTimes('19:00') }],
    },
    buildMealOption('Sushi', 21000),
  ];
  const snapshot = buildPlanSnapshot([{ label: 'Dinner', options }]);
  const tripId = await seedTrip(account, snapshot);
  const { id: optionId, branchId } = snapshot.options[0]!;
  for (const name of ['Ben', 'Chloe', 'Dev', 'Emi', 'Finn', 'Gus']) {
    const member = await createMember(account, tripId, name);
    await member.api.put(`/trips/${tripId}/branches/${branchId}/vote`, { optionId });
  }
  await openTrip(page, account);
  await expect(getButton(page, 'Choose Udon')).toBeVisible();
  const day = await scrollToDay(page, 1);
  await day.getByRole('group', { name: 'Dinner' }).evaluate((branch) => branch.scrollIntoView());
});

defineScene('timeline-selection', async ({ page }) => {
  const day = await openSampleDay(page, 4);
  await day.getByRole('button', { name: 'Select' }).tap();
  await day.getByRole('checkbox', { name: 'Deer park', exact: true }).tap();
  await day.getByRole('checkbox', { name: 'Tōdai-ji', exact: true }).tap();
  await expect(getButton(page, 'Make branch')).toBeEnabled();
});

defineScene('timeline-selection-not-adjacent', async ({ page, account }) => {
  await openSeededTrip(page, account, buildThreeItemTrip());
  await selectItems(page, ['Breakfast', 'Park']);
  await expect(page.getByText('2 selected')).toBeVisible();
});

defineScene('timeline-new-branch', async ({ page, account }) => {
  await openSeededTrip(page, account, buildThreeItemTrip());
  await selectItems(page, ['Museum', 'Park']);
  await tapButton(page, 'Make branch');
  await expect(page.getByRole('group', { name: 'Option A' })).toBeVisible();
});

defineScene('timeline-backup', async ({ page, account }) => {
  await openSeededTrip(page, account, buildThreeItemTrip());
  await tapButtons(page, 'Actions for Breakfast', 'Add a backup');
  await expect(page.getByRole('group', { name: 'Option B' })).toBeInViewport({ ratio: 0.99 });
});

defineScene('timeline-today', async ({ page }) => {
  await openSampleTrip(page, 'Lisbon weekend');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeInViewport();
});

defineScene('timeline-time-conflict', async ({ page, account }) => {
  await openSeededTrip(page, account, buildTimedTrip());
  await dragElement(page.getByText('Breakfast'), page.getByText('Museum'));
  await expect(getButton(page, 'Cancel')).toBeInViewport();
});

defineScene('timeline-long-content', async ({ page, account }) => {
  await openSeededTrip(page, account, buildLongContentTrip());
  await expect(page.getByText('1 of 12')).toBeVisible();
});

defineScene('timeline-long-option', async ({ page, account }) => {
  await openSeededTrip(page, account, buildLongContentTrip());
  await page.getByText('1 of 12').tap();
  await scrollToDay(page, 1);
  await expect(page.getByText('2 of 12')).toBeVisible();
});

defineScene('timeline-sixty-days', async ({ page, account }) => {
  const snapshot = buildSixtyDayTrip(2);
  const items = snapshot.items.map((item, index) => ({ ...item, title: SIGHTS[index % SIGHTS.length]! }));
  await openSeededTrip(page, account, { ...snapshot, items });
  await scrollToDay(page, 45);
});

defineScene('timeline-outside-dates', async ({ page, account }) => {
  const snapshot = buildPlanSnapshot(
    [
      { title: 'Museum', done: true, ...buildTimes('10:00', '12:00') },
      { title: 'Lunch', kind: 'meal', costMinor: 2400, ...buildTimes('11:30', '12:30') },
      { label: 'Dinner', day: '2027-04-09', options: [buildMealOption('Ramen', null, { isChosen: true })] },
    ],
    { trip: buildTrip({ endDate: '2027-04-06' }) },
  );
  await openSeededTrip(page, account, snapshot);
  await scrollToDay(page, 1);
});

defineScene('timeline-empty', async ({ page, account }) => {
  await openSeededTrip(page, account, buildSnapshot());
  await expect(page.getByText('Start your plan')).toBeVisible();
});

defineScene('timeline-loading', async ({ page, account }) => {
  await stallRequests(page, `**/trips/${await seedTrip(account)}`);
  await openTrip(page, account);
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
});

defineScene('timeline-error', async ({ page, account }) => {
  await failRequests(page, `**/trips/${await seedTrip(account)}`);
  await openTrip(page, account);
  await expect(getButton(page, 'Retry')).toBeVisible();
});

defineScene('timeline-offline-not-stored', async ({ page, account }) => {
  await stallRequests(page, `**/trips/${await seedTrip(account)}`);
  await openTrip(page, account);
  await setDeviceOffline(page, true);
  await expect(getButton(page, 'Retry')).toBeVisible();
});

defineScene('timeline-trip-deleted', async ({ page, account }) => {
  const tripId = await openSeededTrip(page, account, buildThreeItemTrip());
  const { trip } = await fetchSnapshot(account, tripId);
  await account.api.delete(`/trips/${tripId}`, { params: { updatedAt: trip.updatedAt } });
  await expect(getButton(page, 'Back to trips')).toBeVisible();
});

defineSheetScene('timeline-add-menu', ['Add to trip'], 'Add to Day 2');
defineSheetScene('timeline-trip-menu', ['Trip menu'], 'Kyoto in spring');
defineSheetScene('timeline-branch-menu', ['Actions for Morning'], 'Morning');
defineSheetScene('timeline-item-menu', ['Actions for Train to Arashiyama'], 'Train to Arashiyama');
defineSheetScene('timeline-move-to-day', ['Actions for Morning', 'Move to day'], 'Move to day');
defineSheetScene(
  'timeline-move-into-option',
  ['Actions for Train to Arashiyama', 'Move into an option'],
  'Move into an option',
);

defineScene('timeline-trip-menu-offline', async ({ page }) => {
  await openSampleTrip(page);
  await tapButton(page, 'Trip menu');
  await setDeviceOffline(page, true);
  await expect(getButton(page, 'Export')).toBeDisabled();
});

defineScene('timeline-trip-menu-member', async ({ page, account }) => {
  const tripId = await seedTrip(account, buildThreeItemTrip());
  await openTrip(page, await createMember(account, tripId, 'Ben'));
  await tapButton(page, 'Trip menu');
  await expect(getButton(page, 'Leave trip')).toBeInViewport();
});

defineScene('timeline-delete-trip', async ({ page }) => {
  await openSampleTrip(page);
  await tapButtons(page, 'Trip menu', 'Delete trip');
  await expect(page.getByText('Delete this trip?')).toBeVisible();
});

defineScene('timeline-final-preview', async ({ page }) => {
  await openSampleTrip(page);
  await tapButtons(page, 'Trip menu', 'Preview final');
  await expect(getButton(page, 'Decide')).toBeVisible();
});

defineScene('timeline-final-preview-offline', async ({ page }) => {
  await openSampleTrip(page);
  await tapButtons(page, 'Trip menu', 'Preview final');
  await setDeviceOffline(page, true);
  await expect(getButton(page, /^Export/)).toBeDisabled();
  await page.getByRole('group', { name: 'Dinner' }).scrollIntoViewIfNeeded();
});

defineScene('timeline-final-preview-other-costs', async ({ page, account }) => {
  const costLines = [buildCostLine({ label: 'Travel insurance', amountMinor: 4200 })];
  await openSeededTrip(page, account, { ...buildTimedTrip(), costLines });
  await tapButtons(page, 'Trip menu', 'Preview final');
  await expect(page.getByText('Other costs')).toBeVisible();
});

defineScene('timeline-final-preview-empty', async ({ page, account }) => {
  await openSeededTrip(page, account, buildSnapshot());
  await tapButtons(page, 'Trip menu', 'Preview final');
  await expect(page.getByText('Nothing to preview yet')).toBeVisible();
});
