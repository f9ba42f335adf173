import { describe, expect, it } from 'vitest';
import { createBranch, createItem, createRecord, createTrip, getSnapshot } from './support/factories.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

describe('GET /trips/:tripId', () => {
  it('returns the trip with its members and records', async () => {
    const user = await server.createUser({ displayName: 'Mia' });
    const trip = await createTrip(user);
    const { branch, optionA, optionB } = await createBranch(user, trip.id);
    const item = await createItem(user, trip.id, { optionId: optionA.id });

    expect(await getSnapshot(user, trip.id)).toEqual({
      trip: { ...trip, revision: 3 },
      members: [
        { tripId: trip.id, userId: user.id, role: 'owner', displayName: 'Mia', joinedAt: expect.any(String) },
      ],
      items: [item],
      branches: [branch],
      options: [optionA, optionB],
      votes: [],
      costLines: [],
      todos: [],
      phrases: [],
    });
  });

  it('holds cost lines, to-dos and phrases as their routes returned them', async () => {
    const user = await server.createUser();
    const { id: tripId } = await createTrip(user);
    const costLine = await createRecord(user, `/trips/${tripId}/cost-lines`, {
      label: 'Visa',
      amountMinor: 80,
    });
    const todo = await createRecord(user, `/trips/${tripId}/todos`, { text: 'Pack' });
    const phrase = await createRecord(user, '/phrases', { tripId, source: 'Yes', target: 'Ja', lang: 'de' });

    const { costLines, todos, phrases } = await getSnapshot(user, tripId);

    expect([costLines, todos, phrases]).toEqual([[costLine], [todo], [phrase]]);
  });

  it('answers 304 if If-None-Match names the current revision', async () => {
    const user = await server.createUser();
    const trip = await createTrip(user);

    const response = await user.get(`/trips/${trip.id}`, { 'If-None-Match': '"1"' });

    expect(response).toMatchObject({ status: 304, headers: { etag: '"1"' } });
  });

  it('returns the new revision after a write', async () => {
    const user = await server.createUser();
    const trip = await createTrip(user);
    await getSnapshot(user, trip.id);
    const item = await createItem(user, trip.id);

    const response = await user.get(`/trips/${trip.id}`, { 'If-None-Match': '"1"' });

    expect(response).toMatchObject({ status: 200, headers: { etag: '"2"' }, body: { items: [item] } });
  });

  it("does not serve a deleted trip's cached snapshot to a new trip with the same ID", async () => {
    const firstOwner = await server.createUser();
    const { id } = await createTrip(firstOwner, { title: 'Deleted' });
    await getSnapshot(firstOwner, id);
    await firstOwner.delete(`/trips/${id}`);
    const secondOwner = await server.createUser();
    await createTrip(secondOwner, { id, title: 'New' });

    expect((await getSnapshot(secondOwner, id)).trip.title).toBe('New');
  });

  it('never shows part of a batch', async () => {
    const user = await server.createUser();
    const trip = await createTrip(user);

    const snapshots = await Promise.all(
      Array.from({ length: 20 }, async () => {
        await createBranch(user, trip.id);
        return getSnapshot(user, trip.id);
      }),
    );

    for (const snapshot of snapshots) {
      expect(snapshot.branches).toHaveLength(snapshot.trip.revision - 1);
      expect(snapshot.options).toHaveLength(snapshot.branches.length * 2);
    }
  });
});
