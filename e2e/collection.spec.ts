import { range } from 'es-toolkit';

import { addDays } from '@/domain/time/calendarDates';

import { buildItem, buildTrip, FIRST_DAY } from '../test/factories';
import { buildPlanSnapshot } from '../test/planFactories';
import { fetchSnapshot, seedTrip } from './support/account';
import { openTrip, tapButton } from './support/app';
import { openCollection } from './support/collection';
import { expect, test } from './support/fixtures';
import { getTextbox, selectChoice } from './support/forms';

/** Returns 60 days of 25 items, with one branch at the end of day 40. */
function buildLongTrip() {
  const items = range(1500).map((index) => ({
    title: `Stop ${index}`,
    placeName: `Square ${index}`,
    day: addDays(FIRST_DAY, index % 60),
  }));
  const options = [
    { name: 'Ramen', isChosen: true },
    { name: 'Steak' },
    { name: 'Pierogi', items: [{ title: 'Pierogi', placeName: 'Café Łódź' }] },
  ];
  return buildPlanSnapshot([...items, { label: 'Dinner', day: addDays(FIRST_DAY, 39), options }], {
    trip: buildTrip({ endDate: addDays(FIRST_DAY, 59) }),
  });
}

test('a search result in a 60-day trip opens the timeline at its day and option', async ({
  page,
  account,
}) => {
  await seedTrip(account, buildLongTrip());
  await openTrip(page, account);
  await openCollection(page, 'Places 1,501');
  const rows = page.getByRole('button', { name: /^Square/ });
  await rows.first().waitFor();
  expect(await rows.count()).toBeLessThan(50);

  await page.getByRole('searchbox').fill('cafe lodz');
  await tapButton(page, /^Café Łódź.*Not chosen/);

  await expect(page.getByRole('group', { name: 'Option C' })).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole('tab', { name: /^Day 40,/, selected: true })).toBeInViewport();
});

test('a to-do is added, linked to an item and ticked', async ({ page, account }) => {
  const item = buildItem({ title: 'Opera' });
  const tripId = await seedTrip(account, { items: [item] });
  await openTrip(page, account);
  await openCollection(page);

  await tapButton(page, 'Add a to-do');
  await getTextbox(page, 'What needs doing?').fill('Buy tickets');
  await selectChoice(page, 'For a plan', 'Opera');
  await tapButton(page, 'Add');
  await page.getByRole('checkbox', { name: 'Buy tickets' }).tap();

  await expect(page.getByText('All done')).toBeVisible();
  await expect
    .poll(async () => (await fetchSnapshot(account, tripId)).todos)
    .toMatchObject([{ text: 'Buy tickets', itemId: item.id, done: true }]);
});

test('a search in one tab leads to the matches in another', async ({ page, account }) => {
  await seedTrip(account, { items: [buildItem({ notes: 'Closed on Mondays' })] });
  await openTrip(page, account);
  await openCollection(page);

  await page.getByRole('searchbox').fill('ＭＯＮＤＡＹ');
  await tapButton(page, 'Notes 1 match');

  await expect(page.getByRole('tab', { name: 'Notes 1', selected: true })).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole('button', { name: /^Closed on Mondays/ })).toBeVisible();
});
