import { buildAlbumEntry, buildPhrase, buildTodo } from '../../../test/factories';
import { buildPlan } from '../../../test/planFactories';
import { buildCollection } from './buildCollection';
import { getUnchosenStatus } from './sources';
import type { DerivedEntry } from './types';

function listValues(entries: DerivedEntry[]) {
  return entries.map(({ value }) => value);
}

it("lists an item's links, and those in its notes once", () => {
  const timeline = buildPlan([
    { links: ['https://a.example/'], notes: 'See https://a.example and (https://b.example/menu).' },
  ]);

  expect(listValues(buildCollection(timeline).links)).toEqual([
    'https://a.example/',
    'https://b.example/menu',
  ]);
});

it('names a place that has only coordinates by its item', () => {
  const timeline = buildPlan([{ placeName: 'Tiergarten' }, { title: 'Picnic', lat: 52.5, lon: 13.4 }, {}]);

  expect(listValues(buildCollection(timeline).places)).toEqual(['Tiergarten', 'Picnic']);
});

it('lists the notes of options, items and album entries, but not captions', () => {
  const timeline = buildPlan([
    { options: [{ name: 'Ramen', notes: 'Cheap', items: [{ notes: 'Cash only' }] }] },
  ]);
  const albumEntries = [
    buildAlbumEntry({ text: 'Worth it' }),
    buildAlbumEntry({ type: 'photo', text: 'Us' }),
  ];

  expect(listValues(buildCollection(timeline, albumEntries).notes)).toEqual([
    'Cheap',
    'Cash only',
    'Worth it',
  ]);
});

it('lists the photos of items and of the album', () => {
  const timeline = buildPlan([{ photoIds: ['ticket', 'map'] }]);
  const albumEntries = [buildAlbumEntry({ type: 'photo', photoId: 'sunset' })];

  expect(listValues(buildCollection(timeline, albumEntries).images)).toEqual(['ticket', 'map', 'sunset']);
});

it('orders entries by date, with undated album entries last', () => {
  const timeline = buildPlan([{ notes: 'Day 2 plan', day: '2027-04-06' }, { notes: 'Day 1 plan' }]);
  const albumEntries = [
    buildAlbumEntry({ text: 'Undated', day: null }),
    buildAlbumEntry({ text: 'Day 1 album' }),
  ];

  expect(listValues(buildCollection(timeline, albumEntries).notes)).toEqual([
    'Day 1 plan',
    'Day 1 album',
    'Day 2 plan',
    'Undated',
  ]);
});

it('lists a stay of several nights once', () => {
  const times = { startAt: '2027-04-05T13:00:00.000Z', endAt: '2027-04-07T09:00:00.000Z' };
  const timeline = buildPlan([{ kind: 'stay', placeName: 'Hotel Adlon', ...times }]);

  expect(listValues(buildCollection(timeline).places)).toEqual(['Hotel Adlon']);
});

it.each([
  { isChosen: true, expected: [null, null, 'notChosen'] },
  { isChosen: false, expected: [null, 'undecided', 'undecided'] },
])('marks unchosen options when the first has isChosen $isChosen', ({ isChosen, expected }) => {
  const items = [{ placeName: 'Mitte' }];
  const timeline = buildPlan([
    ...items,
    {
      options: [
        { name: 'Ramen', items, isChosen },
        { name: 'Steak', items },
      ],
    },
  ]);

  const { places } = buildCollection(timeline);

  expect(places.map(({ source }) => getUnchosenStatus(source))).toEqual(expected);
});

it("resolves a to-do's linked item", () => {
  const todos = [buildTodo({ itemId: 'museum' }), buildTodo()];
  const timeline = buildPlan([{ id: 'museum', day: '2027-04-06' }], { todos });

  expect(buildCollection(timeline).todos).toMatchObject([
    { source: { id: 'museum', date: '2027-04-06' } },
    { source: null },
  ]);
});

it("lists private phrases after the trip's", () => {
  const tripPhrase = buildPhrase();
  const privatePhrase = buildPhrase({ tripId: null });
  const timeline = buildPlan([], { phrases: [tripPhrase] });

  expect(buildCollection(timeline, [], [privatePhrase]).phrases).toEqual([tripPhrase, privatePhrase]);
});
