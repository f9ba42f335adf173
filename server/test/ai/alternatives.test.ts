import { beforeEach, describe, expect, it } from 'vitest';
import type { AlternativeProposal } from '../../src/modules/ai/schemas.js';
import { getPromptData } from '../fakes/fakeItineraryModel.js';
import { createTrip } from '../support/factories.js';
import { startTestServer, type TestUser } from '../support/testServer.js';
import { buildBranch, buildDraftRequest, buildItem, createAiTrip, DAY } from './factories.js';

const server = await startTestServer();
const model = server.itineraryModel;
let user: TestUser;

beforeEach(async () => {
  model.reset();
  user = await server.createUser();
});

async function requestAlternative(nodes: Parameters<typeof createAiTrip>[2], fields: object = {}) {
  const { trip } = await createAiTrip(server.database, user, nodes);
  return user.post('/ai/alternatives', { tripId: trip.id, day: DAY, type: 'rain', ...fields });
}

async function getTargets(...parameters: Parameters<typeof requestAlternative>) {
  const { body } = await requestAlternative(...parameters);
  return body.result.proposals.map(({ target }: AlternativeProposal) => target);
}

describe('targets', () => {
  it('leaves the free parts out of a cheaper whole day', async () => {
    const branch = buildBranch('Morning', [[buildItem('Temple', '09:00-10:00')]]);

    const targets = await getTargets([branch, buildItem('Park', '14:00-15:00', { costMinor: 0 })], {
      type: 'cheaper',
      target: { type: 'wholeDay' },
    });

    expect(targets).toEqual([{ type: 'branch', branchId: branch.id }]);
  });

  it('gives no times to the alternatives of a whole day that has none', async () => {
    const nodes = [
      buildItem('Temple', null),
      buildBranch('Lunch', [[buildItem('Ramen', null)]]),
      buildItem('Park', null),
    ];

    const { body: job } = await requestAlternative(nodes, { target: { type: 'wholeDay' } });

    expect(job.result.proposals).toMatchObject(Array(3).fill({ items: [{ startAt: null, endAt: null }] }));
  });

  it('refuses a range of items that are not adjacent', async () => {
    const items = ['Temple', 'Park', 'Zoo'].map((title) => buildItem(title, null));

    const response = await requestAlternative(items, {
      target: { type: 'itemRange', itemIds: [items[0]!.id, items[2]!.id] },
    });

    expect(response.body.code).toBe('ai_target_changed');
  });

  it.each([
    ['ai_target_free', 'cheaper', [buildItem('Park', '09:00-10:00', { costMinor: 0 })]],
    ['ai_target_unpriced', 'cheaper', [buildItem('Park', '09:00-10:00', { costMinor: null })]],
    ['ai_no_target', 'rain', [buildItem('Inn', null, { kind: 'stay' })]],
    ['too_many_options', 'rain', [buildBranch('Dinner', Array(12).fill([]))]],
    ['ai_target_too_large', 'rain', Array.from({ length: 41 }, () => buildItem('Stop', null))],
    [
      'ai_target_too_short',
      'rain',
      [buildItem('Temple', '09:00-10:00'), buildBranch('Snack', [[]]), buildItem('Park', '10:00-11:00')],
    ],
  ])('answers %s with no model call', async (code, type, nodes) => {
    expect((await requestAlternative(nodes, { type })).body.code).toBe(code);
    expect(model.requests).toEqual([]);
  });
});

describe('the prompt', () => {
  it('holds the time window and the neighbouring items', async () => {
    await requestAlternative([
      buildItem('Breakfast', '08:00-08:45'),
      buildBranch('Morning', [[buildItem('Temple', '09:15-12:00')]]),
      buildItem('Lunch', '12:30-13:30'),
    ]);

    expect(getPromptData(model.requests[0]!)).toMatchObject({
      window: { start: '08:45', end: '12:30' },
      previousItem: { title: 'Breakfast' },
      nextItem: { title: 'Lunch' },
    });
  });

  it('gives times in the zone of arrival after a flight', async () => {
    const flight = buildItem('Flight', '08:00-14:00', { kind: 'transport', timeZone: 'Asia/Singapore' });

    await requestAlternative([flight, buildItem('Temple', '16:00-17:00')]);

    expect(getPromptData(model.requests[0]!).currentPlan.items[1].time).toEqual({
      start: '16:00',
      end: '17:00',
    });
  });

  it('ends the window at the latest overnight time if the plan runs into the next day', async () => {
    const nightTrain = buildItem('Night train', '21:00-22:00', {
      kind: 'transport',
      endAt: '2027-04-06T03:00:00.000Z',
    });

    await requestAlternative([buildItem('Temple', '09:00-11:00'), nightTrain]);

    expect(getPromptData(model.requests[0]!).window).toEqual({ start: '07:00', end: '05:00' });
  });

  it('gives the targets of a whole day windows that do not overlap', async () => {
    await requestAlternative(
      [buildBranch('Morning', [[buildItem('Temple', '09:00-11:00')]]), buildItem('Park', '12:00-13:00')],
      { target: { type: 'wholeDay' } },
    );

    expect(model.requests.slice(0, 2).map((request) => getPromptData(request).window)).toEqual([
      { start: '07:00', end: '11:30' },
      { start: '11:30', end: '15:00' },
    ]);
  });

  it("holds the existing options and the other days' sights", async () => {
    await requestAlternative([
      buildBranch('Morning', [[buildItem('Temple', '09:00-11:00')], [buildItem('Park', '09:00-11:00')]]),
      buildItem('Castle', null, { day: '2027-04-06' }),
    ]);

    expect(getPromptData(model.requests[0]!)).toMatchObject({
      existingOptions: [{ itemTitles: ['Temple'] }, { itemTitles: ['Park'] }],
      excludedSights: ['Castle'],
    });
  });

  it('compares a cheaper plan with the cheapest option of an undecided branch', async () => {
    const options = [
      [buildItem('Kaiseki', '19:00-21:00', { costMinor: 9000 })],
      [buildItem('Ramen', '19:00-20:00', { costMinor: 1200 })],
    ];

    await requestAlternative([buildBranch('Dinner', options, { isDecided: false })], { type: 'cheaper' });

    expect(getPromptData(model.requests[0]!).currentPlan.cost).toBe(1200);
  });

  it("holds the draft's preferences, for any member", async () => {
    const preferences = { interests: ['art'], pace: 'packed', notes: 'Vegetarian' };
    const { body: job } = await user.post('/ai/drafts', buildDraftRequest(preferences));
    const { trip } = (await user.post(`/ai/jobs/${job.id}/accept`)).body;
    const member = await server.createMember(trip.id);

    await member.post('/ai/alternatives', { tripId: trip.id, day: DAY, type: 'quiet' });

    expect(getPromptData(model.getRequests('alternative')[0]!).trip).toMatchObject(preferences);
  });

  it("holds no reservation code, note, link or member's name or email", async () => {
    const secrets = {
      reservationCode: 'QX7L2P',
      notes: 'Door code 4711',
      links: ['https://booking.example/secret'],
    };

    await requestAlternative([
      buildBranch('Morning', [[buildItem('Temple', '09:00-11:00', secrets)]]),
      buildItem('Lunch', '12:00-13:00', secrets),
    ]);

    expect(JSON.stringify(model.requests[0]!.messages)).not.toMatch(
      /QX7L2P|4711|booking\.example|Mia|@example/,
    );
  });
});

describe('access', () => {
  it('answers 403 for a trip that AI did not create', async () => {
    const trip = await createTrip(user);

    const response = await user.post('/ai/alternatives', {
      tripId: trip.id,
      day: trip.startDate,
      type: 'rain',
    });

    expect(response).toMatchObject({ status: 403, body: { code: 'ai_trip_required' } });
  });

  it("no longer shows a removed member their job, which quotes the trip's plan", async () => {
    const { trip } = await createAiTrip(server.database, user, [buildItem('Temple', '09:00-11:00')]);
    const member = await server.createMember(trip.id);
    const { body: job } = await member.post('/ai/alternatives', { tripId: trip.id, day: DAY, type: 'rain' });

    await user.delete(`/trips/${trip.id}/members/${member.id}`);

    expect((await member.get(`/ai/jobs/${job.id}`)).body.code).toBe('trip_not_found');
  });

  it('answers 404 to a non-member', async () => {
    const { trip } = await createAiTrip(server.database, user, [buildItem('Temple', '09:00-11:00')]);
    const nonMember = await server.createUser();

    expect(
      (await nonMember.post('/ai/alternatives', { tripId: trip.id, day: DAY, type: 'rain' })).status,
    ).toBe(404);
  });
});
