import { screen, waitFor } from '@testing-library/react-native';

import {
  buildItem,
  buildMember,
  buildSnapshot,
  buildTrip,
  OTHER_USER_ID,
  TRIP_ID,
  USER_ID,
} from '../factories';
import { openTrip, POLL_TIMEOUT_MS, pressButton, renderTrip, typeText } from '../renderApp';

const museum = buildItem({ title: 'Museum', costMinor: 1200 });
const snapshot = buildSnapshot({
  trip: buildTrip({ createdByAi: true }),
  members: [buildMember(), buildMember({ userId: OTHER_USER_ID, role: 'member', displayName: 'Jonas' })],
  items: [museum],
});
let app: Awaited<ReturnType<typeof renderTrip>>;

beforeEach(async () => {
  app = await renderTrip(snapshot);
  await screen.findByText('Museum');
});

async function renameMuseumOffline() {
  await app.setOffline(true);
  await pressButton(/^Museum/);
  await typeText('Title', 'Gallery');
  await pressButton('Save');
}

function expectServerTitle(title: string) {
  return waitFor(() => expect(app.server.getSnapshot(TRIP_ID).items).toMatchObject([{ title }]));
}

it('acceptance check 10: an offline edit syncs on reconnect, and AI shows "Offline" meanwhile', async () => {
  await renameMuseumOffline();
  expect(screen.getAllByRole('button', { name: /^Alternatives/, disabled: true })[0]).toHaveTextContent(
    /Offline/,
  );

  await app.setOffline(false);

  await expectServerTitle('Gallery');
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

it('counts and marks an offline edit after a restart', async () => {
  await renameMuseumOffline();

  await app.restartApp();
  await openTrip(snapshot.trip.title);

  expect(await screen.findByText('Offline · 1 change waiting')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Gallery/ })).toHaveTextContent(/Waiting to sync/);
});

it("shows another member's change without a refresh", async () => {
  app.server.updateRecord('items', museum.id, { title: 'Palace' });

  expect(await screen.findByText('Palace', {}, { timeout: POLL_TIMEOUT_MS })).toBeOnTheScreen();
});

it('warns when an edit cannot be written to the phone', async () => {
  jest.spyOn(app.services.keyValueStore, 'setItem').mockRejectedValue(new Error('database or disk is full'));

  await renameMuseumOffline();

  expect(await screen.findByText('Couldn’t save on this phone')).toBeOnTheScreen();
});

it('still shows what a removed member typed', async () => {
  await renameMuseumOffline();
  app.server.removeMember(TRIP_ID, USER_ID);
  await app.setOffline(false);

  await pressButton('Review');

  expect(screen.getByText('This trip was deleted, or you’re no longer a member.')).toBeOnTheScreen();
  expect(screen.getByText('Gallery')).toBeOnTheScreen();
});

it('does not store an undone amount in a currency that was set meanwhile', async () => {
  await pressButton('Actions for Museum');
  const releaseResponses = app.server.holdResponses({ method: 'GET' });
  app.server.updateRecord('trips', TRIP_ID, { title: 'Tokyo', currency: 'JPY' });
  await pressButton('Delete plan');
  releaseResponses();
  await screen.findAllByText('Tokyo');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: '1 change to review' })).toBeOnTheScreen();
  expect(app.server.getSnapshot(TRIP_ID).items).toEqual([]);
});

describe('after both members changed the title', () => {
  beforeEach(async () => {
    await renameMuseumOffline();
    app.server.updateRecord('items', museum.id, { title: 'Palace' });
    await app.setOffline(false);
  });

  it('shows "Updated by another member"', async () => {
    expect(await screen.findByText('Updated by another member')).toBeOnTheScreen();
  });

  it('shows both versions with their authors', async () => {
    await pressButton('1 change to review');

    for (const text of ['Yours', 'Jonas', 'Palace']) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("restores the other member's title", async () => {
    await pressButton('1 change to review');

    await pressButton('Restore');

    await expectServerTitle('Palace');
  });

  it('empties the list on Dismiss', async () => {
    await pressButton('1 change to review');

    await pressButton('Dismiss');

    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  });
});

describe('after the server refused an edit', () => {
  beforeEach(async () => {
    await renameMuseumOffline();
    app.server.failNextRequest({ method: 'PATCH' }, 'forbidden');
    await app.setOffline(false);
    await pressButton('1 change to review');
  });

  it('sends it again on Retry', async () => {
    await pressButton('Retry');

    await expectServerTitle('Gallery');
  });

  it('asks before discarding it', async () => {
    await pressButton('Discard');

    expect(screen.getByText('Discard this change?')).toBeOnTheScreen();
  });
});
