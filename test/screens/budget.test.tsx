import { randomUUID } from 'node:crypto';

import { screen, within } from '@testing-library/react-native';

import { buildCostLine, buildMember, buildSnapshot, buildTrip, TRIP_ID } from '../factories';
import { buildPlanSnapshot, buildPricedOption } from '../planFactories';
import { pressButton, pressByRole, typeText } from '../renderApp';
import { renderBudget } from '../renderBudget';

const UNDECIDED_PLAN = [
  { title: 'Hotel', costMinor: 10000 },
  { label: 'Dinner', options: [buildPricedOption('Steak', 4000), buildPricedOption('Ramen', 2500)] },
];

function findInTotal(text: string) {
  return within(screen.getByLabelText('Trip total')).findByText(text);
}

function buildManyBranches() {
  return Array.from({ length: 20 }, (_, index) => ({
    label: `Stop ${index + 1}`,
    day: '2027-04-07',
    options: [
      buildPricedOption('Walk', 100, { isChosen: true }),
      buildPricedOption('Bus', 200 + index),
      buildPricedOption('Taxi', 900),
    ],
  }));
}

describe('the total', () => {
  it('acceptance check 5: shows "Undecided" with the range of an undecided branch', async () => {
    await renderBudget(buildPlanSnapshot(UNDECIDED_PLAN));

    expect(await findInTotal('Undecided')).toBeVisible();
    expect(await findInTotal('€125.00 – 140.00')).toBeVisible();
  });

  it('names its currency', async () => {
    await renderBudget(buildSnapshot({ trip: buildTrip({ currency: 'CAD' }) }));

    expect(await findInTotal('Trip total in CAD')).toBeVisible();
  });

  it('is divided by the party size', async () => {
    await renderBudget(buildPlanSnapshot(UNDECIDED_PLAN, { trip: buildTrip({ partySize: 2 }) }));

    expect(await findInTotal('€62.50 – 70.00 each for 2 people')).toBeVisible();
  });

  it('can be split between the members of a trip that has one traveller', async () => {
    const members = [buildMember(), buildMember({ userId: randomUUID(), role: 'member' })];
    await renderBudget(buildPlanSnapshot(UNDECIDED_PLAN, { members }));

    await pressButton('Split between 2 members');

    expect(await findInTotal('€62.50 – 70.00 each for 2 people')).toBeVisible();
  });

  it('is compared with a budget that the user sets', async () => {
    await renderBudget(buildPlanSnapshot(UNDECIDED_PLAN));

    await pressButton('Set a budget');
    await typeText('Budget, for everyone', '130');
    await pressButton('Save');

    expect(await findInTotal('From €5.00 under to €10.00 over')).toBeVisible();
  });

  it.each([
    [12000, '€5.00 – 20.00 over budget'],
    [12500, 'Up to €15.00 over budget'],
    [14000, 'Within budget either way'],
  ])('is described against a budget of %i as "%s"', async (budgetMinor, expectedText) => {
    await renderBudget(buildPlanSnapshot(UNDECIDED_PLAN, { trip: buildTrip({ budgetMinor }) }));

    expect(await findInTotal(expectedText)).toBeVisible();
  });

  it('has no budget after the amount is cleared', async () => {
    await renderBudget(buildSnapshot({ trip: buildTrip({ budgetMinor: 5000 }) }));

    await pressButton(/^Budget €50/);
    await typeText('Budget, for everyone', '');
    await pressButton('Save');

    expect(await findInTotal('Set a budget')).toBeVisible();
  });
});

describe('the chart', () => {
  it('states the cost of the most expensive day', async () => {
    await renderBudget(buildPlanSnapshot([{ costMinor: 2000 }, { costMinor: 6000, day: '2027-04-06' }]));

    expect(screen.getByText('Highest day · €60.00')).toBeVisible();
  });

  it('starts by kind if no cost has a date', async () => {
    await renderBudget(buildSnapshot({ costLines: [buildCostLine({ amountMinor: 4000, date: null })] }));

    expect(screen.getByRole('tab', { name: 'By kind' })).toBeSelected();
  });

  it('sums the costs by kind', async () => {
    await renderBudget(
      buildPlanSnapshot([
        { kind: 'meal', costMinor: 700 },
        { kind: 'meal', costMinor: 800 },
        { costMinor: 100 },
      ]),
    );

    await pressByRole('tab', 'By kind');

    expect(screen.getByText('€15.00')).toBeVisible();
  });
});

describe('combinations', () => {
  it('applies the choices of a combination', async () => {
    await renderBudget(buildPlanSnapshot(UNDECIDED_PLAN));

    await pressButton('Use Steak, €140.00');

    expect(await findInTotal('€140.00')).toBeVisible();
  });

  it('shows what a combination replaces and saves', async () => {
    const options = [buildPricedOption('Steak', 4000, { isChosen: true }), buildPricedOption('Ramen', 2500)];
    await renderBudget(buildPlanSnapshot([{ label: 'Dinner', options }]));

    await pressButton('Cheapest');

    expect(await screen.findByText('€15.00 less')).toBeOnTheScreen();
    expect(screen.getByText('Instead of “Steak”')).toBeOnTheScreen();
  });

  it('says that only the cheapest 50 are listed', async () => {
    await renderBudget(buildPlanSnapshot(buildManyBranches()));

    expect(screen.getByText(/The cheapest 50 of 3,486,784,401 combinations/)).toBeVisible();
  });

  it('names only the differences from the current choices when there are many branches', async () => {
    await renderBudget(buildPlanSnapshot(buildManyBranches()));

    expect(screen.getByText('Stop 1: Bus')).toBeVisible();
  });
});

describe('cost lines', () => {
  it('acceptance check 6: "only with amounts" leaves the three lines that have one', async () => {
    const costLines = [1000, null, 0, null, 3000].map((amountMinor, index) =>
      buildCostLine({ label: `Line ${index + 1}`, amountMinor }),
    );
    await renderBudget(buildSnapshot({ costLines }));
    expect(screen.getAllByText(/^Line/)).toHaveLength(5);

    await pressByRole('checkbox', 'Only with amounts');

    expect(
      screen
        .getAllByText(/^Line/)
        .map((text) => text.props.children)
        .sort(),
    ).toEqual(['Line 1', 'Line 3', 'Line 5']);
  });

  it('shows the lines and subtotal of one date', async () => {
    await renderBudget(
      buildPlanSnapshot([
        { title: 'Zoo', costMinor: 2000 },
        { title: 'Opera', costMinor: 6000, day: '2027-04-06' },
      ]),
    );

    await pressButton('All dates');
    await pressByRole('radio', /Day 2/);

    expect(await screen.findByLabelText('Subtotal for Apr 6, €60.00')).toBeVisible();
    expect(screen.queryByText('Zoo')).toBeNull();
  });

  it('says that a subtotal includes an extra cost', async () => {
    const costLines = [buildCostLine({ date: '2027-04-05', amountMinor: 500 })];
    await renderBudget(buildPlanSnapshot([{ title: 'Zoo', costMinor: 2000 }], { costLines }));

    expect(screen.getByText('€25.00 with extras')).toBeVisible();
  });

  it('fills in a missing amount', async () => {
    await renderBudget(buildPlanSnapshot([{ title: 'Zoo', costMinor: null }]));

    await pressButton(/No amount/);
    await typeText('Zoo', '12,50');
    await pressButton('Save');

    expect(await findInTotal('€12.50')).toBeVisible();
  });

  it('keeps an unreadable amount in its field', async () => {
    const { server } = await renderBudget(buildPlanSnapshot([{ title: 'Zoo', costMinor: null }]));

    await pressButton(/No amount/);
    await typeText('Zoo', '1,2,3');
    await pressButton('Save');

    expect(screen.getByLabelText('Zoo')).toHaveDisplayValue('1,2,3');
    expect(server.getSnapshot(TRIP_ID).items[0].costMinor).toBeNull();
  });

  it('asks before it discards a typed amount', async () => {
    await renderBudget(buildPlanSnapshot([{ title: 'Zoo', costMinor: null }]));
    await pressButton(/No amount/);
    await typeText('Zoo', '12');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('narrows the list to the missing amounts', async () => {
    await renderBudget(
      buildPlanSnapshot([
        { title: 'Zoo', costMinor: null },
        { title: 'Opera', costMinor: 6000 },
      ]),
    );

    await pressButton('Show 1 missing amount');

    expect(screen.getByText('Zoo')).toBeVisible();
    expect(screen.queryByText('Opera')).toBeNull();
  });

  it('does not call a branch free while one of its amounts is missing', async () => {
    const options = [buildPricedOption('Park', 0), buildPricedOption('Zoo', null)];
    await renderBudget(buildPlanSnapshot([{ label: 'Morning', options }]));

    await pressByRole('radio', /^Costs/);

    expect(screen.getByRole('button', { name: 'Morning' })).toHaveTextContent(/€0\.00.*1 missing/);
  });
});
