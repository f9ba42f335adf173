import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { runTransaction } from '../src/db/database.js';
import { phrases } from '../src/db/schema/records.js';
import { trips } from '../src/db/schema/trips.js';
import { users } from '../src/db/schema/users.js';
import { waitForBlockedQuery } from './support/concurrency.js';
import {
  buildTripInput,
  castVote,
  createBranch,
  createItem,
  createRecord,
  createTrip,
  getSnapshot,
} from './support/factories.js';
import { createPhoto } from './support/photos.js';
import { createSharedTrip } from './support/sharing.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

describe('DELETE /me', () => {
  it('invalidates the token', async () => {
    const user = await server.createUser();

    await user.delete('/me');

    expect((await user.get('/me')).status).toBe(401);
  });

  it('deletes an unshared trip with its files', async () => {
    const user = await server.createUser();
    const trip = await createTrip(user);
    await createPhoto(user, trip.id);
    await server.runJobs();

    await user.delete('/me');
    await server.runJobs();

    expect(await server.database.$count(trips, eq(trips.id, trip.id))).toBe(0);
    expect(server.photoStorage.countFiles(trip.id)).toBe(0);
  });

  it('passes a shared trip, with its plan, to the longest-standing member', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    await server.createMember(trip.id);
    await createItem(owner, trip.id, { title: 'Museum' });

    await owner.delete('/me');

    expect(await getSnapshot(member, trip.id)).toMatchObject({
      trip: { ownerId: member.id },
      members: [{ userId: member.id, role: 'owner' }, { role: 'member' }],
      items: [{ title: 'Museum', updatedBy: null }],
    });
  });

  it('deletes the user’s votes', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    const { optionA } = await createBranch(owner, trip.id);
    await castVote(member, optionA);

    await member.delete('/me');

    expect((await getSnapshot(owner, trip.id)).votes).toEqual([]);
  });

  it('deletes only the user’s album entries', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    const path = `/trips/${trip.id}/album-entries`;
    const ownerEntry = await createRecord(owner, path, { type: 'note', text: 'Sunny' });
    await createRecord(member, path, { type: 'note', text: 'Rainy' });

    await member.delete('/me');

    expect((await owner.get(path)).body.data).toEqual([ownerEntry]);
  });

  it('deletes the user’s comments', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    const entry = await createRecord(owner, `/trips/${trip.id}/album-entries`, { type: 'note' });
    await createRecord(member, `/trips/${trip.id}/comments`, { entryId: entry.id, text: 'Lucky' });

    await member.delete('/me');

    expect((await owner.get(`/trips/${trip.id}/comments`)).body.data).toEqual([]);
  });

  it('removes the user’s photos from a trip that they have left', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    const ownerPhoto = await createPhoto(owner, trip.id);
    const memberPhoto = await createPhoto(member, trip.id);
    await server.runJobs();
    await createItem(owner, trip.id, { photoIds: [memberPhoto.id, ownerPhoto.id] });
    await owner.patch(`/trips/${trip.id}`, { coverPhotoId: memberPhoto.id, updatedAt: trip.updatedAt });
    await member.delete(`/trips/${trip.id}/members/${member.id}`);
    const { revision } = (await getSnapshot(owner, trip.id)).trip;

    await member.delete('/me');
    await server.runJobs();

    expect(await getSnapshot(owner, trip.id)).toMatchObject({
      trip: { coverPhotoId: null, revision: revision + 1 },
      items: [{ photoIds: [ownerPhoto.id] }],
    });
    expect(server.photoStorage.countFiles(memberPhoto.id)).toBe(0);
  });

  it('removes the user’s ID from the cached snapshot of a trip that they edited and left', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    await createItem(member, trip.id);
    await member.delete(`/trips/${trip.id}/members/${member.id}`);
    await getSnapshot(owner, trip.id);

    await member.delete('/me');

    expect((await getSnapshot(owner, trip.id)).items).toMatchObject([{ updatedBy: null }]);
  });

  it.each([
    ['POST', '/trips', buildTripInput()],
    ['PATCH', '/me', { displayName: 'Mia K.' }],
  ] as const)('makes a concurrent %s %s answer 401', async (method, path, body) => {
    const user = await server.createUser();

    const { pendingResponse } = await runTransaction(server.database, async (transaction) => {
      await transaction.delete(users).where(eq(users.id, user.id));
      const pendingResponse = user.sendRequest(method, path, body);
      await waitForBlockedQuery(server.database);
      return { pendingResponse };
    });

    expect((await pendingResponse).status).toBe(401);
  });

  it('deletes private phrases and keeps those of a shared trip', async () => {
    const { member, trip } = await createSharedTrip(server);
    await createRecord(member, '/phrases', { source: 'Private', target: 'Privat', lang: 'de' });
    await createRecord(member, '/phrases', {
      source: 'Shared',
      target: 'Geteilt',
      lang: 'de',
      tripId: trip.id,
    });

    await member.delete('/me');

    expect(await server.database.select().from(phrases)).toMatchObject([{ source: 'Shared', userId: null }]);
  });
});
