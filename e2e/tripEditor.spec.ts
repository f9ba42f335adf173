import { buildBranch, buildItem, buildOption } from '../test/factories';
import { seedTrip, type Account } from './support/account';
import { tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { getButton, getTextbox, selectChoice, selectDateRange, selectPlace } from './support/forms';
import { openEditTrip, openNewTrip } from './support/trips';

function pollResponse(account: Account, path: string) {
  return expect.poll(async () => (await account.api.get(path)).data);
}

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Kiritimati']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a new trip has the picked dates and the zone and currency of its destination', async ({
      page,
      account,
    }) => {
      await openNewTrip(page, account);

      await selectPlace(page, 'Destination', '京都', 'Kyoto, Japan');
      await selectDateRange(page, '2027-01-19', '2027-02-01');
      await tapButton(page, 'Save');

      await expect(getButton(page, 'Trip menu')).toBeVisible();
      await pollResponse(account, '/trips').toMatchObject({
        data: [{ startDate: '2027-01-19', endDate: '2027-02-01', timeZone: 'Asia/Tokyo', currency: 'JPY' }],
      });
    });
  });
}

test('moving a trip with its plans keeps 09:00 across the change to summer time', async ({
  page,
  account,
}) => {
  const tripId = await seedTrip(account, {
    trip: { startDate: '2027-03-01', endDate: '2027-03-10' },
    items: [buildItem({ day: '2027-03-10', startAt: '2027-03-10T08:00:00.000Z' })],
  });
  await openEditTrip(page, account);

  await selectDateRange(page, '2027-03-25', '2027-04-03');
  await tapButton(page, 'Save');
  await tapButton(page, 'Move the plans too');

  await pollResponse(account, `/trips/${tripId}`).toMatchObject({
    trip: { endDate: '2027-04-03' },
    items: [{ day: '2027-04-03', startAt: '2027-04-03T07:00:00.000Z' }],
  });
});

test('shortening a trip keeps a branch under "Outside trip dates"', async ({ page, account }) => {
  const branch = buildBranch({ day: '2027-04-09' });
  const option = buildOption({ branchId: branch.id });
  await seedTrip(account, {
    trip: { endDate: '2027-04-09' },
    branches: [branch],
    options: [option],
    items: [buildItem({ day: branch.day, optionId: option.id, title: 'Currywurst' })],
  });
  await openEditTrip(page, account);

  await selectDateRange(page, '2027-04-05', '2027-04-07');
  await tapButton(page, 'Save');

  await expect(page.getByText('Outside trip dates', { exact: true })).toBeVisible();
  await expect(page.getByText('Currywurst').first()).toBeVisible();
});

test('changing the currency keeps face values and saves the other edits', async ({ page, account }) => {
  const tripId = await seedTrip(account, {
    trip: { budgetMinor: 10000 },
    items: [buildItem({ costMinor: 4000 })],
  });
  await openEditTrip(page, account);

  await selectChoice(page, 'Currency', 'JPY');
  await getTextbox(page, 'Total budget').fill('50,000');
  await tapButton(page, 'Save');
  await tapButton(page, 'Change currency');

  await pollResponse(account, `/trips/${tripId}`).toMatchObject({
    trip: { currency: 'JPY', budgetMinor: 50000 },
    items: [{ costMinor: 40 }],
  });
});
