import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Commands as androidCommands } from 'react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent';
import { Commands as iosCommands } from 'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent';

import { createTestApp, openTrip, pressButton, renderApp } from '../renderApp';
import { buildDinnerTrip } from '../timelineTrips';

// The preset's mock never writes `value` back to the native input.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

async function openDisplayNameSheet() {
  const app = await renderApp();
  await pressButton('Settings');
  await pressButton(/^Change your name/);
  return app;
}

describe('a sheet', () => {
  it('does not overwrite the native text on a keystroke', async () => {
    const setTextAndSelection = jest.fn();
    for (const commands of [iosCommands, androidCommands]) Object.assign(commands, { setTextAndSelection });
    await openDisplayNameSheet();

    await act(async () => {
      fireEvent(screen.getByLabelText('Your name'), 'change', {
        nativeEvent: { text: 'みあ', eventCount: 1 },
      });
    });

    expect(screen.getByLabelText('Your name')).toHaveProp('text', 'みあ');
    expect(setTextAndSelection.mock.calls.map(([, , text]) => text)).toEqual([]);
  });

  it('closes when a link opens another screen', async () => {
    const { services } = await openDisplayNameSheet();

    await act(async () => services.appLinks.openUrl('branchline://join/ABCD2345'));

    expect(await screen.findByRole('heading', { name: /^Join/ })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your name')).not.toBeOnTheScreen();
  });
});

describe('the screen reader', () => {
  it('moves its focus to a sheet that opens', async () => {
    const { services } = await openDisplayNameSheet();

    await waitFor(() => expect(services.screenReader.moveFocus).toHaveBeenCalledTimes(1));
  });

  it('announces the error of a field', async () => {
    const { services } = await renderApp();
    await pressButton('New trip');

    await pressButton('Save');

    expect(services.screenReader.announceMessage).toHaveBeenCalledWith('Give your trip a title.');
  });

  it("announces a stepper's value only when it changes", async () => {
    const { services } = await renderApp();
    await pressButton('New trip');

    await pressButton('Increase Travellers');

    expect(services.screenReader.announceMessage.mock.calls).toEqual([['2']]);
  });

  it('announces a lost connection once', async () => {
    const snapshot = buildDinnerTrip();
    const { services, setOffline } = await renderApp({ trips: [snapshot] });
    await openTrip(snapshot.trip.title);

    await setOffline(true);

    expect(services.screenReader.announceMessage.mock.calls).toEqual([['Offline']]);
  });

  it('reaches only the option that is in view', async () => {
    const snapshot = buildDinnerTrip();
    const { services, startApp } = await createTestApp({ trips: [snapshot] });
    services.screenReader.isEnabled = true;
    await startApp();

    await openTrip(snapshot.trip.title);

    expect(await screen.findByLabelText('Option A')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Option B')).not.toBeOnTheScreen();
  });
});
