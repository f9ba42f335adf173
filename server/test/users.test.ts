import { describe, expect, it } from 'vitest';
import { createTrip, getSnapshot } from './support/factories.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

describe('PATCH /me', () => {
  it('changes only the fields that are sent', async () => {
    const user = await server.createUser({ displayName: 'Mia' });

    await user.patch('/me', { notificationsEnabled: false });

    expect((await user.get('/me')).body).toMatchObject({ displayName: 'Mia', notificationsEnabled: false });
  });

  it('refuses a blank display name', async () => {
    const user = await server.createUser();

    expect(await user.patch('/me', { displayName: '  ' })).toMatchObject({
      status: 400,
      body: { field: 'displayName' },
    });
  });

  it('shows a new display name in a snapshot that was already cached', async () => {
    const user = await server.createUser();
    const trip = await createTrip(user);
    await getSnapshot(user, trip.id);

    await user.patch('/me', { displayName: 'Mia K.' });

    expect((await getSnapshot(user, trip.id)).members).toMatchObject([{ displayName: 'Mia K.' }]);
  });
});
