import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { TripSnapshot } from '@/api/types';

import { buildCostLine, buildMember, buildSnapshot, buildTrip, TRIP_ID } from '../factories';
import { buildPlanSnapshot, buildPricedOption } from '../planFactories';
import { POLL_TIMEOUT_MS, pressButton, pressByRole, renderTrip, typeText } from '../renderApp';

const UNDECIDED_PLAN = [
  { title: 'Hotel', costMinor: 10000 },
  { label: 'Dinner', options: [buildPricedOption('Steak', 4000), buildPricedOption('Ramen', 2500)] },
];

async function renderBudget(snapshot: TripSnapshot) {
  const app = await renderTrip(snapshot);
  await pressByRole('tab', 'Budget');
  return app;
}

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

  it('is split by kind', async () => {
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

  it('says that only the cheapest 50 are listed', async () => {
    await renderBudget(buildPlanSnapshot(buildManyBranches()));

    expect(screen.getByText(/the cheapest 50 of 3,486,784,401 combinations/)).toBeVisible();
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

  it('stores a free cost line', async () => {
    const { server } = await renderBudget(buildSnapshot());

    await pressButton('Add a cost');
    await typeText('What is it for?', ' Rail pass ');
    await typeText('Amount', '1.150,32');
    await pressButton('Save');

    await waitFor(() =>
      expect(server.getSnapshot(TRIP_ID).costLines).toMatchObject([
        { label: 'Rail pass', amountMinor: 115032, date: null },
      ]),
    );
  });

  it('stores one cost line on a double tap', async () => {
    const { server } = await renderBudget(buildSnapshot());
    await pressButton('Add a cost');
    await typeText('What is it for?', 'Visa');
    await typeText('Amount', '40');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await waitFor(() => expect(server.getSnapshot(TRIP_ID).costLines).toHaveLength(1));
  });

  it('keeps the face value of an amount if the currency changes while the form is open', async () => {
    const { server } = await renderBudget(buildSnapshot());
    await pressButton('Add a cost');
    await typeText('What is it for?', 'Visa');
    await typeText('Amount', '40');
    server.updateRecord('trips', TRIP_ID, { title: 'Tokyo', currency: 'JPY' });
    await screen.findByText('Tokyo', {}, { timeout: POLL_TIMEOUT_MS });

    await pressButton('Save');

    await waitFor(() => expect(server.getSnapshot(TRIP_ID).costLines).toMatchObject([{ amountMinor: 40 }]));
  });

  it('dates a new cost line today during the trip', async () => {
    const trip = buildTrip({ startDate: '2027-03-23', endDate: '2027-03-25' });
    const { server } = await renderBudget(buildSnapshot({ trip }));

    await pressButton('Add a cost');
    await typeText('What is it for?', 'Taxi');
    await pressButton('Save');

    await waitFor(() =>
      expect(server.getSnapshot(TRIP_ID).costLines).toMatchObject([{ date: '2027-03-24' }]),
    );
  });

  it('refuses a free cost line without a label', async () => {
    await renderBudget(buildSnapshot());

    await pressButton('Add a cost');
    await pressButton('Save');

    expect(await screen.findByText('Give this cost a name.')).toBeVisible();
  });

  it('deletes a free cost line', async () => {
    await renderBudget(
      buildSnapshot({ costLines: [buildCostLine({ label: 'Insurance', amountMinor: 4000 })] }),
    );

    await pressButton(/Insurance/);
    await pressButton('Delete cost');

    expect(await screen.findByText('No costs yet')).toBeVisible();
  });
});
