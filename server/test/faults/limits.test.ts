import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { comments } from '../../src/db/schema/records.js';
import type { AlbumEntry } from '../../src/modules/records/schemas.js';
import { countStatuses, sendConcurrently } from '../support/concurrency.js';
import {
  buildCreateChange,
  buildDeleteChange,
  buildItemInput,
  buildTripInput,
  buildUpdateChange,
  createBranch,
  createItem,
  createRecord,
  createTrip,
  getSnapshot,
} from '../support/factories.js';
import { createJpegWithDeclaredSize, createPhoto, uploadPhoto } from '../support/photos.js';
import { createDeployment } from './deployment.js';

const MEGABYTE = 1024 * 1024;

const deployment = await createDeployment();
const instance = await deployment.startInstance();
const client = instance.createClient(await deployment.createUser());

/** Inserts copies of one row under new IDs. */
async function copyRow(table: string, id: string, copyCount: number) {
  const { rows } = await deployment.database.execute<{ columns: string }>(sql`
    select string_agg(column_name, ', ') as columns from information_schema.columns
    where table_name = ${table} and column_name <> 'id' and is_generated = 'NEVER'`);
  const columns = sql.raw(rows[0]!.columns);

  await deployment.database.execute(sql`
    insert into ${sql.identifier(table)} (id, ${columns})
    select gen_random_uuid(), ${columns} from ${sql.identifier(table)}, generate_series(1, ${copyCount})
    where id = ${id}`);
}

describe('counts', () => {
  it.each([
    ['items', 5_000, 'items', buildItemInput({ id: undefined })],
    ['branches', 500, 'branches', { label: 'Dinner', day: '2027-03-01' }],
    ['costLines', 2_000, 'cost_lines', { label: 'Visa' }],
    ['todos', 2_000, 'todos', { text: 'Pack' }],
    ['phrases', 2_000, 'phrases', { source: 'Yes', target: 'Ja', lang: 'de' }],
    ['albumEntries', 10_000, 'album_entries', { type: 'note' }],
  ])('%s stop at %i per trip', async (resource, maxCount, table, fields) => {
    const trip = await createTrip(client);
    const addRecord = () =>
      client.post(`/trips/${trip.id}/batch`, { changes: [buildCreateChange(resource, fields)] });
    await copyRow(table, (await addRecord()).body.results[0].id, maxCount - 2);

    expect((await addRecord()).status).toBe(200);
    expect(await addRecord()).toMatchObject({ status: 422, body: { code: `too_many_${table}` } });
  });

  it('options stop at 12 per branch, also when they are added at once', async () => {
    const trip = await createTrip(client);
    const { branch } = await createBranch(client, trip.id);

    const responses = await sendConcurrently(12, () =>
      client.post(`/trips/${trip.id}/options`, { id: randomUUID(), branchId: branch.id, name: 'Extra' }),
    );

    expect(countStatuses(responses)).toEqual({ 201: 10, 422: 2 });
  });

  it('photos stop at 20,000 per trip, also when they are uploaded at once', async () => {
    const trip = await createTrip(client);
    await copyRow('photos', (await createPhoto(client, trip.id)).id, 19_998);

    const responses = await sendConcurrently(3, () => uploadPhoto(client, trip.id));

    expect(countStatuses(responses)).toEqual({ 201: 1, 422: 2 });
  });

  it('trips stop at 1,000 per owner', async () => {
    const owner = instance.createClient(await deployment.createUser());
    await copyRow('trips', (await createTrip(owner)).id, 999);

    expect((await owner.post('/trips', buildTripInput())).body.code).toBe('too_many_trips');
  });
});

describe('an album entry with 2,000 comments', () => {
  function createEntry(tripId: string): Promise<AlbumEntry> {
    return createRecord(client, `/trips/${tripId}/album-entries`, { type: 'note' });
  }

  function addComment({ tripId, id }: AlbumEntry) {
    return client.post(`/trips/${tripId}/comments`, { id: randomUUID(), entryId: id, text: 'Lovely' });
  }

  async function createFullEntry() {
    const entry = await createEntry((await createTrip(client)).id);
    await copyRow('comments', (await addComment(entry)).body.id, 1_998);
    expect((await addComment(entry)).status).toBe(201);
    return entry;
  }

  it('refuses another comment', async () => {
    expect(await addComment(await createFullEntry())).toMatchObject({
      status: 422,
      body: { code: 'too_many_entry_comments', message: expect.stringContaining('2000') },
    });
  });

  it('does not block comments on another entry', async () => {
    const { tripId } = await createFullEntry();

    expect((await addComment(await createEntry(tripId))).status).toBe(201);
  });

  it('is deleted in one batch that names every comment', async () => {
    const entry = await createFullEntry();
    const rows = await deployment.database.select().from(comments).where(eq(comments.entryId, entry.id));
    const changes = [
      buildDeleteChange('albumEntries', entry),
      ...rows.map((comment) => buildDeleteChange('comments', comment)),
    ];

    expect((await client.post(`/trips/${entry.tripId}/batch`, { changes })).status).toBe(200);
  });
});

describe('a branch with 5,000 items', () => {
  it('is deleted in one batch that also unlinks 2,000 to-dos', async () => {
    const trip = await createTrip(client);
    const { branch, optionA } = await createBranch(client, trip.id);
    const { id: itemId } = await createItem(client, trip.id, { optionId: optionA.id });
    const { id: todoId } = await createRecord(client, `/trips/${trip.id}/todos`, { text: 'Book', itemId });
    await copyRow('items', itemId, 4_999);
    await copyRow('todos', todoId, 1_999);
    const { items, options, todos } = await getSnapshot(client, trip.id);
    const changes = [
      ...todos.map((todo) => buildUpdateChange('todos', todo, { itemId: null })),
      ...items.map((item) => buildDeleteChange('items', item)),
      ...options.map((option) => buildDeleteChange('options', option)),
      buildDeleteChange('branches', branch),
    ];

    expect((await client.post(`/trips/${trip.id}/batch`, { changes })).status).toBe(200);
  });

  it('has its items restored in one batch that sends every field, as an undo does', async () => {
    const trip = await createTrip(client);
    const { optionA } = await createBranch(client, trip.id);
    const item = await createItem(client, trip.id, { optionId: optionA.id });
    const changes = Array.from({ length: 4_999 }, () =>
      buildCreateChange('items', { ...item, id: randomUUID() }),
    );

    expect((await client.post(`/trips/${trip.id}/batch`, { changes })).status).toBe(200);
  });
});

describe('item fields', () => {
  it.each([
    ['title', 200, (size: number) => 'x'.repeat(size)],
    ['notes', 10_000, (size: number) => 'x'.repeat(size)],
    ['links', 20, (size: number) => Array(size).fill('https://example.com')],
    ['photoIds', 20, (size: number) => Array.from({ length: size }, () => randomUUID())],
    ['costMinor', 100_000_000_000, (size: number) => size],
  ])('%s stops at %i', async (field, maxSize, buildValue) => {
    const path = `/trips/${(await createTrip(client)).id}/items`;
    await createRecord(client, path, buildItemInput({ [field]: buildValue(maxSize) }));

    const response = await client.post(path, buildItemInput({ [field]: buildValue(maxSize + 1) }));

    expect(response).toMatchObject({
      status: 400,
      body: { field, message: expect.stringContaining(String(maxSize)) },
    });
  });
});

describe('a trip with nearly 20 MB of notes', () => {
  const tripId = randomUUID();

  function addItems(itemCount: number) {
    const changes = Array.from({ length: itemCount }, () =>
      buildCreateChange('items', buildItemInput({ notes: '寺'.repeat(10_000) })),
    );
    return client.post(`/trips/${tripId}/batch`, { changes });
  }

  beforeAll(async () => {
    await createTrip(client, { id: tripId });
    await sendConcurrently(5, () => addItems(139));
  });

  it('can be read', async () => {
    expect((await client.get(`/trips/${tripId}`)).body.items.length).toBe(695);
  });

  it('refuses more', async () => {
    expect(await addItems(5)).toMatchObject({ status: 422, body: { code: 'trip_too_large' } });
  });
});

describe('requests', () => {
  it.each([
    [8_000, 200],
    [8_001, 400],
  ])('a batch of %i changes gets %i', async (changeCount, expectedStatus) => {
    const trip = await createTrip(client);
    const changes = Array.from({ length: changeCount }, () =>
      buildCreateChange('albumEntries', { type: 'note' }),
    );

    expect((await client.post(`/trips/${trip.id}/batch`, { changes })).status).toBe(expectedStatus);
  });

  it('two million invalid array elements get 400', async () => {
    const trip = await createTrip(client);

    const response = await client.post(
      `/trips/${trip.id}/items`,
      buildItemInput({ links: Array(2_000_000).fill(0) }),
    );

    expect(response.status).toBe(400);
  });

  it('a JSON body above 5 MB gets 413', async () => {
    const response = await client.post('/trips', buildTripInput({ title: 'x'.repeat(5 * MEGABYTE) }));

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });

  it('a JSON body above 5 MB leaves the connection open, so that its sender can read the answer', async () => {
    const response = await client.post('/trips', buildTripInput({ title: 'x'.repeat(5 * MEGABYTE) }));

    expect(response.headers.connection).not.toBe('close');
  });

  it('a photo above 15 MB gets 413', async () => {
    const trip = await createTrip(client);

    const response = await uploadPhoto(client, trip.id, { file: Buffer.alloc(15 * MEGABYTE + 1) });

    expect(response).toMatchObject({ status: 413, body: { code: 'photo_too_large' } });
  });

  it('a small JPEG that declares 20,000 × 20,000 pixels gets 422', async () => {
    const trip = await createTrip(client);
    const file = await createJpegWithDeclaredSize(20_000, 20_000);

    expect(await uploadPhoto(client, trip.id, { file })).toMatchObject({
      status: 422,
      body: { code: 'too_many_pixels' },
    });
  });
});
