import { describe, expect, it } from 'vitest';
import type { Option } from '../src/modules/records/schemas.js';
import {
  castVote,
  createBranch,
  createRecord,
  createTrip,
  deleteRecord,
  getSnapshot,
} from './support/factories.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const user = await server.createUser();

async function createVoter(option: Option) {
  const voter = await server.createMember(option.tripId);
  await castVote(voter, option);
  return voter;
}

async function countVotes(option: Option) {
  const { votes } = await getSnapshot(user, option.tripId);
  return votes.filter((vote) => vote.optionId === option.id).length;
}

describe('votes', () => {
  it('go from 3 and 3 to 2 and 4 when one voter switches', async () => {
    const trip = await createTrip(user);
    const { optionA, optionB } = await createBranch(user, trip.id);
    const switchingVoter = await createVoter(optionA);
    await Promise.all([optionA, optionA, optionB, optionB, optionB].map(createVoter));

    await castVote(switchingVoter, optionB);

    expect([await countVotes(optionA), await countVotes(optionB)]).toEqual([2, 4]);
  });

  it('never choose an option', async () => {
    const trip = await createTrip(user);
    const { branch, optionA } = await createBranch(user, trip.id);

    await castVote(user, optionA);

    expect((await getSnapshot(user, trip.id)).branches).toEqual([branch]);
  });

  it('are withdrawn for the caller alone', async () => {
    const trip = await createTrip(user);
    const { branch, optionA } = await createBranch(user, trip.id);
    const otherVoter = await createVoter(optionA);
    await castVote(user, optionA);

    await user.delete(`/trips/${trip.id}/branches/${branch.id}/vote`);

    expect((await getSnapshot(user, trip.id)).votes).toEqual([
      { tripId: trip.id, branchId: branch.id, optionId: optionA.id, userId: otherVoter.id },
    ]);
  });

  it("are refused for another branch's option", async () => {
    const trip = await createTrip(user);
    const { branch } = await createBranch(user, trip.id);
    const { optionA: otherOption } = await createBranch(user, trip.id);

    const response = await castVote(user, { ...otherOption, branchId: branch.id });

    expect(response).toMatchObject({ status: 422, body: { code: 'option_not_in_branch' } });
  });

  it("are refused for another trip's branch", async () => {
    const [trip, otherTrip] = [await createTrip(user), await createTrip(user)];
    const { optionA: otherOption } = await createBranch(user, otherTrip.id);

    const response = await castVote(user, { ...otherOption, tripId: trip.id });

    expect(response).toMatchObject({ status: 404, body: { code: 'record_not_found' } });
  });

  it('leave the snapshot with their option', async () => {
    const trip = await createTrip(user);
    const { optionA } = await createBranch(user, trip.id);
    await castVote(user, optionA);

    await deleteRecord(user, 'options', optionA);

    expect(await countVotes(optionA)).toBe(0);
  });

  it("return when the option's deletion is undone", async () => {
    const trip = await createTrip(user);
    const { optionA } = await createBranch(user, trip.id);
    await castVote(user, optionA);
    await deleteRecord(user, 'options', optionA);

    await createRecord(user, `/trips/${trip.id}/options`, optionA);

    expect(await countVotes(optionA)).toBe(1);
  });
});
