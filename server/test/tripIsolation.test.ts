import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { runTransaction } from '../src/db/database.js';
import { memberships } from '../src/db/schema/trips.js';
import { incrementTripRevision } from '../src/modules/writes/revisions.js';
import { sendConcurrently, waitForBlockedQuery } from './support/concurrency.js';
import {
  buildItemInput,
  createBranch,
  createItem,
  createRecord,
  createTrip,
  deleteRecord,
  updateRecord,
} from './support/factories.js';
import { createPhoto } from './support/photos.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const user = await server.createUser();

// The user is a member of both trips, so only the references are at fault.
const trip = await createTrip(user);
const otherTrip = await createTrip(user);
const otherItem = await createItem(user, otherTrip.id);
const { branch: otherBranch, optionA: otherOption } = await createBranch(user, otherTrip.id);
const otherEntry = await createRecord(user, `/trips/${otherTrip.id}/album-entries`, {
  type: 'note',
  text: 'Hello',
});
const { id: otherPhotoId } = await createPhoto(user, otherTrip.id);

describe("a reference to another trip's record", () => {
  it.each([
    ['items', 'optionId', buildItemInput({ optionId: otherOption.id })],
    ['items', 'photoIds', buildItemInput({ photoIds: [otherPhotoId] })],
    ['options', 'branchId', { name: 'C', branchId: otherBranch.id }],
    ['todos', 'itemId', { text: 'Book', itemId: otherItem.id }],
    ['album-entries', 'photoId', { type: 'photo', photoId: otherPhotoId }],
    ['comments', 'entryId', { text: 'Nice', entryId: otherEntry.id }],
  ])('is refused in %s as %s', async (resourcePath, _field, fields) => {
    const response = await user.post(`/trips/${trip.id}/${resourcePath}`, { id: randomUUID(), ...fields });

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_reference' } });
  });

  it('is refused as the cover photo', async () => {
    const response = await user.patch(`/trips/${trip.id}`, {
      updatedAt: trip.updatedAt,
      coverPhotoId: otherPhotoId,
    });

    expect(response.body.code).toBe('invalid_reference');
  });
});

describe("the ID of another trip's record", () => {
  const misaddressedItem = { ...otherItem, tripId: trip.id };

  it('cannot be created', async () => {
    expect((await user.post(`/trips/${trip.id}/items`, otherItem)).body.code).toBe('id_in_use');
  });

  it('cannot be updated', async () => {
    expect((await updateRecord(user, 'items', misaddressedItem, { done: true })).body.code).toBe(
      'record_not_found',
    );
  });

  it('cannot be deleted', async () => {
    expect((await deleteRecord(user, 'items', misaddressedItem)).body.code).toBe('record_not_found');
  });
});

describe('a record', () => {
  it('cannot be moved to another trip', async () => {
    const item = await createItem(user, trip.id);

    expect((await updateRecord(user, 'items', item, { tripId: otherTrip.id })).body.tripId).toBe(trip.id);
  });
});

describe('a burst of writes that wait for one trip', () => {
  it('does not delay a write to another trip', async () => {
    const { burst, response } = await runTransaction(server.database, async (transaction) => {
      await incrementTripRevision(transaction, trip.id);
      const burst = sendConcurrently(30, () => createItem(user, trip.id));
      await waitForBlockedQuery(server.database);
      return { burst, response: await user.post(`/trips/${otherTrip.id}/items`, buildItemInput()) };
    });
    await burst;

    expect(response.status).toBe(201);
  });
});

describe('membership', () => {
  it('treats a malformed trip ID as a missing trip', async () => {
    expect(await user.get('/trips/not-a-uuid')).toMatchObject({
      status: 404,
      body: { code: 'trip_not_found' },
    });
  });

  it('refuses a write that waited for the lock while its author was removed', async () => {
    const member = await server.createMember(trip.id);

    const { pendingResponse } = await runTransaction(server.database, async (transaction) => {
      await incrementTripRevision(transaction, trip.id);
      await transaction.delete(memberships).where(eq(memberships.userId, member.id));
      const pendingResponse = member.post(`/trips/${trip.id}/items`, buildItemInput());
      await waitForBlockedQuery(server.database);
      return { pendingResponse };
    });

    expect((await pendingResponse).body.code).toBe('trip_not_found');
  });
});
