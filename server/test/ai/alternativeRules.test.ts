import { beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import {
  buildAlternative,
  buildAlternativeItem as buildStop,
  buildBranch,
  buildItem,
  createAiTrip,
  DAY,
  listTitles,
} from './factories.js';

const server = await startTestServer();
const model = server.itineraryModel;
const user = await server.createUser();

// The window is 08:30-12:30. The current plan has two stops that take 150 minutes and cost 2,000.
const { trip } = await createAiTrip(server.database, user, [
  buildItem('Train', '08:00-08:30', { kind: 'transport' }),
  buildBranch('Morning', [
    [buildItem('Temple', '09:00-10:00'), buildItem('Garden', '10:30-12:00')],
    [buildItem('Aquarium', '09:00-11:00')],
  ]),
  buildItem('Castle', '12:30-14:00'),
]);

beforeEach(() => model.reset());

async function requestAlternative(type: string, ...replies: object[][]) {
  model.setReplies('alternative', ...replies.map((items) => buildAlternative(...items)));
  return (await user.post('/ai/alternatives', { tripId: trip.id, day: DAY, type })).body;
}

it.each([
  [
    'rain',
    'indoor stops and outdoor transport',
    [
      buildStop('Walk', '08:30-09:00', { kind: 'transport', isIndoor: false }),
      buildStop('Museum', '09:00-12:30'),
    ],
  ],
  ['slower', 'fewer stops', [buildStop('Garden', '09:30-12:30')]],
  [
    'slower',
    'as many stops and more free time',
    [buildStop('Temple', '09:30-10:15'), buildStop('Café', '11:00-12:00')],
  ],
  ['cheaper', 'a saving of one minor unit', [buildStop('Museum', '09:00-11:00', { cost: 1999 })]],
  ['quiet', 'another venue', [buildStop('Temple', '09:00-10:00'), buildStop('Moss garden', '10:30-12:00')]],
  [
    'quiet',
    'the same venues at other hours',
    [buildStop('Garden', '08:30-10:00'), buildStop('Temple', '11:00-12:00')],
  ],
])('accepts a %s plan with %s', async (type, _name, items) => {
  expect((await requestAlternative(type, items)).status).toBe('done');
  expect(model.requests).toHaveLength(1);
});

it.each([
  ['rain', 'an outdoor stop', [buildStop('Park', '09:00-11:00', { isIndoor: false })], 'is outdoors'],
  [
    'slower',
    'as many stops in as much time',
    [buildStop('Museum', '09:00-10:00'), buildStop('Café', '10:30-12:00')],
    'not slower',
  ],
  [
    'slower',
    'more, shorter stops',
    [buildStop('Museum', '09:00-09:20'), buildStop('Café', '10:00-10:20'), buildStop('Shop', '11:00-11:20')],
    'not slower',
  ],
  [
    'cheaper',
    'the same cost',
    [buildStop('Museum', '09:00-11:00', { cost: 2000 })],
    'must cost less than 2000',
  ],
  [
    'cheaper',
    'a cost that rounds to the same',
    [buildStop('Museum', '09:00-11:00', { cost: 1999.6 })],
    'must cost less than 2000',
  ],
  ['cheaper', 'a missing amount', [buildStop('Museum', '09:00-11:00', { cost: null })], 'needs a cost'],
  ['quiet', 'the same venue at the same hour', [buildStop('The temple', '09:15-10:15')], 'Change a place'],
  ['rain', 'the items of an existing option', [buildStop('Aquarium', '09:15-11:00')], 'is the same as'],
])('fails a %s plan with %s after two repairs', async (type, _name, items, expectedRepair) => {
  expect(await requestAlternative(type, items)).toMatchObject({
    status: 'failed',
    error: 'no_alternative_found',
  });
  expect(model.requests[2]!.messages.at(-1)!.content).toContain(expectedRepair);
});

it.each([
  ['starts before its window', [buildStop('Gallery', '08:15-10:00')], 'between 08:30 and 12:30'],
  ['ends after its window', [buildStop('Gallery', '11:00-12:45')], 'between 08:30 and 12:30'],
  [
    'overlaps itself',
    [buildStop('Gallery', '09:00-11:00'), buildStop('Café', '10:30-11:30')],
    'before the previous entry ends',
  ],
  ['repeats a sight of the trip', [buildStop('Castle', '09:00-11:00')], 'already in the trip'],
])('repairs a plan that %s', async (_name, items, expectedRepair) => {
  const job = await requestAlternative('rain', items, [buildStop('Museum', '09:00-11:00')]);

  expect(model.requests[1]!.messages.at(-1)!.content).toContain(expectedRepair);
  expect(listTitles(job.result.proposals[0].items)).toEqual(['Museum']);
});

it("stores each item's reason as its notes", async () => {
  const job = await requestAlternative('rain', [
    buildStop('Museum', '09:00-11:00', { reason: 'Dry and close by.' }),
  ]);

  expect(job.result.proposals[0].items[0].notes).toBe('Dry and close by.');
});
