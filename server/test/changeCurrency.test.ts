import { describe, expect, it } from 'vitest';
import { buildItemInput, createItem, createRecord, createTrip, getSnapshot } from './support/factories.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const user = await server.createUser();

function changeCurrency(tripId: string, currency: string) {
  return user.post(`/trips/${tripId}/change-currency`, { currency });
}

describe('POST /trips/:tripId/change-currency', () => {
  it.each([
    [4000, 'EUR', 40, 'JPY'],
    [1249, 'EUR', 12, 'JPY'],
    [1250, 'EUR', 13, 'JPY'],
    [1250, 'EUR', 1250, 'USD'],
    [15, 'JPY', 15_000, 'KWD'],
    [0, 'EUR', 0, 'JPY'],
    [null, 'EUR', null, 'JPY'],
  ])(
    'turns %s minor units of %s into %s of %s',
    async (amountMinor, oldCurrency, expectedMinor, currency) => {
      const trip = await createTrip(user, { currency: oldCurrency, budgetMinor: amountMinor });
      await createItem(user, trip.id, { costMinor: amountMinor });
      await createRecord(user, `/trips/${trip.id}/cost-lines`, { label: 'Visa', amountMinor });

      await changeCurrency(trip.id, currency);

      expect(await getSnapshot(user, trip.id)).toMatchObject({
        trip: { currency, budgetMinor: expectedMinor },
        items: [{ costMinor: expectedMinor }],
        costLines: [{ amountMinor: expectedMinor }],
      });
    },
  );

  it('refuses a change that would take an amount past the limit', async () => {
    const trip = await createTrip(user, { currency: 'JPY' });
    await createItem(user, trip.id, { costMinor: 100_000_000_000 });

    expect(await changeCurrency(trip.id, 'EUR')).toMatchObject({
      status: 422,
      body: { code: 'amount_too_large' },
    });
  });
});

describe('the Trip-Currency header', () => {
  it('refuses an amount that was queued in the previous currency', async () => {
    const trip = await createTrip(user, { currency: 'EUR' });
    await changeCurrency(trip.id, 'JPY');

    const response = await user.post(`/trips/${trip.id}/items`, buildItemInput({ costMinor: 4000 }), {
      'Trip-Currency': 'EUR',
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'currency_changed' } });
  });

  it("accepts an amount in the trip's currency", async () => {
    const trip = await createTrip(user, { currency: 'EUR' });

    const response = await user.post(`/trips/${trip.id}/items`, buildItemInput({ costMinor: 4000 }), {
      'Trip-Currency': 'EUR',
    });

    expect(response.status).toBe(201);
  });
});
