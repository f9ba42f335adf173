import { describe, expect, it } from 'vitest';
import { evaluationCases } from '../../bench/ai/evaluationCases.js';
import { runCase } from '../../bench/ai/runCase.js';
import { createSampleModel } from '../../dev/sampleAi/sampleModel.js';
import { sampleSearch } from '../../dev/sampleAi/sampleSearch.js';
import { kyotoTrip } from '../../dev/sampleData/kyoto.js';
import { seedDatabase } from '../../dev/sampleData/seedDatabase.js';
import { listDates } from '../../src/calendarDates.js';
import type { DraftResult } from '../../src/modules/ai/schemas.js';
import { buildDefaultReply, createFakeItineraryModel } from '../fakes/fakeItineraryModel.js';
import { getSnapshot } from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';
import { buildDraftRequest, listTitles } from './factories.js';

const sampleModel = createSampleModel(0);
const server = await startTestServer({ itineraryModel: sampleModel, webSearch: sampleSearch });
await seedDatabase(server);
const user = await server.createMember(kyotoTrip.fields.id);

async function requestDraft(fields: object): Promise<DraftResult> {
  return (await user.post('/ai/drafts', buildDraftRequest(fields))).body.result;
}

describe('the evaluation', () => {
  it.each(evaluationCases)('passes the sample model without repair: $name', async (evaluationCase) => {
    expect(await runCase(evaluationCase, sampleModel, sampleSearch)).toMatchObject({
      error: null,
      initialRules: [],
    });
  });

  it('tells a repaired reply from a valid one', async () => {
    const model = createFakeItineraryModel();
    model.setReplies('outline', 'not JSON', buildDefaultReply);

    expect(await runCase(evaluationCases[0]!, model, null)).toMatchObject({
      passesBeforeRepair: false,
      passesAfterRepair: true,
      initialRules: ['schema'],
    });
  });
});

describe('a sample draft', () => {
  it('says that it is a sample', async () => {
    expect((await requestDraft({})).isSample).toBe(true);
  });

  it('follows the interests', async () => {
    expect(listTitles((await requestDraft({ interests: ['art'] })).items)).toContain('Kyoto National Museum');
  });

  it('follows the notes', async () => {
    expect((await requestDraft({ notes: 'No early starts' })).items[0]!.startAt).toBe(
      '2027-04-05T01:30:00.000Z',
    );
  });

  it('prices for the party in the requested currency', async () => {
    const { items } = await requestDraft({ currency: 'EUR', partySize: 3 });

    expect(items[1]).toMatchObject({ title: 'Kiyomizu-dera', costMinor: 900 });
  });

  it('fills 60 packed days anywhere with 7 stops and a ride each', async () => {
    const { items, branches } = await requestDraft({
      destination: 'Nuuk',
      pace: 'packed',
      endDate: '2027-06-03',
    });

    expect(items.filter(({ optionId }) => optionId === null).length + branches.length).toBe(480);
  });
});

it.each(['rain', 'slower', 'cheaper', 'quiet'])(
  'every day of the sample Kyoto trip gets a %s plan',
  async (type) => {
    const { trip } = await getSnapshot(user, kyotoTrip.fields.id);

    for (const day of listDates(trip.startDate, trip.endDate)) {
      const { body: job } = await user.post('/ai/alternatives', {
        tripId: trip.id,
        day,
        type,
        target: { type: 'wholeDay' },
      });
      expect(job, day).toMatchObject({ status: 'done', error: null });
    }
  },
);
