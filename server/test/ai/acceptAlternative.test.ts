import { beforeEach, expect, it } from 'vitest';
import type { TripSnapshot } from '../../src/modules/trips/schemas.js';
import { getSnapshot } from '../support/factories.js';
import { startTestServer, type TestUser } from '../support/testServer.js';
import { buildBranch, buildItem, createAiTrip, DAY } from './factories.js';

const server = await startTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await server.createUser();
});

function buildMorningBranch(options?: { isDecided: boolean }) {
  return buildBranch(
    'Morning',
    [[buildItem('Temple', '09:00-10:00'), buildItem('Garden', '10:30-12:00')]],
    options,
  );
}

async function generateAlternative(nodes: Parameters<typeof createAiTrip>[2], fields: object = {}) {
  const snapshot = await createAiTrip(server.database, user, nodes);
  const tripId = snapshot.trip.id;
  const { body: job } = await user.post('/ai/alternatives', { tripId, day: DAY, type: 'rain', ...fields });
  return { snapshot, tripId, acceptJob: () => user.post(`/ai/jobs/${job.id}/accept`) };
}

async function acceptAlternative(
  ...parameters: Parameters<typeof generateAlternative>
): Promise<TripSnapshot> {
  const { acceptJob } = await generateAlternative(...parameters);
  return (await acceptJob()).body;
}

it('writes nothing before Accept', async () => {
  const { snapshot, tripId } = await generateAlternative([buildMorningBranch()]);

  expect(await getSnapshot(user, tripId)).toEqual(snapshot);
});

it.each([
  ['rain', 'ai_rain'],
  ['slower', 'ai_slow'],
  ['cheaper', 'ai_cheap'],
  ['quiet', 'ai_quiet'],
])('adds a last option tagged %s with source %s', async (type, source) => {
  const branch = buildMorningBranch();

  const { options } = await acceptAlternative([branch], { type });

  expect(options).toMatchObject([{ source: 'manual' }, { branchId: branch.id, source, tag: type }]);
});

it.each([true, false])('leaves the choice as it was (isDecided: %s)', async (isDecided) => {
  const branch = buildMorningBranch({ isDecided });

  expect((await acceptAlternative([branch])).branches).toMatchObject([
    { chosenOptionId: branch.chosenOptionId },
  ]);
});

it('makes a range the chosen option A of a new branch, with every field kept and no empty option', async () => {
  const temple = buildItem('Temple', '09:00-10:00', {
    notes: 'North gate',
    links: ['https://temple.example/'],
  });

  const { branches, options, items } = await acceptAlternative([temple]);

  expect(options).toMatchObject([{ id: branches[0]!.chosenOptionId, name: 'A' }, { source: 'ai_rain' }]);
  expect(items.find(({ id }) => id === temple.id)).toMatchObject({ ...temple, optionId: options[0]!.id });
});

it('adds the first option of a branch that has none yet', async () => {
  const { options } = await acceptAlternative([buildBranch('Morning', [], { isDecided: false })]);

  expect(options).toMatchObject([{ source: 'ai_rain', sortIndex: 1024 }]);
});

it('adds one option to each target of a whole day', async () => {
  const { branches, options } = await acceptAlternative(
    [buildMorningBranch(), buildItem('Park', '14:00-16:00')],
    { target: { type: 'wholeDay' } },
  );

  const rainOptions = options.filter(({ tag }) => tag === 'rain');
  expect(branches.map(({ label }) => label)).toEqual(['Morning', 'Afternoon']);
  expect(rainOptions.map(({ branchId }) => branchId).sort()).toEqual(branches.map(({ id }) => id).sort());
});

it('adds the option once for concurrent accepts', async () => {
  const { acceptJob } = await generateAlternative([buildItem('Temple', '09:00-10:00')]);

  const responses = await Promise.all([acceptJob(), acceptJob(), acceptJob()]);

  expect(responses.map(({ body }) => body.options.length)).toEqual([2, 2, 2]);
});

it('keeps an edit that was made to the range meanwhile', async () => {
  const { snapshot, tripId, acceptJob } = await generateAlternative([buildItem('Temple', '09:00-10:00')]);
  const { id, updatedAt } = snapshot.items[0]!;
  await user.patch(`/trips/${tripId}/items/${id}`, { updatedAt, title: 'Golden temple' });

  expect((await acceptJob()).body.items).toContainEqual(
    expect.objectContaining({ id, title: 'Golden temple' }),
  );
});

it.each([
  [
    'an item of a range was deleted',
    ({ trip, items }: TripSnapshot) => {
      const park = items.find(({ title }) => title === 'Park')!;
      return user.delete(`/trips/${trip.id}/items/${park.id}?updatedAt=${park.updatedAt}`);
    },
  ],
  [
    'the dates moved',
    ({ trip }: TripSnapshot) => user.post(`/trips/${trip.id}/shift-dates`, { startDate: '2027-05-01' }),
  ],
  [
    'the currency changed',
    ({ trip }: TripSnapshot) => user.post(`/trips/${trip.id}/change-currency`, { currency: 'EUR' }),
  ],
])('writes nothing if %s', async (_name, changeTrip) => {
  const { snapshot, tripId, acceptJob } = await generateAlternative(
    [buildMorningBranch(), buildItem('Park', '14:00-16:00')],
    { target: { type: 'wholeDay' } },
  );
  await changeTrip(snapshot);
  const changedSnapshot = await getSnapshot(user, tripId);

  expect(await acceptJob()).toMatchObject({ status: 409, body: { code: 'ai_target_changed' } });
  expect(await getSnapshot(user, tripId)).toEqual(changedSnapshot);
});

it('refuses a member who was removed meanwhile', async () => {
  const { trip } = await createAiTrip(server.database, user, [buildMorningBranch()]);
  const member = await server.createMember(trip.id);
  const { body: job } = await member.post('/ai/alternatives', { tripId: trip.id, day: DAY, type: 'rain' });
  await user.delete(`/trips/${trip.id}/members/${member.id}`);

  expect((await member.post(`/ai/jobs/${job.id}/accept`)).body.code).toBe('trip_not_found');
});
