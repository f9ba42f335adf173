import { describe, expect, it } from 'vitest';
import {
  createBranch,
  createItem,
  createRecord,
  createTrip,
  getSnapshot,
  updateRecord,
} from './support/factories.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const user = await server.createUser();

function createMarchTrip() {
  return createTrip(user, { startDate: '2027-03-01', endDate: '2027-03-10' });
}

function shiftDates(tripId: string, startDate: string, endDate?: string) {
  return user.post(`/trips/${tripId}/shift-dates`, { startDate, endDate });
}

/** Creates an item on March 1 in Berlin, moves its trip to `startDate` and returns the moved item. */
async function shiftItem(fields: object, startDate: string) {
  const trip = await createMarchTrip();
  await createItem(user, trip.id, { day: '2027-03-01', timeZone: 'Europe/Berlin', ...fields });
  await shiftDates(trip.id, startDate);
  return (await getSnapshot(user, trip.id)).items[0];
}

// Berlin's clocks go from 02:00 to 03:00 on March 28, 2027.
describe('POST /trips/:tripId/shift-dates', () => {
  it("keeps the trip's length", async () => {
    const trip = await createMarchTrip();

    expect((await shiftDates(trip.id, '2027-03-25')).body).toMatchObject({
      startDate: '2027-03-25',
      endDate: '2027-04-03',
    });
  });

  it('takes a new end date', async () => {
    const trip = await createMarchTrip();

    expect((await shiftDates(trip.id, '2027-03-25', '2027-03-27')).body.endDate).toBe('2027-03-27');
  });

  it('keeps 09:00 in Berlin across the clock change', async () => {
    const item = await shiftItem({ startAt: '2027-03-01T08:00:00.000Z' }, '2027-03-29');

    expect(item).toMatchObject({ day: '2027-03-29', startAt: '2027-03-29T07:00:00.000Z' });
  });

  it("keeps a flight's arrival time in the arrival zone", async () => {
    const flight = {
      startAt: '2027-03-01T10:00:00.000Z',
      endAt: '2027-03-02T01:30:00.000Z',
      endTimeZone: 'Asia/Tokyo',
    };

    expect((await shiftItem(flight, '2027-03-29'))?.endAt).toBe('2027-03-30T01:30:00.000Z');
  });

  it('keeps the duration of an item that lands in the skipped hour', async () => {
    const item = await shiftItem(
      { startAt: '2027-03-01T01:30:00.000Z', endAt: '2027-03-01T02:15:00.000Z' },
      '2027-03-28',
    );

    expect(item).toMatchObject({ startAt: '2027-03-28T01:30:00.000Z', endAt: '2027-03-28T02:15:00.000Z' });
  });

  it('moves an item without a time to an earlier date', async () => {
    expect(await shiftItem({}, '2027-02-20')).toMatchObject({
      day: '2027-02-20',
      startAt: null,
      endAt: null,
    });
  });

  it('moves branches and dated cost lines', async () => {
    const trip = await createMarchTrip();
    await createBranch(user, trip.id, { day: '2027-03-02' });
    await createRecord(user, `/trips/${trip.id}/cost-lines`, { label: 'City tax', date: '2027-03-03' });

    await shiftDates(trip.id, '2027-03-11');

    expect(await getSnapshot(user, trip.id)).toMatchObject({
      branches: [{ day: '2027-03-12' }],
      costLines: [{ date: '2027-03-13' }],
    });
  });

  it('makes an edit that was queued for the old dates stale', async () => {
    const trip = await createMarchTrip();
    const item = await createItem(user, trip.id);
    await shiftDates(trip.id, '2027-03-25');

    const response = await updateRecord(user, 'items', item, { day: '2027-03-02' });

    expect(response.body.code).toBe('stale_write');
  });

  it('moves nothing further when it is repeated', async () => {
    const trip = await createMarchTrip();
    await createItem(user, trip.id, { day: '2027-03-01' });
    await shiftDates(trip.id, '2027-03-25');

    await shiftDates(trip.id, '2027-03-25');

    expect((await getSnapshot(user, trip.id)).items).toMatchObject([{ day: '2027-03-25' }]);
  });

  it('refuses to move a record past the last supported year', async () => {
    const trip = await createMarchTrip();
    await createItem(user, trip.id, { day: '2999-12-31' });

    expect(await shiftDates(trip.id, '2027-03-02')).toMatchObject({
      status: 400,
      body: { field: 'startDate' },
    });
  });
});
