import { randomUUID } from 'node:crypto';

import { createBranchFromItems } from '@/domain/branches/createBranches';
import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChanges,
  getRecordFields,
} from '@/domain/changes/buildChanges';
import { invertChanges } from '@/domain/changes/invertChanges';
import { buildTimeline } from '@/domain/timeline/buildTimeline';
import { createItem, deleteItems } from '@/domain/timeline/editItems';

import { buildItem, buildTodo, buildTrip, FIRST_DAY, TRIP_ID } from '../../../test/factories';
import { advanceTime, startEngine } from '../../../test/startEngine';

const museum = buildItem({ title: 'Museum', costMinor: 1200, notes: 'Closed on Mondays' });
const park = buildItem({ title: 'Park', sortIndex: 2048 });
const createPark = buildCreateChange('items', park.id, getRecordFields<'items'>(park));

describe('sending', () => {
  it('shows an offline edit at once', async () => {
    const phone = await startEngine({ items: [museum] });
    await phone.setOnline(false);

    await phone.updateItem(museum.id, { title: 'Gallery' });

    expect(phone.getView()?.items).toMatchObject([{ title: 'Gallery' }]);
  });

  it('replays offline edits in order, each with one request', async () => {
    const phone = await startEngine({ items: [museum] });
    await phone.setOnline(false);
    for (const title of ['First', 'Second', 'Third']) await phone.updateItem(museum.id, { title });

    await phone.setOnline(true);

    expect(phone.getWriteRequests().map(({ body }) => body)).toMatchObject([
      { title: 'First' },
      { title: 'Second' },
      { title: 'Third' },
    ]);
  });

  it('sends several changes as one batch', async () => {
    const phone = await startEngine({ items: [museum] });

    await phone.applyEdit([buildDeleteChange('items', museum), createPark]);

    expect(phone.getWriteRequests()).toMatchObject([{ path: `/trips/${TRIP_ID}/batch` }]);
  });

  it('stores cleared notes as empty and a cleared cost as null', async () => {
    const phone = await startEngine({ items: [museum] });

    await phone.updateItem(museum.id, { notes: '', costMinor: null });

    expect(phone.getServerItems()).toMatchObject([{ notes: '', costMinor: null }]);
  });

  it('undoes a create that has already synced', async () => {
    const phone = await startEngine();
    await phone.applyEdit([createPark]);

    await phone.applyEdit(invertChanges([createPark]));

    expect(phone.getServerItems()).toEqual([]);
  });

  it('keeps an acknowledged edit in view until a snapshot includes it', async () => {
    const phone = await startEngine({ items: [museum] });
    phone.server.failRequests({ method: 'GET' }, 'rate_limited');
    await phone.updateItem(museum.id, { title: 'Gallery' });

    await phone.restart();

    expect(phone.getQueue().pending).toEqual([]);
    expect(phone.getView()?.items).toMatchObject([{ title: 'Gallery' }]);
  });

  it('empties the queue once a snapshot includes the edit', async () => {
    const phone = await startEngine({ items: [museum] });

    await phone.updateItem(museum.id, { title: 'Gallery' });

    expect(phone.getQueue()).toMatchObject({ pending: [], acknowledged: [] });
  });

  it('keeps the identity of an edited record through the next edit', async () => {
    const phone = await startEngine({ items: [museum, park] });
    await phone.setOnline(false);
    await phone.updateItem(museum.id, { title: 'Gallery' });
    const editedItem = phone.getView()?.items[0];

    await phone.updateItem(park.id, { title: 'Garden' });

    expect(phone.getView()?.items[0]).toBe(editedItem);
  });

  it('creates a trip and its first item from an offline start', async () => {
    const phone = await startEngine();
    const tripId = randomUUID();
    await phone.setOnline(false);
    await phone.applyEdit(
      [buildCreateChange('trips', tripId, getRecordFields<'trips'>(buildTrip()))],
      tripId,
    );
    await phone.applyEdit([createPark], tripId);
    await phone.restart();

    await phone.setOnline(true);

    expect(phone.getView(tripId)).toEqual(phone.server.getSnapshot(tripId));
    expect(phone.getView(tripId)?.items).toMatchObject([{ title: 'Park' }]);
  });

  it('orders 18:00, 08:00 and an untimed item the same before and after a restart and sync', async () => {
    const phone = await startEngine();
    const listTitles = () =>
      buildTimeline(phone.getView()!).days[0]!.nodes.map((node) => 'item' in node && node.item.title);
    const startAtByTitle = {
      Dinner: '2027-04-05T16:00:00.000Z',
      Breakfast: '2027-04-05T06:00:00.000Z',
      Walk: null,
    };
    await phone.setOnline(false);
    for (const [title, startAt] of Object.entries(startAtByTitle)) {
      const fields = { day: FIRST_DAY, kind: 'meal', title, startAt, timeZone: 'Europe/Berlin' } as const;
      await phone.applyEdit(createItem(buildTimeline(phone.getView()!), fields, randomUUID));
    }
    expect(listTitles()).toEqual(['Breakfast', 'Dinner', 'Walk']);

    await phone.restart();
    await phone.setOnline(true);

    expect(phone.getServerItems()).toHaveLength(3);
    expect(listTitles()).toEqual(['Breakfast', 'Dinner', 'Walk']);
  });
});

describe('faults', () => {
  it('stores create, rename and make branch once after a restart and a lost response', async () => {
    const phone = await startEngine();
    await phone.setOnline(false);
    await phone.applyEdit([createPark]);
    await phone.updateItem(park.id, { title: 'Garden' });
    const timeline = buildTimeline(phone.getView()!);
    await phone.applyEdit(
      createBranchFromItems(timeline, { itemIds: [park.id], label: 'Walk' }, randomUUID).changes,
    );
    await phone.restart();
    phone.server.dropNextResponse({ method: 'POST' });

    await phone.setOnline(true);
    await advanceTime(1000);

    const optionA = phone.server.getSnapshot(TRIP_ID).options.find(({ name }) => name === 'A');
    expect(phone.getServerItems()).toMatchObject([{ title: 'Garden', optionId: optionA!.id }]);
    expect(phone.events).toEqual([]);
  });

  it.each(['rate_limited', 'internal_error', 'database_unavailable'] as const)(
    'retries after %s',
    async (fault) => {
      const phone = await startEngine({ items: [museum] });
      phone.server.failNextRequest({ method: 'PATCH' }, fault);

      await phone.updateItem(museum.id, { title: 'Gallery' });
      await advanceTime(1000);

      expect(phone.getServerItems()).toMatchObject([{ title: 'Gallery' }]);
    },
  );

  it('doubles the delay between attempts', async () => {
    const phone = await startEngine({ items: [museum] });
    phone.server.failRequests({ method: 'PATCH' }, 'database_unavailable');

    await phone.updateItem(museum.id, { title: 'Gallery' });
    await advanceTime(1000 + 2000 + 4000);

    expect(phone.getWriteRequests()).toHaveLength(4);
  });

  it('notices a restored connection that the system does not report', async () => {
    const phone = await startEngine();
    await phone.setOnline(false);

    phone.server.isOffline = false;
    await advanceTime(5000);

    expect(phone.engine.connectivity.isOnline).toBe(true);
  });

  it('reports a queue that cannot be written, and still sends its edit', async () => {
    const phone = await startEngine({ items: [museum] });
    jest
      .spyOn(phone.services.keyValueStore, 'setItem')
      .mockRejectedValue(new Error('database or disk is full'));

    await phone.updateItem(museum.id, { title: 'Gallery' });

    expect(phone.events).toEqual([{ type: 'queueWriteFailed' }]);
    expect(phone.getServerItems()).toMatchObject([{ title: 'Gallery' }]);
  });
});

describe('conflicts', () => {
  it('keeps both values when two members edit different fields', async () => {
    const phone = await startEngine({ items: [museum] });
    await phone.setOnline(false);
    await phone.updateItem(museum.id, { title: 'Gallery' });
    phone.server.updateRecord('items', museum.id, { costMinor: 1500 });

    await phone.setOnline(true);

    expect(phone.getServerItems()).toMatchObject([{ title: 'Gallery', costMinor: 1500 }]);
    expect(phone.events).toEqual([{ type: 'conflict', hasReplacedValues: false }]);
  });

  it('merges all stale records of a batch in one further request', async () => {
    const phone = await startEngine({ items: [museum, park] });
    for (const { id } of [museum, park]) phone.server.updateRecord('items', id, { costMinor: 1500 });

    await phone.applyEdit(
      [museum, park].flatMap((item) => buildUpdateChanges('items', item, { done: true })),
    );

    expect(phone.getWriteRequests()).toHaveLength(2);
  });

  it('lets the last write win and lists the replaced value', async () => {
    const phone = await startEngine({ items: [museum] });
    phone.server.updateRecord('items', museum.id, { title: 'Palace' });

    await phone.updateItem(museum.id, { title: 'Gallery' });

    expect(phone.getServerItems()).toMatchObject([{ title: 'Gallery' }]);
    expect(phone.getReviews()).toMatchObject([
      { reason: 'replaced', changes: [{ fields: { title: 'Palace' } }] },
    ]);
  });

  it('lists a value that only the second of two offline edits replaces', async () => {
    const phone = await startEngine({ items: [museum] });
    await phone.setOnline(false);
    await phone.updateItem(museum.id, { title: 'Gallery' });
    await phone.updateItem(museum.id, { costMinor: 900 });
    phone.server.updateRecord('items', museum.id, { costMinor: 1500 });

    await phone.setOnline(true);

    expect(phone.getReviews()).toMatchObject([{ changes: [{ fields: { costMinor: 1500 } }] }]);
  });

  it('lists a value that arrived by poll while the form was open', async () => {
    const phone = await startEngine({ items: [museum] });
    phone.server.updateRecord('items', museum.id, { title: 'Palace' });
    await phone.engine.trips.refreshSnapshot(TRIP_ID);

    await phone.applyEdit(buildUpdateChanges('items', museum, { title: 'Gallery' }));

    expect(phone.getReviews()).toMatchObject([{ changes: [{ fields: { title: 'Palace' } }] }]);
  });

  it('lists a value that was hidden by an earlier edit which the server then refused', async () => {
    const phone = await startEngine({ items: [museum] });
    phone.server.failNextRequest({ method: 'PATCH' }, 'rate_limited');
    phone.server.failNextRequest({ method: 'PATCH' }, 'forbidden');
    await phone.updateItem(museum.id, { title: 'Refused' });
    phone.server.updateRecord('items', museum.id, { title: 'Palace' });
    await phone.engine.trips.refreshSnapshot(TRIP_ID);

    await phone.updateItem(museum.id, { title: 'Gallery' });
    await advanceTime(1000);

    expect(phone.getReviews()[1]).toMatchObject({ changes: [{ fields: { title: 'Palace' } }] });
  });

  it.each([
    ['the other member', { title: 'Gallery' }, { sortIndex: 512 }],
    ['the user', { sortIndex: 512 }, { title: 'Gallery' }],
  ])('reports no conflict when %s only reordered', async (_, ownFields, otherFields) => {
    const phone = await startEngine({ items: [museum] });
    phone.server.updateRecord('items', museum.id, otherFields);

    await phone.updateItem(museum.id, ownFields);

    expect(phone.getServerItems()).toMatchObject([{ title: 'Gallery', sortIndex: 512 }]);
    expect(phone.events).toEqual([]);
  });

  it('treats a delete of an already deleted record as done', async () => {
    const phone = await startEngine({ items: [museum] });
    phone.server.deleteRecord('items', museum.id);

    await phone.applyEdit([buildDeleteChange('items', museum)]);

    expect(phone.getQueue()).toMatchObject({ pending: [], reviews: [] });
    expect(phone.getView()?.items).toEqual([]);
  });

  it('stores an edit whose renumbered neighbour was deleted', async () => {
    const phone = await startEngine({ items: [museum] });
    phone.server.deleteRecord('items', museum.id);

    await phone.applyEdit([createPark, ...buildUpdateChanges('items', museum, { sortIndex: 4096 })]);

    expect(phone.getServerItems()).toMatchObject([{ title: 'Park' }]);
  });

  it('deletes an item whose to-do was deleted meanwhile', async () => {
    const todo = buildTodo({ itemId: museum.id });
    const phone = await startEngine({ items: [museum], todos: [todo] });
    phone.server.deleteRecord('todos', todo.id);

    await phone.applyEdit(deleteItems(buildTimeline(phone.getView()!), [museum]));

    expect(phone.getServerItems()).toEqual([]);
  });

  it('continues with unrelated edits after a rejection', async () => {
    const phone = await startEngine({ items: [museum, park] });
    await phone.setOnline(false);
    await phone.updateItem(museum.id, { title: 'Gallery' });
    await phone.updateItem(park.id, { title: 'Garden' });
    phone.server.deleteRecord('items', museum.id);

    await phone.setOnline(true);

    expect(phone.getServerItems()).toMatchObject([{ title: 'Garden' }]);
  });
});
