import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { countStatuses, sendConcurrently } from './support/concurrency.js';
import {
  buildItemInput,
  buildTripInput,
  createItem,
  createTrip,
  deleteRecord,
  getSnapshot,
  updateRecord,
} from './support/factories.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const user = await server.createUser();

function createKeyHeader() {
  return { 'Idempotency-Key': randomUUID() };
}

describe('a repeated write with the same Idempotency-Key', () => {
  async function repeatRenameAfterLaterEdit() {
    const trip = await createTrip(user);
    const { id, updatedAt } = await createItem(user, trip.id);
    const headers = createKeyHeader();
    const renameItem = () =>
      user.patch(`/trips/${trip.id}/items/${id}`, { updatedAt, title: 'First' }, headers);
    const { body: firstResult } = await renameItem();
    await updateRecord(await server.createMember(trip.id), 'items', firstResult, { title: 'Later' });
    return { trip, firstResult, response: await renameItem() };
  }

  it('returns the first result and revision', async () => {
    const { firstResult, response } = await repeatRenameAfterLaterEdit();

    expect(response).toMatchObject({ status: 200, body: firstResult, headers: { 'trip-revision': '3' } });
  });

  it("keeps another member's later edit", async () => {
    const { trip } = await repeatRenameAfterLaterEdit();

    expect((await getSnapshot(user, trip.id)).items).toMatchObject([{ title: 'Later' }]);
  });

  it('is applied once when the repeats race', async () => {
    const trip = await createTrip(user);
    const [input, headers] = [buildItemInput(), createKeyHeader()];

    const responses = await sendConcurrently(5, () => user.post(`/trips/${trip.id}/items`, input, headers));

    expect(countStatuses(responses)).toEqual({ 201: 5 });
    expect((await getSnapshot(user, trip.id)).trip.revision).toBe(2);
  });

  it('does not bring back an item that was deleted meanwhile', async () => {
    const trip = await createTrip(user);
    const [input, headers] = [buildItemInput(), createKeyHeader()];
    const { body: item } = await user.post(`/trips/${trip.id}/items`, input, headers);
    await deleteRecord(user, 'items', item);

    await user.post(`/trips/${trip.id}/items`, input, headers);

    expect((await getSnapshot(user, trip.id)).items).toEqual([]);
  });

  it('answers 204 again for a delete', async () => {
    const trip = await createTrip(user);
    const { id, updatedAt } = await createItem(user, trip.id);
    const headers = createKeyHeader();

    const responses = await sendConcurrently(2, () =>
      user.delete(`/trips/${trip.id}/items/${id}?updatedAt=${updatedAt}`, headers),
    );

    expect(countStatuses(responses)).toEqual({ 204: 2 });
  });

  it('answers 201 again for a new trip', async () => {
    const [input, headers] = [buildTripInput(), createKeyHeader()];

    const responses = await sendConcurrently(3, () => user.post('/trips', input, headers));

    expect(countStatuses(responses)).toEqual({ 201: 3 });
  });

  it('answers 201 again for a private phrase', async () => {
    const [input, headers] = [
      { id: randomUUID(), source: 'Yes', target: 'Ja', lang: 'de' },
      createKeyHeader(),
    ];

    const responses = await sendConcurrently(3, () => user.post('/phrases', input, headers));

    expect(countStatuses(responses)).toEqual({ 201: 3 });
  });

  it("succeeds although the trip's currency changed after the first attempt", async () => {
    const trip = await createTrip(user, { currency: 'EUR' });
    const [input, headers] = [
      buildItemInput({ costMinor: 4000 }),
      { ...createKeyHeader(), 'Trip-Currency': 'EUR' },
    ];
    await user.post(`/trips/${trip.id}/items`, input, headers);
    await user.post(`/trips/${trip.id}/change-currency`, { currency: 'JPY' });

    expect((await user.post(`/trips/${trip.id}/items`, input, headers)).status).toBe(201);
  });
});

describe('an Idempotency-Key', () => {
  it('can be used again after a refused write', async () => {
    const trip = await createTrip(user);
    const headers = createKeyHeader();
    await user.post(`/trips/${trip.id}/items`, buildItemInput({ optionId: randomUUID() }), headers);

    const response = await user.post(
      `/trips/${trip.id}/items`,
      buildItemInput({ title: 'Corrected' }),
      headers,
    );

    expect(response.body.title).toBe('Corrected');
  });

  it('belongs to one user', async () => {
    const headers = createKeyHeader();
    await user.post('/trips', buildTripInput({ title: 'Private' }), headers);
    const otherUser = await server.createUser();

    const response = await otherUser.post('/trips', buildTripInput({ title: 'Own' }), headers);

    expect(response.body.title).toBe('Own');
  });

  it('is refused for another operation', async () => {
    const headers = createKeyHeader();
    const { body: trip } = await user.post('/trips', buildTripInput(), headers);

    const response = await user.post(`/trips/${trip.id}/items`, buildItemInput(), headers);

    expect(response).toMatchObject({ status: 422, body: { code: 'idempotency_key_reused' } });
  });
});
