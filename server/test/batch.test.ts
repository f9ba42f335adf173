import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countStatuses } from './support/concurrency.js';
import {
  buildCreateChange,
  buildDeleteChange,
  buildItemInput,
  buildUpdateChange,
  createBranch,
  createItem,
  createTrip,
  getSnapshot,
  updateRecord,
} from './support/factories.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const user = await server.createUser();

function sendBatch(tripId: string, changes: unknown[]) {
  return user.post(`/trips/${tripId}/batch`, { changes });
}

describe('POST /trips/:tripId/batch', () => {
  it('returns one result per change, in the order of the request', async () => {
    const trip = await createTrip(user);
    const item = await createItem(user, trip.id);
    const todoChange = buildCreateChange('todos', { text: 'Pack' });

    const response = await sendBatch(trip.id, [todoChange, buildDeleteChange('items', item)]);

    expect(response.body.results).toEqual([
      { resource: 'todos', id: todoChange.id, record: (await getSnapshot(user, trip.id)).todos[0] },
      { resource: 'items', id: item.id, record: null },
    ]);
  });

  it('makes a branch from an item with its changes in any order', async () => {
    const orders = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });

    await fc.assert(
      fc.asyncProperty(orders, async (order) => {
        const trip = await createTrip(user);
        const item = await createItem(user, trip.id, {
          links: ['https://example.com'],
          photoIds: [randomUUID()],
        });
        const [branchId, optionId] = [randomUUID(), randomUUID()];
        const changes = [
          buildCreateChange('branches', {
            id: branchId,
            label: 'Morning',
            day: item.day,
            chosenOptionId: optionId,
          }),
          buildCreateChange('options', { id: optionId, branchId, name: 'A' }),
          buildCreateChange('options', { branchId, name: 'B' }),
          buildUpdateChange('items', item, { optionId }),
        ];

        await sendBatch(
          trip.id,
          order.map((index) => changes[index]),
        );

        expect((await getSnapshot(user, trip.id)).items).toEqual([
          { ...item, optionId, updatedAt: expect.any(String) },
        ]);
      }),
      { seed: 1, numRuns: 10 },
    );
  });

  it("removes a branch and keeps one option's item on the main line", async () => {
    const trip = await createTrip(user);
    const { branch, optionA, optionB } = await createBranch(user, trip.id, { isDecided: true });
    const keptItem = await createItem(user, trip.id, { optionId: optionA.id });
    const deletedItem = await createItem(user, trip.id, { optionId: optionB.id });

    await sendBatch(trip.id, [
      buildDeleteChange('branches', branch),
      buildDeleteChange('options', optionA),
      buildDeleteChange('options', optionB),
      buildDeleteChange('items', deletedItem),
      buildUpdateChange('items', keptItem, { optionId: null }),
    ]);

    expect(await getSnapshot(user, trip.id)).toMatchObject({
      branches: [],
      options: [],
      items: [{ id: keptItem.id, optionId: null }],
    });
  });

  it('replaces every option of a branch', async () => {
    const trip = await createTrip(user);
    const { branch, optionA, optionB } = await createBranch(user, trip.id, { isDecided: true });
    const newOption = buildCreateChange('options', { branchId: branch.id, name: 'C' });

    await sendBatch(trip.id, [
      buildUpdateChange('branches', branch, { chosenOptionId: newOption.id }),
      buildDeleteChange('options', optionA),
      buildDeleteChange('options', optionB),
      newOption,
    ]);

    expect(await getSnapshot(user, trip.id)).toMatchObject({
      branches: [{ chosenOptionId: newOption.id }],
      options: [{ name: 'C' }],
    });
  });

  it('applies nothing if one change is invalid', async () => {
    const trip = await createTrip(user);
    const item = await createItem(user, trip.id);

    await sendBatch(trip.id, [
      buildDeleteChange('items', item),
      buildCreateChange('items', buildItemInput({ optionId: randomUUID() })),
    ]);

    expect(await getSnapshot(user, trip.id)).toMatchObject({ trip: { revision: 2 }, items: [item] });
  });

  it('answers with the current version of every stale record', async () => {
    const trip = await createTrip(user);
    const { branch, optionA, optionB } = await createBranch(user, trip.id);
    const { body: currentBranch } = await updateRecord(user, 'branches', branch, { label: 'Lunch' });
    const { body: currentOption } = await updateRecord(user, 'options', optionB, { tag: 'rain' });

    const response = await sendBatch(trip.id, [
      buildUpdateChange('branches', branch, { chosenOptionId: optionA.id }),
      buildUpdateChange('options', optionA, { tag: 'main' }),
      buildDeleteChange('options', optionB),
    ]);

    expect(response.status).toBe(409);
    expect(response.body.currentRecords).toEqual([
      { resource: 'branches', id: branch.id, record: currentBranch },
      { resource: 'options', id: optionB.id, record: currentOption },
    ]);
  });

  it('refuses to choose an option that the same batch deletes', async () => {
    const trip = await createTrip(user);
    const { branch, optionA } = await createBranch(user, trip.id);

    const response = await sendBatch(trip.id, [
      buildUpdateChange('branches', branch, { chosenOptionId: optionA.id }),
      buildDeleteChange('options', optionA),
    ]);

    expect(response.body.code).toBe('option_not_in_branch');
  });

  it('refuses to update an option of a branch that the same batch deletes', async () => {
    const trip = await createTrip(user);
    const { branch, optionA } = await createBranch(user, trip.id);

    const response = await sendBatch(trip.id, [
      buildUpdateChange('options', optionA, { name: 'Ramen' }),
      buildDeleteChange('branches', branch),
    ]);

    expect(response.body).toMatchObject({ code: 'record_not_found', id: optionA.id });
  });

  it('refuses two changes to one record', async () => {
    const trip = await createTrip(user);
    const item = await createItem(user, trip.id);

    const response = await sendBatch(trip.id, [
      buildUpdateChange('items', item, { done: true }),
      buildDeleteChange('items', item),
    ]);

    expect(response).toMatchObject({ status: 400, body: { field: 'changes' } });
  });

  it('names the invalid field by its path', async () => {
    const trip = await createTrip(user);

    const response = await sendBatch(trip.id, [
      buildCreateChange('todos', { text: 'Pack' }),
      buildCreateChange('todos', { text: '' }),
    ]);

    expect(response.body.field).toBe('changes.1.fields.text');
  });

  it('does not deadlock on batches that change the same records in opposite orders', async () => {
    const trip = await createTrip(user);
    const { optionA, optionB } = await createBranch(user, trip.id);
    const changes = [optionA, optionB].map((option) =>
      buildUpdateChange('options', option, { notes: 'Edited' }),
    );

    const responses = await Promise.all([
      sendBatch(trip.id, changes),
      sendBatch(trip.id, changes.toReversed()),
    ]);

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
  });
});
