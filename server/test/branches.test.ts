import { describe, expect, it } from 'vitest';
import { countStatuses } from './support/concurrency.js';
import {
  buildDeleteChange,
  createBranch,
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

describe('choosing an option', () => {
  it('stores the choice', async () => {
    const trip = await createTrip(user);
    const { branch, optionB } = await createBranch(user, trip.id);

    const response = await updateRecord(user, 'branches', branch, { chosenOptionId: optionB.id });

    expect(response.body.chosenOptionId).toBe(optionB.id);
  });

  it('clears the choice with null', async () => {
    const trip = await createTrip(user);
    const { branch } = await createBranch(user, trip.id, { isDecided: true });

    const response = await updateRecord(user, 'branches', branch, { chosenOptionId: null });

    expect(response.body.chosenOptionId).toBeNull();
  });

  it("refuses another branch's option", async () => {
    const trip = await createTrip(user);
    const { branch } = await createBranch(user, trip.id);
    const { optionA: otherOption } = await createBranch(user, trip.id);

    const response = await updateRecord(user, 'branches', branch, { chosenOptionId: otherOption.id });

    expect(response).toMatchObject({ status: 422, body: { code: 'option_not_in_branch' } });
  });
});

describe('deleting an option', () => {
  it('leaves the branch undecided if the option was chosen', async () => {
    const trip = await createTrip(user);
    const { optionA } = await createBranch(user, trip.id, { isDecided: true });

    await deleteRecord(user, 'options', optionA);

    expect((await getSnapshot(user, trip.id)).branches).toMatchObject([{ chosenOptionId: null }]);
  });

  it('is refused while the option holds an item', async () => {
    const trip = await createTrip(user);
    const { optionA } = await createBranch(user, trip.id);
    await createItem(user, trip.id, { optionId: optionA.id });

    expect(await deleteRecord(user, 'options', optionA)).toMatchObject({
      status: 422,
      body: { code: 'option_not_empty' },
    });
  });

  it('is refused for the last option', async () => {
    const trip = await createTrip(user);
    const { optionA, optionB } = await createBranch(user, trip.id);
    await deleteRecord(user, 'options', optionA);

    expect(await deleteRecord(user, 'options', optionB)).toMatchObject({
      status: 422,
      body: { code: 'last_option' },
    });
  });

  it('keeps one option when both are deleted at once', async () => {
    const trip = await createTrip(user);
    const { optionA, optionB } = await createBranch(user, trip.id);

    const responses = await Promise.all(
      [optionA, optionB].map((option) => deleteRecord(user, 'options', option)),
    );

    expect(countStatuses(responses)).toEqual({ 204: 1, 422: 1 });
  });
});

describe('deleting a branch', () => {
  it('deletes its empty options', async () => {
    const trip = await createTrip(user);
    const { branch } = await createBranch(user, trip.id, { isDecided: true });

    await deleteRecord(user, 'branches', branch);

    expect(await getSnapshot(user, trip.id)).toMatchObject({ branches: [], options: [] });
  });

  it('is stale if another member has added an option that the request does not name', async () => {
    const trip = await createTrip(user);
    const { branch } = await createBranch(user, trip.id);
    const member = await server.createMember(trip.id);
    const option = await createRecord(member, `/trips/${trip.id}/options`, {
      branchId: branch.id,
      name: 'C',
    });

    expect(await deleteRecord(user, 'branches', branch)).toMatchObject({
      status: 409,
      body: { code: 'stale_write', currentRecords: [{ resource: 'options', record: option }] },
    });
  });

  it("succeeds in a batch that names another member's options", async () => {
    const trip = await createTrip(user);
    const { branch, optionA, optionB } = await createBranch(await server.createMember(trip.id), trip.id);

    await user.post(`/trips/${trip.id}/batch`, {
      changes: [
        buildDeleteChange('branches', branch),
        buildDeleteChange('options', optionA),
        buildDeleteChange('options', optionB),
      ],
    });

    expect(await getSnapshot(user, trip.id)).toMatchObject({ branches: [], options: [] });
  });

  it('is refused while one of its options holds an item', async () => {
    const trip = await createTrip(user);
    const { branch, optionB } = await createBranch(user, trip.id);
    await createItem(user, trip.id, { optionId: optionB.id });

    expect(await deleteRecord(user, 'branches', branch)).toMatchObject({
      status: 422,
      body: { code: 'option_not_empty' },
    });
  });
});
