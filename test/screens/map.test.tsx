import { screen, waitFor, within } from '@testing-library/react-native';

import type { TripSnapshot } from '@/api/types';
import type { DeviceServices } from '@/services/types';

import { buildSnapshot, TRIP_ID } from '../factories';
import { PRESSED_POSITION } from '../fakes/FakeMapView';
import { buildPlanSnapshot, buildTimes } from '../planFactories';
import { createTestApp, openTrip, pressButton, pressByRole, typeText } from '../renderApp';

function buildMappedTrip() {
  return buildPlanSnapshot([
    { title: 'Gate', lat: 52.5163, lon: 13.3777 },
    {
      options: [
        {
          name: 'Sun',
          isChosen: true,
          items: [{ title: 'Park', lat: 52.5145, lon: 13.3501, ...buildTimes('10:30') }],
        },
        { name: 'If it rains', items: [{ title: 'Gallery', lat: 52.5085, lon: 13.3672 }] },
      ],
    },
    { title: 'Lunch', placeName: 'Curry 36' },
    { title: 'Palace', day: '2027-04-06', lat: 52.5209, lon: 13.2957 },
  ]);
}

function buildCrossCountryTrip() {
  return buildPlanSnapshot([
    { title: 'Gate', lat: 52.5163, lon: 13.3777 },
    { title: 'Park', lat: 52.5145, lon: 13.3501 },
    { title: 'Munich', lat: 48.14, lon: 11.58 },
  ]);
}

async function openMap(snapshot: TripSnapshot = buildMappedTrip(), overrides: Partial<DeviceServices> = {}) {
  const app = await createTestApp({ trips: [snapshot] });
  Object.assign(app.services, overrides);
  await app.startApp();
  await openTrip(snapshot.trip.title);
  await pressByRole('tab', 'Map');
  const getStoredLunch = () => app.server.getSnapshot(TRIP_ID).items.find((item) => item.title === 'Lunch');
  return { ...app, getStoredLunch };
}

function listPinNames() {
  return screen.getAllByRole('button', { name: /^Pin / }).map((pin) => pin.props.accessibilityLabel);
}

function getCard() {
  return within(screen.getByLabelText('Selected place'));
}

async function startPinningLunch() {
  await pressButton('1 without a pin');
  await pressButton(/Curry 36/);
}

describe('the Map tab', () => {
  it('shows a numbered pin per stop and a lettered pin per unchosen option', async () => {
    await openMap();

    expect(listPinNames()).toEqual(['Pin 1, Gate', 'Pin 2, Park', 'Pin B, Gallery', 'Pin 1, Palace']);
  });

  it('filters the pins by day', async () => {
    await openMap();

    await pressByRole('radio', 'Day 2');

    expect(listPinNames()).toEqual(['Pin 1, Palace']);
  });

  it('opens on today during the trip', async () => {
    await openMap(buildMappedTrip(), { getNowMs: () => Date.parse('2027-04-06T08:00:00Z') });

    expect(screen.getByRole('radio', { name: 'Day 2' })).toBeChecked();
  });

  it('shows the time and distance of the pressed pin', async () => {
    await openMap();

    await pressButton('Pin 2, Park');

    expect(getCard().getByText('Day 1 · 10:30 CEST')).toBeVisible();
    expect(getCard().getByText('1.2 mi from the last stop')).toBeVisible();
  });

  it('names the option of an unchosen pin', async () => {
    await openMap();

    await pressButton('Pin B, Gallery');

    expect(getCard().getByText('Not chosen · If it rains')).toBeVisible();
  });

  it('steps from the first place back to the last', async () => {
    await openMap();

    await pressButton('Previous place');

    expect(getCard().getByRole('heading', { name: 'Palace' })).toBeVisible();
  });

  it('separates merged pins when they are pressed', async () => {
    await openMap(buildCrossCountryTrip());

    await pressButton('Pin 1, Gate, and 1 more nearby');

    expect(listPinNames()).toEqual(['Pin 1, Gate', 'Pin 2, Park']);
  });

  it('returns to the overview after zooming in', async () => {
    await openMap(buildCrossCountryTrip());
    await pressButton('Pin 1, Gate, and 1 more nearby');

    await pressButton('Show all pins');

    expect(listPinNames()).toContain('Pin 3, Munich');
  });

  it("opens the selected place in the phone's maps app", async () => {
    const { services } = await openMap();

    await pressButton('Open in Maps');

    expect(services.links.openExternalUrl).toHaveBeenCalledWith(expect.stringContaining('52.51630,13.37770'));
  });

  it('says so if no app opens the place', async () => {
    const { services } = await openMap();
    services.links.openExternalUrl.mockRejectedValue(new Error('No activity handles the URL'));

    await pressButton('Open in Maps');

    expect(await screen.findByText('No maps app is installed on this phone.')).toBeOnTheScreen();
  });

  it('shows the selected place in the timeline', async () => {
    await openMap();
    await pressButton('Pin 1, Palace');

    await pressButton('Show in timeline');

    expect(await screen.findByRole('button', { name: 'Actions for Palace' })).toBeOnTheScreen();
  });

  it('invites adding a plan if no item has a place', async () => {
    await openMap(buildSnapshot());

    expect(screen.getByRole('heading', { name: 'No places yet' })).toBeVisible();
  });

  it('leads to the timeline if the trip has items but none has a place', async () => {
    await openMap(buildPlanSnapshot([{ title: 'Lunch' }]));

    await pressButton('Go to the timeline');

    expect(screen.getByRole('tab', { name: 'Timeline' })).toBeSelected();
  });
});

describe('giving a place a pin', () => {
  it('saves the pressed position and keeps the name', async () => {
    const { getStoredLunch } = await openMap();
    await startPinningLunch();

    await pressButton('Map surface');
    await pressButton('Save pin');

    await waitFor(() =>
      expect(getStoredLunch()).toMatchObject({ placeName: 'Curry 36', ...PRESSED_POSITION }),
    );
  });

  it('cannot be saved without a position', async () => {
    await openMap();

    await startPinningLunch();

    expect(screen.getByRole('button', { name: 'Save pin' })).toBeDisabled();
  });

  it('leaves the place without a pin if cancelled', async () => {
    await openMap();
    await startPinningLunch();
    await pressButton('Map surface');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: '1 without a pin' })).toBeVisible();
  });

  it('offers no free text in its search, which has no position', async () => {
    await openMap();
    await startPinningLunch();
    await pressButton('Search');

    await typeText('Search or type a place', 'Curry 36');

    expect(await screen.findByText('Not in our list of places')).toBeOnTheScreen();
    expect(screen.queryByText('Use “Curry 36”')).toBeNull();
  });

  it('works offline', async () => {
    const { setOffline } = await openMap();
    await setOffline(true);
    await startPinningLunch();

    await pressButton('Pin 1, Gate');
    await pressButton('Save pin');

    expect(listPinNames()).toContain('Pin 3, Lunch, and 1 more nearby');
  });
});

describe('a build that cannot show a map', () => {
  it('lists the places by day', async () => {
    await openMap(buildMappedTrip(), { MapView: null });

    expect(screen.getByRole('heading', { name: 'Day 2 · Tue, Apr 6' })).toBeVisible();
    expect(screen.getByRole('button', { name: /Palace/ })).toBeVisible();
  });

  it('takes pasted coordinates for a place without a pin', async () => {
    const { getStoredLunch } = await openMap(buildMappedTrip(), { MapView: null });
    await pressButton(/Lunch/);
    await pressButton('Add a pin');

    await typeText('Search or type a place', '52.4934, 13.3879');
    await pressButton(/52\.4934/);

    await waitFor(() => expect(getStoredLunch()).toMatchObject({ lat: 52.4934, lon: 13.3879 }));
  });
});
