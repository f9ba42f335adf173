import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { items } from '../src/db/schema/records.js';
import { countStatuses, sendConcurrently } from './support/concurrency.js';
import {
  buildItemInput,
  createItem,
  createRecord,
  createTrip,
  deleteRecord,
  getSnapshot,
  updateRecord,
} from './support/factories.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const user = await server.createUser();

const unusualFields = [
  { title: "Ramen 🍜 <b>& 浅草寺'); --", notes: '  two\nlines ' },
  { links: ['https://example.com/a,b?q={"c"}', 'https://münchen.example/straße'] },
  { costMinor: 100_000_000_000 },
  { lat: -33.856784, lon: 151.215297 },
  { photoIds: [randomUUID()] },
  { startAt: '1900-01-01T00:00:00.500Z', endAt: '2999-12-31T23:59:59.050Z' },
  {
    startAt: '2027-04-09T15:30:00.000Z',
    timeZone: 'Asia/Tokyo',
    endAt: '2027-04-10T01:30:00.000Z',
    endTimeZone: 'America/Los_Angeles',
  },
];

describe('POST /trips/:tripId/items', () => {
  it('defaults every optional field', async () => {
    const trip = await createTrip(user);
    const input = buildItemInput();

    const response = await user.post(`/trips/${trip.id}/items`, input);

    expect(response.body).toEqual({
      ...input,
      tripId: trip.id,
      optionId: null,
      sortIndex: 0,
      startAt: null,
      endAt: null,
      endTimeZone: null,
      placeName: null,
      lat: null,
      lon: null,
      costMinor: null,
      notes: '',
      links: [],
      reservationCode: null,
      photoIds: [],
      done: false,
      updatedAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
      updatedBy: user.id,
    });
  });

  it.each(unusualFields)('stores %o unchanged', async (fields) => {
    const trip = await createTrip(user);

    await createItem(user, trip.id, fields);

    expect((await getSnapshot(user, trip.id)).items).toMatchObject([fields]);
  });

  it.each([
    ['title', { title: '' }],
    ['title', { title: 'NUL \0' }],
    ['notes', { notes: 'lone surrogate \ud83c' }],
    ['day', { day: '2027-04-31' }],
    ['day', { day: '0000-01-01' }],
    ['kind', { kind: 'party' }],
    ['endAt', { startAt: '2027-03-01T10:00:00.000Z', endAt: '2027-03-01T10:00:00.000Z' }],
    ['costMinor', { costMinor: -1 }],
    ['costMinor', { costMinor: 12.5 }],
    ['lat', { lat: 91, lon: 0 }],
    ['lat', { lon: 13.4 }],
    ['links.0', { links: ['javascript:alert(1)'] }],
  ])('names %s when it refuses %j', async (field, fields) => {
    const trip = await createTrip(user);

    const response = await user.post(`/trips/${trip.id}/items`, buildItemInput(fields));

    expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed', field } });
  });

  it('gives each concurrent write its own revision', async () => {
    const trip = await createTrip(user);

    const responses = await sendConcurrently(4, () => user.post(`/trips/${trip.id}/items`, buildItemInput()));

    expect(responses.map(({ headers }) => headers['trip-revision']).sort()).toEqual(['2', '3', '4', '5']);
  });
});

describe('PATCH /trips/:tripId/items/:recordId', () => {
  it('changes only the fields that are sent', async () => {
    const trip = await createTrip(user);
    const member = await server.createMember(trip.id);
    const item = await createItem(user, trip.id, { costMinor: 1200, links: ['https://example.com'] });

    const response = await updateRecord(member, 'items', item, { title: 'Gallery' });

    expect(response.body).toEqual({
      ...item,
      title: 'Gallery',
      updatedAt: expect.any(String),
      updatedBy: member.id,
    });
  });

  it.each(unusualFields)('stores %o unchanged', async (fields) => {
    const item = await createItem(user, (await createTrip(user)).id);

    expect((await updateRecord(user, 'items', item, fields)).body).toMatchObject(fields);
  });

  it('clears the notes and the cost', async () => {
    const trip = await createTrip(user);
    const item = await createItem(user, trip.id, { notes: 'Cash only', costMinor: 1200 });

    const response = await updateRecord(user, 'items', item, { notes: '', costMinor: null });

    expect(response.body).toMatchObject({ notes: '', costMinor: null });
  });

  it('checks a new end against the stored start', async () => {
    const trip = await createTrip(user);
    const item = await createItem(user, trip.id, { startAt: '2027-03-01T10:00:00.000Z' });

    const response = await updateRecord(user, 'items', item, { endAt: '2027-03-01T09:00:00.000Z' });

    expect(response).toMatchObject({ status: 400, body: { field: 'endAt' } });
  });

  it('increases updatedAt even if the clock is behind it', async () => {
    const trip = await createTrip(user);
    const item = { ...(await createItem(user, trip.id)), updatedAt: '2999-01-01T00:00:00.000Z' };
    await server.database.update(items).set(item).where(eq(items.id, item.id));

    const response = await updateRecord(user, 'items', item, { done: true });

    expect(response.body.updatedAt).toBe('2999-01-01T00:00:00.001Z');
  });

  it('answers a stale write with the current record', async () => {
    const trip = await createTrip(user);
    const item = await createItem(user, trip.id);
    const { body: currentRecord } = await updateRecord(user, 'items', item, { title: 'First' });

    const response = await updateRecord(user, 'items', item, { title: 'Second' });

    expect(response).toMatchObject({ status: 409, body: { code: 'stale_write', currentRecord } });
  });

  it('accepts exactly one of several racing writes', async () => {
    const trip = await createTrip(user);
    const item = await createItem(user, trip.id);

    const responses = await sendConcurrently(8, (index) =>
      updateRecord(user, 'items', item, { costMinor: index }),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 7 });
  });

  it('answers record_not_found for a deleted item', async () => {
    const trip = await createTrip(user);
    const item = await createItem(user, trip.id);
    await deleteRecord(user, 'items', item);

    const response = await updateRecord(user, 'items', item, { done: true });

    expect(response).toMatchObject({
      status: 404,
      body: { code: 'record_not_found', resource: 'items', id: item.id },
    });
  });
});

describe('DELETE /trips/:tripId/items/:recordId', () => {
  it('refuses to delete an item that changed meanwhile', async () => {
    const trip = await createTrip(user);
    const item = await createItem(user, trip.id);
    await updateRecord(user, 'items', item, { reservationCode: 'QX7L2P' });

    expect(await deleteRecord(user, 'items', item)).toMatchObject({
      status: 409,
      body: { code: 'stale_write' },
    });
  });

  it('frees the ID for an undo', async () => {
    const trip = await createTrip(user);
    const item = await createItem(user, trip.id);
    await deleteRecord(user, 'items', item);

    const response = await user.post(`/trips/${trip.id}/items`, item);

    expect(response.body).toEqual({ ...item, updatedAt: expect.any(String) });
  });

  it("detaches the item's to-do without making it stale", async () => {
    const trip = await createTrip(user);
    const item = await createItem(user, trip.id);
    const todo = await createRecord(user, `/trips/${trip.id}/todos`, { text: 'Book', itemId: item.id });

    await deleteRecord(user, 'items', item);

    expect((await getSnapshot(user, trip.id)).todos).toEqual([{ ...todo, itemId: null }]);
  });
});
