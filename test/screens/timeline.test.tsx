import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, Platform, RefreshControl } from 'react-native';

import { buildTrip, TRIP_ID } from '../factories';
import { buildPlanSnapshot, buildTimes } from '../planFactories';
import { createTestApp, openTrip, pressButton, pressByRole, renderTrip } from '../renderApp';
import { buildDinnerTrip, buildSixtyDayTrip, buildThreeItemTrip, buildTimedTrip } from '../timelineTrips';

const FLIGHT = {
  title: 'Flight to Tokyo',
  kind: 'transport',
  startAt: '2027-04-05T09:00:00.000Z',
  endAt: '2027-04-06T01:30:00.000Z',
  endTimeZone: 'Asia/Tokyo',
} as const;

const HOTEL = {
  title: 'Hotel',
  kind: 'stay',
  startAt: '2027-04-05T13:00:00.000Z',
  endAt: '2027-04-07T09:00:00.000Z',
} as const;

async function findDay(name: string) {
  return within(await screen.findByLabelText(name));
}

describe('days', () => {
  it('shows the empty state for a trip without items', async () => {
    await renderTrip();

    expect(await screen.findByText('Start your plan')).toBeOnTheScreen();
  });

  it('shows a time with its zone', async () => {
    await renderTrip(buildTimedTrip());

    expect(await screen.findByText('08:00 – 09:00 CEST')).toBeOnTheScreen();
  });

  it('shows the subtotal of a day', async () => {
    await renderTrip(buildTimedTrip());

    expect((await findDay('Day 1')).getByText('€30.00')).toBeOnTheScreen();
  });

  it.each([
    [0, 'Free'],
    [null, 'No amount'],
  ])('shows a cost of %s as "%s"', async (costMinor, expectedText) => {
    await renderTrip(buildPlanSnapshot([{ costMinor }]));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows both zones, the day offset and the duration of an overnight flight', async () => {
    await renderTrip(buildPlanSnapshot([FLIGHT]));

    expect(await screen.findByText('11:00 CEST – 10:30 JST +1')).toBeOnTheScreen();
    expect(screen.getByText('16 h 30 min')).toBeOnTheScreen();
  });

  it('flags a zone other than that of the trip', async () => {
    await renderTrip(buildPlanSnapshot([FLIGHT]));

    expect(await screen.findByText('Tokyo time')).toBeOnTheScreen();
  });

  it('continues a stay on each later day', async () => {
    await renderTrip(buildPlanSnapshot([HOTEL]));

    expect((await findDay('Day 2')).getByText('Night 2 of 2')).toBeOnTheScreen();
    expect((await findDay('Day 3')).getByText('Check out')).toBeOnTheScreen();
  });

  it('marks overlapping items', async () => {
    await renderTrip(
      buildPlanSnapshot([
        { title: 'Museum', ...buildTimes('10:00', '12:00') },
        { title: 'Lunch', ...buildTimes('11:30', '12:30') },
      ]),
    );

    expect(await screen.findByText('Overlaps “Lunch”')).toBeOnTheScreen();
  });

  it('lists an item before the start date under "Outside trip dates"', async () => {
    await renderTrip(buildPlanSnapshot([{ title: 'Packing', day: '2027-04-01' }]));

    expect(await screen.findByText('Outside trip dates')).toBeOnTheScreen();
    expect((await findDay('Apr 1, 2027')).getByText('Packing')).toBeOnTheScreen();
  });

  it('selects a day in the day strip', async () => {
    await renderTrip(buildDinnerTrip());

    await pressByRole('tab', /^Day 2,/);

    expect(screen.getByRole('tab', { name: /^Day 2,/ })).toBeSelected();
  });

  it('mounts only the first days of a 60-day trip', async () => {
    await renderTrip(buildSixtyDayTrip(1));

    expect(await screen.findByText('Stop 1.1')).toBeOnTheScreen();
    expect(screen.queryByText('Stop 30.1')).toBeNull();
  });
});

describe('sync', () => {
  it('marks an item that was edited offline', async () => {
    const { setOffline } = await renderTrip(buildThreeItemTrip());
    await screen.findByText('Park');
    await setOffline(true);

    await pressByRole('checkbox', 'Park done');

    expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  });

  it('loads the edit of another member on pull to refresh', async () => {
    const snapshot = buildThreeItemTrip();
    const { server } = await renderTrip(snapshot);
    await screen.findByText('Breakfast');
    server.updateRecord('items', snapshot.items[0]!.id, { title: 'Brunch' });

    await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh());

    expect(await screen.findByText('Brunch', {}, { timeout: 1000 })).toBeOnTheScreen();
  });

  it('loads the trip with Retry after a server error', async () => {
    const { server, startApp } = await createTestApp({ trips: [buildThreeItemTrip()] });
    const endFault = server.failRequests({ path: `/trips/${TRIP_ID}` }, 'internal_error');
    await startApp();
    await openTrip('Berlin in spring');
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    endFault();

    fireEvent.press(retryButton);

    expect(await screen.findByText('Breakfast')).toBeOnTheScreen();
  });
});

describe('during the trip', () => {
  // The fake clock reads 11:00 on March 24 in Berlin.
  const TODAY = '2027-03-24';

  function buildOngoingTrip() {
    return buildPlanSnapshot(
      [
        { title: 'Breakfast', ...buildTimes('08:00', '09:00', TODAY) },
        {
          title: 'Lunch',
          placeName: 'Markthalle',
          reservationCode: 'QX7L2P',
          ...buildTimes('12:30', '13:30', TODAY),
        },
        { title: 'Opera', ...buildTimes('19:00', null, TODAY) },
      ],
      { trip: buildTrip({ startDate: '2027-03-23', endDate: '2027-03-25' }) },
    );
  }

  it('opens on today', async () => {
    await renderTrip(buildOngoingTrip());

    expect(await screen.findByRole('tab', { name: /^Day 2,/ })).toBeSelected();
  });

  it('shows the next item and the time until it starts', async () => {
    await renderTrip(buildOngoingTrip());

    expect(await screen.findByLabelText('Up next')).toHaveTextContent(/In 1 h 30 minLunch/);
  });

  it('reads "Happening now" for an item in progress', async () => {
    const trip = buildTrip({ startDate: TODAY, endDate: TODAY });
    await renderTrip(
      buildPlanSnapshot([{ title: 'Museum', ...buildTimes('10:00', '12:00', TODAY) }], { trip }),
    );

    expect(await screen.findByLabelText('Up next')).toHaveTextContent(/Happening nowMuseum/);
  });

  it('advances "Up next" when its item is marked as done', async () => {
    await renderTrip(buildOngoingTrip());

    await pressButton('Mark as done');

    expect(screen.getByLabelText('Up next')).toHaveTextContent(/Opera/);
  });

  it('opens the place of "Up next" in the maps app', async () => {
    const { services } = await renderTrip(buildOngoingTrip());

    await pressButton('Open in Maps');

    expect(services.links.openExternalUrl).toHaveBeenCalledWith(expect.stringContaining('q=Markthalle'));
  });

  it('copies the reservation code', async () => {
    const { services } = await renderTrip(buildOngoingTrip());

    await pressButton('Copy reservation code QX7L2P');

    expect(services.clipboard.copyText).toHaveBeenCalledWith('QX7L2P');
  });
});

if (Platform.OS === 'android') {
  describe('back button', () => {
    beforeEach(() => void jest.spyOn(BackHandler, 'addEventListener'));

    async function openAndPressBack(buttonName: string) {
      await renderTrip(buildThreeItemTrip());
      await pressButton(buttonName);
      const [, handleBack] = jest.mocked(BackHandler.addEventListener).mock.lastCall!;
      await act(async () => void handleBack());
    }

    it('closes a sheet', async () => {
      await openAndPressBack('Trip menu');

      expect(screen.getByText('Park')).toBeOnTheScreen();
    });

    it('ends selection mode', async () => {
      await openAndPressBack('Select');

      expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
    });
  });
}
