import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { SIGN_IN_CODE } from '../apiServer/routes/auth';
import { buildItem, buildMember, buildSnapshot, buildTrip, OTHER_USER_ID, TRIP_ID } from '../factories';
import { NOW_MS } from '../fakes/createFakeServices';
import { openField, pressCalendarDate, searchPlace, selectChoice, selectDateRange } from '../formActions';
import { buildPlanSnapshot, buildPricedOption } from '../planFactories';
import { createTestApp, pressButton, pressByRole, renderApp, renderTrip, typeText } from '../renderApp';

describe('sign-in', () => {
  async function submitEmail(email = 'ada@example.com') {
    await typeText('Email', email);
    await pressButton('Send code');
  }

  it('asks a new user for a name and then opens Trips', async () => {
    const { server } = await renderApp({ user: null });

    await submitEmail();
    await typeText('Code', SIGN_IN_CODE);
    await typeText('Your name', ' Ada ');
    await pressButton('Continue');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
    expect(server.database.users).toMatchObject([{ email: 'ada@example.com', displayName: 'Ada' }]);
  });

  it('refuses a malformed email inline', async () => {
    await renderApp({ user: null });

    await submitEmail('ada@example');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Enter an email address/);
  });

  it('shows a wrong code as an inline error and clears the boxes', async () => {
    await renderApp({ user: null });
    await submitEmail();

    await typeText('Code', '999999');

    expect(await screen.findByRole('alert')).toHaveTextContent('That code is wrong or has expired.');
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  });

  it('shows "Try again later" for too many requests', async () => {
    const { server } = await renderApp({ user: null });
    server.failNextRequest({ path: '/auth/request-code' }, 'rate_limited');

    await submitEmail();

    expect(await screen.findByRole('alert')).toHaveTextContent('Try again later');
  });

  it('disables Resend right after sending a code', async () => {
    await renderApp({ user: null });

    await submitEmail();

    expect(await screen.findByRole('button', { name: 'Resend in 0:30' })).toBeDisabled();
  });

  it('resends the code after 30 seconds', async () => {
    const { services, startApp } = await createTestApp({ user: null });
    const getNowMs = jest.spyOn(services, 'getNowMs');
    await startApp();
    await submitEmail();
    await screen.findByText('Enter your code');

    getNowMs.mockReturnValue(NOW_MS + 30_000);
    await pressButton('Resend code');

    expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen();
  });

  it('keeps the email when the user goes back to change it', async () => {
    await renderApp({ user: null });
    await submitEmail();

    await pressButton('Change email');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('ada@example.com');
  });
});

describe('trip list', () => {
  it('acceptance check 1: a new account sees "No trips yet" with both buttons', async () => {
    await renderApp();

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New trip' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Draft with AI' })).toBeEnabled();
  });

  it('summarizes a shared trip on its card', async () => {
    const options = [buildPricedOption('Ramen', 2500), buildPricedOption('Sushi', 4000)];
    const members = [
      buildMember(),
      buildMember({ userId: OTHER_USER_ID, role: 'member', displayName: 'Jonas' }),
    ];
    await renderApp({ trips: [buildPlanSnapshot([{ label: 'Dinner', options }], { members })] });

    for (const text of [
      'In 12 days',
      'Shared',
      'Apr 5 – 7 · Berlin, Germany',
      '1 to decide',
      'from €25.00',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('hides an upcoming trip under Past', async () => {
    await renderApp({ trips: [buildSnapshot()] });

    await pressByRole('tab', 'Past');

    expect(screen.getByText('No past trips')).toBeOnTheScreen();
  });

  it('opens on All if every trip is past', async () => {
    await renderApp({
      trips: [buildSnapshot({ trip: buildTrip({ startDate: '2026-04-05', endDate: '2026-04-07' }) })],
    });

    expect(await screen.findByRole('tab', { name: 'All' })).toBeSelected();
  });

  it('loads the list on Retry after an error', async () => {
    const { server, startApp } = await createTestApp({ trips: [buildSnapshot()] });
    const endFault = server.failRequests({ path: '/trips' }, 'internal_error');
    await startApp();
    await screen.findByText('That didn’t load');

    endFault();
    await pressButton('Retry');

    expect(await screen.findByText('Berlin in spring')).toBeOnTheScreen();
  });

  it("shows another member's rename after a pull to refresh", async () => {
    const { server } = await renderApp({ trips: [buildSnapshot()] });
    await screen.findByText('No plans yet');
    server.updateRecord('trips', TRIP_ID, { title: 'Berlin with Jonas' });

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('Berlin with Jonas')).toBeOnTheScreen();
  });

  it('labels the AI button "Offline" without a connection', async () => {
    const { setOffline } = await renderApp();

    await setOffline(true);

    expect(await screen.findByRole('button', { name: /Draft with AI/, disabled: true })).toHaveTextContent(
      /Offline/,
    );
  });
});

describe('new trip', () => {
  async function openNewTrip() {
    const app = await renderApp();
    await screen.findByText('No trips yet');
    await pressButton('New trip');
    return app;
  }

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

  it('refuses 61 days', async () => {
    await openNewTrip();
    await openField('Dates');

    await pressCalendarDate('2027-03-01');
    await pressButton('Next month');
    await pressCalendarDate('2027-04-30');

    expect(screen.getByText('That’s 61 days. A trip can last at most 60.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('starts the range again when the second date is the earlier one', async () => {
    await openNewTrip();

    await selectDateRange('2027-03-28', '2027-03-26');

    expect(screen.getByRole('button', { name: 'Dates, Mar 26' })).toBeOnTheScreen();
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

    expect(await screen.findByText('From Apr 5 to Apr 12')).toBeOnTheScreen();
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
