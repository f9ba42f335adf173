import { screen } from '@testing-library/react-native';

import { TRIP_ID } from '../factories';
import { openTrip, pressButton } from '../renderApp';
import {
  createTitleConflict,
  expectServerTitle,
  museum,
  renameMuseumOffline,
  renderSharedTrip,
} from '../renderSharedTrip';

it('acceptance check 10: an offline edit syncs on reconnect, and AI shows "Offline" meanwhile', async () => {
  const app = await renderSharedTrip();
  await renameMuseumOffline(app);
  expect(screen.getAllByRole('button', { name: /^Alternatives/, disabled: true })[0]).toHaveTextContent(
    /Offline/,
  );

  await app.setOffline(false);

  await expectServerTitle(app, 'Gallery');
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

it('counts and marks an offline edit after a restart', async () => {
  const app = await renderSharedTrip();
  await renameMuseumOffline(app);

  await app.restartApp();
  await openTrip('Berlin in spring');

  expect(await screen.findByText('Offline · 1 change waiting')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Gallery/ })).toHaveTextContent(/Waiting to sync/);
});

it("shows another member's change without a refresh", async () => {
  const app = await renderSharedTrip();
  app.server.updateRecord('items', museum.id, { title: 'Palace' });

  expect(await screen.findByText('Palace')).toBeOnTheScreen();
});

it('warns when an edit cannot be written to the phone', async () => {
  const app = await renderSharedTrip();
  jest.spyOn(app.services.keyValueStore, 'setItem').mockRejectedValue(new Error('database or disk is full'));

  await renameMuseumOffline(app);

  expect(await screen.findByText('Couldn’t save on this phone')).toBeOnTheScreen();
});

it('does not store an undone amount in a currency that was set meanwhile', async () => {
  const app = await renderSharedTrip();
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

it('shows "Updated by another member" after a conflict', async () => {
  const app = await renderSharedTrip();

  await createTitleConflict(app);

  expect(await screen.findByText('Updated by another member')).toBeOnTheScreen();
});
