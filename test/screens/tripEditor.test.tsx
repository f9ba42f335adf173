import { act, screen, waitFor } from '@testing-library/react-native';

import { buildItem, buildSnapshot, TRIP_ID } from '../factories';
import { openField, pressCalendarDate, searchPlace, selectChoice, selectDateRange } from '../formActions';
import { pressButton, pressButtons, renderApp, renderTrip, typeText } from '../renderApp';

async function openNewTrip() {
  const app = await renderApp();
  await screen.findByText('No trips yet');
  await pressButton('New trip');
  return app;
}

describe('new trip', () => {
  it('takes its title, zone and currency from the destination', async () => {
    const { server } = await openNewTrip();

    await searchPlace('Destination', 'kyo');
    await pressButton('Kyoto, Japan');
    await selectDateRange('2027-03-26', '2027-03-28');
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Trip menu' });
    await waitFor(() =>
      expect(server.database.trips).toMatchObject([
        { title: 'Trip to Kyoto', destination: 'Kyoto, Japan', timeZone: 'Asia/Tokyo', currency: 'JPY' },
      ]),
    );
  });

  it('requires a title and dates', async () => {
    await openNewTrip();

    await pressButton('Save');

    expect(screen.getByText('Give your trip a title.')).toBeOnTheScreen();
    expect(screen.getByText('Pick the first and last day.')).toBeOnTheScreen();
  });

  it('ignores a late response to an earlier search', async () => {
    const { server } = await openNewTrip();
    const deliverLateResponse = server.holdResponses({ query: { query: 'F' } });
    await searchPlace('Destination', 'F');
    await waitFor(() => expect(server.requests).toContainEqual(expect.objectContaining({ path: '/places' })));
    await typeText('Search or type a place', 'FRA');
    await screen.findByText('Frankfurt Airport (FRA)');

    await act(async () => deliverLateResponse());

    expect(screen.queryByText('Fukuoka')).toBeNull();
  });

  it('takes a destination as free text while offline', async () => {
    const { setOffline } = await openNewTrip();
    await setOffline(true);

    await searchPlace('Destination', 'The lake house');
    await pressButton('Use “The lake house”');

    expect(screen.getByRole('button', { name: 'Destination, The lake house' })).toBeOnTheScreen();
  });
});

describe('date sheet', () => {
  it('refuses 61 days', async () => {
    await openNewTrip();
    await openField('Dates');

    await pressCalendarDate('2027-03-01');
    await pressButton('Next month');
    await pressCalendarDate('2027-04-30');

    expect(screen.getByText('That’s 61 days. The limit is 60.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('starts the range again when the second date is the earlier one', async () => {
    await openNewTrip();

    await selectDateRange('2027-03-28', '2027-03-26');

    expect(screen.getByRole('button', { name: 'Dates, Mar 26' })).toBeOnTheScreen();
  });

  it('starts a preset in the visible month if no date is selected', async () => {
    await openNewTrip();
    await openField('Dates');

    await pressButtons('Next month', '7 days');

    expect(screen.getByText('Apr 1 – 7 · 7 days')).toBeOnTheScreen();
  });

  it('returns to the month of the first day after a preset', async () => {
    await openNewTrip();
    await openField('Dates');
    await pressCalendarDate('2027-03-02');

    await pressButtons('Next month', '7 days');

    expect(screen.getByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
  });
});

describe('currency sheet', () => {
  it('finds a currency by its symbol', async () => {
    await openNewTrip();
    await openField('Currency');

    await typeText(/^Search by/, '฿');

    expect(screen.getByRole('radio')).toHaveTextContent(/THB/);
  });
});

describe('edit trip', () => {
  const museum = buildItem({ startAt: '2027-04-05T07:00:00.000Z', costMinor: 1250, reservationCode: 'M-1' });

  async function openEditTrip() {
    const app = await renderTrip(buildSnapshot({ items: [museum] }));
    await pressButton('Trip menu');
    await pressButton('Edit trip');
    const expectStored = (expected) =>
      waitFor(() => expect(app.server.getSnapshot(TRIP_ID)).toMatchObject(expected));
    return { ...app, expectStored };
  }

  async function saveDates(startDate, endDate) {
    await selectDateRange(startDate, endDate);
    await pressButton('Save');
  }

  async function saveCurrency(currency) {
    await selectChoice('Currency', currency);
    await pressButton('Save');
  }

  it('moves nothing when the trip is extended at both ends', async () => {
    const { expectStored } = await openEditTrip();

    await saveDates('2027-04-03', '2027-04-09');

    await expectStored({
      trip: { startDate: '2027-04-03', endDate: '2027-04-09' },
      items: [{ day: '2027-04-05' }],
    });
  });

  it('lists the booked items when both dates move', async () => {
    await openEditTrip();

    await saveDates('2027-04-12', '2027-04-14');

    expect(await screen.findByText('Booked for Apr 5 · Moves to Apr 12')).toBeOnTheScreen();
  });

  it.each([
    ['Move the plans too', '2027-04-12T07:00:00.000Z'],
    ['Keep their dates', '2027-04-05T07:00:00.000Z'],
  ])('after "%s" the item starts at %s', async (answer, startAt) => {
    const { expectStored } = await openEditTrip();
    await saveDates('2027-04-12', '2027-04-14');

    await pressButton(answer);

    await expectStored({ trip: { startDate: '2027-04-12' }, items: [{ startAt }] });
  });

  it('says how many plans a shorter trip leaves outside', async () => {
    await openEditTrip();

    await selectDateRange('2027-04-06', '2027-04-07');

    expect(screen.getByText('1 plan will be kept under “Outside trip dates”.')).toBeOnTheScreen();
  });

  it('cannot move the plans while offline', async () => {
    const { setOffline } = await openEditTrip();
    await setOffline(true);

    await saveDates('2027-04-12', '2027-04-14');

    expect(await screen.findByRole('button', { name: 'Move the plans too · Offline' })).toBeDisabled();
  });

  it('shows an example and the rounding before changing the currency', async () => {
    await openEditTrip();

    await saveCurrency('JPY');

    expect(
      await screen.findByText('Amounts are not converted: €12.50 becomes ¥13. This rounds 1 amount.'),
    ).toBeOnTheScreen();
  });

  it('stores a budget entered with a new currency in that currency', async () => {
    const { expectStored } = await openEditTrip();
    await typeText('Total budget', '500');
    await saveCurrency('JPY');

    await pressButton('Change currency');

    await expectStored({ trip: { currency: 'JPY', budgetMinor: 500 }, items: [{ costMinor: 13 }] });
  });

  it('keeps the input when the change of currency fails', async () => {
    const { server } = await openEditTrip();
    server.failNextRequest({ path: /change-currency/ }, 'internal_error');
    await saveCurrency('JPY');

    await pressButton('Change currency');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Something went wrong/);
    expect(screen.getByRole('button', { name: 'Currency, JPY (¥)' })).toBeOnTheScreen();
  });

  it("keeps another member's edit made while the form was open", async () => {
    const { server, expectStored } = await openEditTrip();
    server.updateRecord('trips', TRIP_ID, { partySize: 4 });

    await typeText('Title', 'Berlin again');
    await pressButton('Save');

    await expectStored({ trip: { title: 'Berlin again', partySize: 4 } });
  });
});
