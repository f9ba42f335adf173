import { buildCostLine } from '../test/factories';
import { buildPlanSnapshot, buildPricedOption } from '../test/planFactories';
import { seedTrip } from './support/account';
import { openTab, openTrip } from './support/app';
import { expect, test } from './support/fixtures';

const UNDECIDED_PLAN = [
  { title: 'Hotel', costMinor: 10000 },
  { label: 'Dinner', options: [buildPricedOption('Steak', 4000), buildPricedOption('Ramen', 2500)] },
];

test('acceptance check 5: an undecided branch shows "Undecided" and its range', async ({ page, account }) => {
  await seedTrip(account, buildPlanSnapshot(UNDECIDED_PLAN));
  await openTrip(page, account);

  await openTab(page, 'Budget');

  await expect(page.getByRole('group', { name: 'Trip total' })).toContainText(
    /Undecided.*€125\.00 – 140\.00/,
  );
});

test('acceptance check 6: "only with amounts" leaves three of five lines', async ({ page, account }) => {
  const costLines = [1000, null, 0, null, 3000].map((amountMinor, index) =>
    buildCostLine({ label: `Line ${index + 1}`, amountMinor }),
  );
  await seedTrip(account, { costLines });
  await openTrip(page, account);
  await openTab(page, 'Budget');
  const lines = page.getByRole('button', { name: /Line \d/ });
  await expect(lines).toHaveCount(5);

  await page.getByRole('checkbox', { name: 'Only with amounts' }).tap();

  await expect(lines).toHaveCount(3);
});

test('a used combination survives a restart', async ({ page, account }) => {
  await seedTrip(account, buildPlanSnapshot(UNDECIDED_PLAN));
  await openTrip(page, account);
  await openTab(page, 'Budget');

  await page.getByRole('button', { name: 'Use Steak' }).tap();
  await expect(page.getByText('The trip now totals €140.00')).toBeVisible();
  await page.reload();

  await expect(page.getByText('€140.00', { exact: true })).toBeVisible();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the missing amounts scroll into view', async ({ page, account }) => {
    await seedTrip(account, buildPlanSnapshot([...UNDECIDED_PLAN, { title: 'Zoo', costMinor: null }]));
    await openTrip(page, account);
    await openTab(page, 'Budget');

    await page.getByRole('button', { name: 'Show 1 missing amount' }).tap();

    await expect(page.getByRole('button', { name: 'Zoo No amount' })).toBeInViewport({ ratio: 0.99 });
  });
});
