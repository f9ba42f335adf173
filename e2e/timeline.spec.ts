import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { buildPlanSnapshot, buildPricedOption } from '../test/planFactories';
import {
  buildDinnerTrip,
  buildSixtyDayTrip,
  buildThreeItemTrip,
  buildTimedTrip,
} from '../test/timelineTrips';
import { fetchSnapshot } from './support/account';
import { getTripTotal, openTab, openTrip, tapButtons } from './support/app';
import { expect, test } from './support/fixtures';
import { getButton, getTextbox } from './support/forms';
import { openSeededTrip, selectItems } from './support/timeline';
import { dragElement, swipeElement } from './support/touch';

/** Compares positions on screen, because a sortable list does not lay out its rows in document order. */
async function expectRowOrder(page: Page, titles: string[]) {
  await expect(async () => {
    const boxes = await Promise.all(
      titles.map((title) => page.getByText(title, { exact: true }).boundingBox()),
    );
    const tops = boxes.map((box) => box!.y);
    expect(tops).toEqual([...tops].sort((first, second) => first - second));
  }).toPass({ timeout: 15_000 });
}

test('acceptance check 2: adjacent items become the chosen option A, beside an empty option B', async ({
  page,
  account,
}) => {
  const snapshot = buildThreeItemTrip();
  const { id, links, photoIds } = snapshot.items[1]!;
  const tripId = await openSeededTrip(page, account, snapshot);
  await selectItems(page, ['Museum', 'Park']);

  await page.getByRole('button', { name: 'Make branch' }).tap();

  await expect(page.getByRole('group', { name: 'Option A' })).toHaveText(/Chosen.*Museum.*Park/);
  await expect(page.getByRole('group', { name: 'Option B' })).toContainText('Empty');
  await expect
    .poll(async () => (await fetchSnapshot(account, tripId)).items)
    .toContainEqual(expect.objectContaining({ id, links, photoIds, optionId: expect.any(String) }));
});

test('acceptance check 3: "Make branch" is disabled for items that are not adjacent', async ({
  page,
  account,
}) => {
  await openSeededTrip(page, account, buildThreeItemTrip());

  await selectItems(page, ['Breakfast', 'Park']);

  await expect(page.getByRole('heading', { name: '2 selected' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Make branch' })).toBeDisabled();
});

test('acceptance check 4: the total follows the option that is swiped to and chosen', async ({
  page,
  account,
}) => {
  await openSeededTrip(page, account, buildDinnerTrip());
  await swipeElement(page.getByRole('group', { name: 'Option A' }), { offsetX: -180 });
  await expect(page.getByRole('group', { name: 'Option B' })).toBeInViewport({ ratio: 0.99 });

  await page.getByRole('button', { name: 'Choose Ramen' }).tap();

  await expect(getTripTotal(page)).toHaveText('€125.00');
});

test('a swipe shows the next option without choosing it', async ({ page, account }) => {
  await openSeededTrip(page, account, buildDinnerTrip());

  await swipeElement(page.getByRole('group', { name: 'Option A' }), { offsetX: -180 });

  await expect(page.getByRole('group', { name: 'Option B' })).toBeInViewport({ ratio: 0.99 });
  await expect(getTripTotal(page)).toHaveText('€140.00');
});

test('a long press and drag reorders items, and the order survives a restart', async ({ page, account }) => {
  await openSeededTrip(page, account, buildThreeItemTrip());

  await dragElement(page.getByText('Breakfast'), page.getByText('Park'));
  await expect(page.getByText('Moved “Breakfast”')).toBeVisible();
  await openTrip(page, account);

  await expectRowOrder(page, ['Museum', 'Park', 'Breakfast']);
});

test('a drop that contradicts the time takes the suggested time on "Change time"', async ({
  page,
  account,
}) => {
  await openSeededTrip(page, account, buildTimedTrip());
  await dragElement(page.getByText('Breakfast'), page.getByText('Museum'));

  await page.getByRole('button', { name: 'Change time' }).tap();

  await expect(page.getByRole('button', { name: /12:00 – 13:00 CEST.*Breakfast/ })).toBeVisible();
  await expectRowOrder(page, ['Museum', 'Breakfast']);
});

test('a branch is dragged by its header', async ({ page, account }) => {
  await openSeededTrip(page, account, buildDinnerTrip());

  await dragElement(page.getByText('Dinner', { exact: true }), page.getByText('Any time').first());

  await expectRowOrder(page, ['Dinner', 'Museum']);
});

test('a drop that contradicts the time returns to its position on Cancel', async ({ page, account }) => {
  await openSeededTrip(page, account, buildTimedTrip());
  await dragElement(page.getByText('Breakfast'), page.getByText('Museum'));

  await page.getByRole('button', { name: 'Cancel' }).tap();

  await expectRowOrder(page, ['Breakfast', 'Museum']);
});

test('a row that is dragged to the bottom edge scrolls the list', async ({ page, account }) => {
  await openSeededTrip(page, account, buildSixtyDayTrip(14));
  await page.getByRole('tab', { name: /^Day 3,/ }).tap();
  const row = page.getByText('Stop 3.1', { exact: true });
  await expect(row).toBeInViewport();

  await dragElement(row, page.getByRole('tab', { name: 'Map' }));

  await expect(page.getByText('Moved “Stop 3.1”')).toBeVisible();
  await expect(page.getByText('Stop 3.2', { exact: true })).not.toBeInViewport();
});

test('a vertical swipe on a row scrolls the list under the day strip', async ({ page, account }) => {
  await openSeededTrip(page, account, buildSixtyDayTrip(8));

  await swipeElement(page.getByText('Stop 1.4', { exact: true }), { offsetY: -360 });

  await expect(page.getByText('Stop 1.1', { exact: true })).not.toBeInViewport();
  await expect(page.getByRole('tablist', { name: 'Days' })).toBeInViewport();
});

test('a swipe towards the end of the list hides the floating button', async ({ page, account }) => {
  await openSeededTrip(page, account, buildSixtyDayTrip(14));

  await swipeElement(page.getByText('Stop 1.4', { exact: true }), { offsetY: -200 });

  await expect(getButton(page, 'Add to trip')).toBeHidden();
});

test('a scroll towards the start of the list shows the floating button again', async ({ page, account }) => {
  await openSeededTrip(page, account, buildSixtyDayTrip(14));
  await swipeElement(page.getByText('Stop 1.4', { exact: true }), { offsetY: -200 });
  await expect(getButton(page, 'Add to trip')).toBeHidden();

  await swipeElement(page.getByText('Stop 1.8', { exact: true }), { offsetY: 100 });

  await expect(getButton(page, 'Add to trip')).toBeVisible();
});

test('the day strip jumps to Day 45 of 1,500 items and mounts only the days near it', async ({
  page,
  account,
}) => {
  await openSeededTrip(page, account, buildSixtyDayTrip(25));

  await page.getByRole('tab', { name: /^Day 45,/ }).tap();

  await expect(page.getByText('Stop 45.1', { exact: true })).toBeInViewport();
  expect(await page.getByText(/^Stop /).count()).toBeLessThanOrEqual(125);
});

test('a sheet closes when its title is dragged down', async ({ page, account }) => {
  await openSeededTrip(page, account, buildThreeItemTrip());
  await page.getByRole('button', { name: 'Trip menu' }).tap();
  const deleteButton = page.getByRole('button', { name: 'Delete trip' });
  await deleteButton.tap({ trial: true });

  await dragElement(page.getByRole('dialog').getByRole('heading'), deleteButton);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the list keeps its position after a visit to the item editor', async ({ page, account }) => {
  await openSeededTrip(page, account, buildSixtyDayTrip(4));
  await page.getByRole('tab', { name: /^Day 20,/ }).tap();
  await page.getByText('Stop 20.2', { exact: true }).tap();

  await page.getByRole('button', { name: 'Close' }).tap();

  await expect(page.getByText('Stop 20.2', { exact: true })).toBeInViewport();
});

test('a saved item scrolls into view above its toast', async ({ page, account }) => {
  await openSeededTrip(page, account, buildSixtyDayTrip(12));
  await tapButtons(page, 'Add to trip', /^Add plan/);
  await getTextbox(page, 'Title').fill('Night market');

  await getButton(page, 'Save').tap();

  const toastBox = (await page.getByRole('status').filter({ hasText: 'Plan added' }).boundingBox())!;
  await expect(async () => {
    const { y, height } = (await page.getByText('Night market').boundingBox())!;
    expect(y + height).toBeLessThan(toastBox.y);
  }).toPass({ timeout: 15_000 });
  await expect(page.getByText('Night market')).toBeInViewport();
});

test('"Show in timeline" on the map scrolls to the item and shows its option', async ({ page, account }) => {
  const stops = range(24).map((index) => ({
    title: `Stop ${index}`,
    day: index < 12 ? '2027-04-05' : '2027-04-07',
  }));
  const ramen = {
    name: 'Ramen',
    items: [{ title: 'Noodle bar', placeName: 'Mitte', lat: 52.52, lon: 13.4 }],
  };
  const dinner = {
    day: '2027-04-07',
    options: [buildPricedOption('Steak', 4000, { isChosen: true }), ramen],
  };
  await openSeededTrip(page, account, buildPlanSnapshot([...stops, dinner]));
  await openTab(page, 'Map');

  await page.getByRole('button', { name: 'Show in timeline' }).tap();

  await expect(page.getByRole('group', { name: 'Option B' })).toBeInViewport({ ratio: 0.99 });
});

test('a swipe with the mouse does not press the item under it', async ({ page, account }) => {
  await openSeededTrip(page, account, buildDinnerTrip());
  const item = page.getByRole('button', { name: 'Steak, Any time' });
  await item.hover();
  const { x, y } = (await item.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x - 60, y + 20, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('group', { name: 'Option B' })).toBeInViewport({ ratio: 0.99 });
});
