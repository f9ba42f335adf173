import type { Item } from '@/api/types';

import { buildItem } from '../../../test/factories';
import { mergeFields } from './mergeFields';

const base = buildItem({
  startAt: '2027-04-05T08:00:00.000Z',
  endAt: '2027-04-05T12:00:00.000Z',
  placeName: 'Museum Island',
  lat: 52.52,
  lon: 13.4,
  links: ['https://a.example', 'https://b.example'],
});

function mergeItem(ownFields: Partial<Item>, otherFields: Partial<Item>) {
  return mergeFields('items', base, ownFields, { ...base, ...otherFields });
}

it('replaces nothing when the members changed different fields', () => {
  expect(mergeItem({ title: 'Gallery' }, { costMinor: 500 })).toEqual({
    fields: { title: 'Gallery' },
    replacedFields: {},
  });
});

it('replaces nothing when both members set the same value', () => {
  expect(mergeItem({ done: true }, { done: true }).replacedFields).toEqual({});
});

it('does not count whitespace that the server trimmed as a change', () => {
  expect(
    mergeFields('items', { title: 'Museum ' }, { title: 'Gallery' }, { title: 'Museum' }).replacedFields,
  ).toEqual({});
});

it('never combines the start of one member with the end of another', () => {
  const merge = mergeItem({ startAt: '2027-04-05T11:00:00.000Z' }, { endAt: '2027-04-05T09:00:00.000Z' });

  expect(merge).toMatchObject({
    fields: { startAt: '2027-04-05T11:00:00.000Z', endAt: '2027-04-05T12:00:00.000Z' },
    replacedFields: { startAt: '2027-04-05T08:00:00.000Z', endAt: '2027-04-05T09:00:00.000Z' },
  });
});

it('keeps a place name with its own coordinates', () => {
  const merge = mergeItem({ placeName: 'Museumsinsel' }, { placeName: 'Zoo', lat: 52.51, lon: 13.34 });

  expect(merge.fields).toEqual({ placeName: 'Museumsinsel', lat: 52.52, lon: 13.4 });
});

it('merges the added and removed links of both members', () => {
  const merge = mergeItem(
    { links: ['https://b.example', 'https://own.example'] },
    { links: ['https://a.example', 'https://other.example'] },
  );

  expect(merge).toEqual({
    fields: { links: ['https://own.example', 'https://other.example'] },
    replacedFields: {},
  });
});

it('keeps the photos that both members added', () => {
  expect(mergeItem({ photoIds: ['own'] }, { photoIds: ['other'] }).fields).toEqual({
    photoIds: ['own', 'other'],
  });
});

it('drops a reorder of an item that another member moved to another day', () => {
  expect(mergeItem({ sortIndex: 512 }, { day: '2027-04-06', sortIndex: 4096 }).fields).toEqual({
    sortIndex: 4096,
  });
});
