import { beforeEach, expect, it } from 'vitest';
import type { AlternativeJob } from '../../src/modules/ai/schemas.js';
import { startTestServer } from '../support/testServer.js';
import {
  buildAlternative,
  buildAlternativeItem,
  buildBranch,
  buildItem,
  createAiTrip,
  DAY,
  listTitles,
} from './factories.js';

const NEXT_DAY_NOON = '2027-04-06T03:00:00.000Z';

const server = await startTestServer();
const model = server.itineraryModel;
const user = await server.createUser();

const museum = buildAlternativeItem('Museum', '09:00-11:00');

beforeEach(() => model.reset());

function buildDayWithTrain(times: string, fields: object = {}) {
  return [buildItem('Temple', '09:00-11:00'), buildItem('Train', times, { kind: 'transport', ...fields })];
}

function buildProposedTrain(times: string) {
  return buildAlternativeItem('Train', times, { kind: 'transport' });
}

async function requestProposedItems(nodes: Parameters<typeof createAiTrip>[2]) {
  const { trip } = await createAiTrip(server.database, user, nodes);
  const job: AlternativeJob = (
    await user.post('/ai/alternatives', { tripId: trip.id, day: DAY, type: 'rain' })
  ).body;
  return job.result?.proposals[0]?.items ?? [];
}

it("keeps a range's night train, with its end on the next date", async () => {
  const items = await requestProposedItems(buildDayWithTrain('21:00', { endAt: NEXT_DAY_NOON }));

  expect(items.at(-1)).toMatchObject({ title: 'Train', endAt: NEXT_DAY_NOON });
});

it("keeps an option's night train", async () => {
  const branch = buildBranch('Last day', [buildDayWithTrain('21:00', { endAt: NEXT_DAY_NOON })]);

  const items = await requestProposedItems([branch]);

  expect(items.at(-1)).toMatchObject({ title: 'Train', endAt: NEXT_DAY_NOON });
});

it('keeps a journey of several days', async () => {
  const endAt = '2027-04-07T13:00:00.000Z';

  const items = await requestProposedItems(buildDayWithTrain('21:00', { endAt }));

  expect(items.at(-1)?.endAt).toBe(endAt);
});

it('keeps a same-day journey of more than 12 hours', async () => {
  const items = await requestProposedItems(buildDayWithTrain('11:15-23:45'));

  expect(items.at(-1)?.endAt).toBe('2027-04-05T14:45:00.000Z');
});

it("keeps a journey's time zone of arrival", async () => {
  const items = await requestProposedItems(buildDayWithTrain('13:00-19:00', { endTimeZone: 'Asia/Bangkok' }));

  expect(items.at(-1)?.endTimeZone).toBe('Asia/Bangkok');
});

it.each([
  ['omits the night train', [museum]],
  ['shortens the night train to the window', [museum, buildProposedTrain('21:00-05:00')]],
  [
    'has a stop during the night train',
    [buildProposedTrain('21:00-12:00'), buildAlternativeItem('Bar', '22:00-23:00')],
  ],
])('repairs a plan that %s', async (_name, invalidItems) => {
  const validReply = buildAlternative(museum, buildProposedTrain('21:00-12:00'));
  model.setReplies('alternative', buildAlternative(...invalidItems), validReply);

  const items = await requestProposedItems(buildDayWithTrain('21:00', { endAt: NEXT_DAY_NOON }));

  expect(model.requests).toHaveLength(2);
  expect(listTitles(items)).toEqual(['Museum', 'Train']);
});
