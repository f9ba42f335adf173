import { screen, waitFor } from '@testing-library/react-native';

import { HttpError } from '../apiServer/HttpError';
import { TRIP_ID, USER_ID } from '../factories';
import { pressButton } from '../renderApp';
import {
  createTitleConflict,
  expectServerTitle,
  museum,
  renameMuseumOffline,
  renderSharedTrip,
} from '../renderSharedTrip';

describe('after both members changed the title', () => {
  async function renderConflictReview() {
    const app = await renderSharedTrip();
    await createTitleConflict(app);
    await pressButton('1 change to review');
    return app;
  }

  it('shows both versions with their authors', async () => {
    await renderConflictReview();

    for (const text of ['Yours', 'Jonas', 'Palace']) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("restores the other member's title", async () => {
    const app = await renderConflictReview();

    await pressButton('Restore');

    await expectServerTitle(app, 'Palace');
  });

  it('empties the list on Dismiss', async () => {
    await renderConflictReview();

    await pressButton('Dismiss');

    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  });
});

describe('after the server refused an edit', () => {
  const TRIP_TOO_LARGE = new HttpError(422, 'trip_too_large');

  async function renderRejectedReview(error = TRIP_TOO_LARGE) {
    const app = await renderSharedTrip();
    await renameMuseumOffline(app);
    app.server.failNextRequest({ method: 'PATCH' }, error);
    await app.setOffline(false);
    await pressButton('1 change to review');
    return app;
  }

  it('sends it again on Retry', async () => {
    const app = await renderRejectedReview();

    await pressButton('Retry');

    await expectServerTitle(app, 'Gallery');
  });

  it('reports a failed retry without a Review button', async () => {
    const app = await renderRejectedReview();
    app.server.failNextRequest({ method: 'PATCH' }, TRIP_TOO_LARGE);

    await pressButton('Retry');

    await screen.findByText('A change couldn’t be saved');
    expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
  });

  it('offers no Retry if the edit is forbidden', async () => {
    await renderRejectedReview(new HttpError(403, 'forbidden'));

    expect(await screen.findByText('You don’t have permission to do that.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('asks before discarding it', async () => {
    await renderRejectedReview();

    await pressButton('Discard');

    expect(screen.getByText('Discard this change?')).toBeOnTheScreen();
  });
});

it('still shows what a removed member typed', async () => {
  const app = await renderSharedTrip();
  await renameMuseumOffline(app);
  app.server.removeMember(TRIP_ID, USER_ID);
  await app.setOffline(false);

  await pressButton('Review');

  expect(screen.getByText('This trip was deleted, or you’re no longer a member.')).toBeOnTheScreen();
  expect(screen.getByText('Gallery')).toBeOnTheScreen();
});

it('deletes a plan that changed meanwhile on "Delete anyway"', async () => {
  const { server, setOffline } = await renderSharedTrip();
  await setOffline(true);
  await pressButton('Actions for Museum');
  await pressButton('Delete plan');
  server.updateRecord('items', museum.id, { title: 'Palace' });
  await setOffline(false);
  await pressButton('1 change to review');

  await pressButton('Delete anyway');

  await waitFor(() => expect(server.database.items).toEqual([]));
});
