import { randomUUID } from 'node:crypto';

import { buildCreateChange, buildDeleteChange } from '@/domain/changes/buildChanges';

import { buildItem, buildMember, buildSnapshot, buildTrip, TRIP_ID, USER_ID } from '../../../test/factories';
import { advanceTime, startEngine } from '../../../test/startEngine';

const PHOTO_ID = '00000000-0000-4000-8000-00000000000a';
const PHOTO_FILE_NAME = `${TRIP_ID}_${PHOTO_ID}.jpg`;
const museum = buildItem({ title: 'Museum', photoIds: [PHOTO_ID] });
const park = buildItem({ title: 'Park' });
const phraseFields = { source: 'Thank you', target: 'Danke', lang: 'de', transliteration: null };

it('opens the trip, phrases and item photos offline ten days later', async () => {
  const phone = await startEngine({ items: [museum] });
  await phone.applyEdit([buildCreateChange('phrases', randomUUID(), phraseFields)]);
  await phone.applyEdit([buildCreateChange('phrases', randomUUID(), phraseFields)], null);
  await phone.setOnline(false);
  jest.setSystemTime(Date.parse('2027-04-03T10:00:00Z'));

  await phone.restart();

  expect(phone.engine.authStore.getState().status).toBe('signedIn');
  expect(phone.getView()).toMatchObject({ items: [museum], phrases: [phraseFields] });
  expect(phone.engine.lists.getRecords('phrases', null)).toMatchObject([phraseFields]);
  expect(Object.keys(phone.engine.photos.store.getState())).toEqual([PHOTO_FILE_NAME]);
});

it('prefetches upcoming trips and not past ones', async () => {
  const phone = await startEngine();
  const trip = buildTrip({ id: randomUUID(), startDate: '2027-01-01', endDate: '2027-01-03' });
  phone.server.seedTrip(buildSnapshot({ trip, members: [buildMember({ tripId: trip.id })] }));

  await phone.restart();

  expect(phone.engine.trips.listSnapshots()).toMatchObject([{ trip: { id: TRIP_ID } }]);
});

it('polls with the stored revision as its ETag', async () => {
  const phone = await startEngine();
  const view = phone.getView();

  await phone.engine.trips.refreshSnapshot(TRIP_ID);

  expect(phone.server.requests.at(-1)?.headers['if-none-match']).toBe('"1"');
  expect(phone.getView()).toBe(view);
});

it('keeps the identity of a record when a poll removes the one before it', async () => {
  const phone = await startEngine({ items: [museum, park] });
  const shownPark = phone.getView()?.items[1];
  phone.server.deleteRecord('items', museum.id);

  await phone.engine.trips.refreshSnapshot(TRIP_ID);

  expect(phone.getView()?.items[0]).toBe(shownPark);
});

it('keeps a stored record listed when an older list response arrives after it', async () => {
  const phone = await startEngine();
  const deliverResponses = phone.server.holdResponses({ method: 'GET', path: '/phrases' });
  await phone.restart();
  await phone.applyEdit([buildCreateChange('phrases', randomUUID(), phraseFields)], null);

  deliverResponses();
  await advanceTime();

  expect(phone.engine.lists.getRecords('phrases', null)).toMatchObject([phraseFields]);
});

it('drops a trip and its photos on the first contact after the user was removed', async () => {
  const phone = await startEngine({ items: [museum] });
  phone.server.removeMember(TRIP_ID, USER_ID);

  await phone.restart();

  expect([...phone.services.keyValueStore.values].flat().join()).not.toContain(TRIP_ID);
  expect(await phone.services.photoFiles.listFileNames()).toEqual([]);
});

it('lists nothing for review when the response to deleting a trip is lost', async () => {
  const phone = await startEngine();
  phone.server.dropNextResponse({ method: 'DELETE' });

  await phone.applyEdit([buildDeleteChange('trips', buildTrip())]);
  await advanceTime(1000);

  expect(phone.getQueue()).toMatchObject({ pending: [], reviews: [] });
  expect(phone.engine.lists.getRecords('trips', null)).toEqual([]);
});

it('lists the trip of a snapshot that an operation returned', async () => {
  const phone = await startEngine();

  phone.engine.trips.storeSnapshot(buildSnapshot({ trip: buildTrip({ id: randomUUID(), title: 'Kyoto' }) }));
  await advanceTime();

  expect(phone.engine.lists.getRecords('trips', null)?.at(-1)).toMatchObject({
    title: 'Kyoto',
    memberCount: 1,
  });
});
