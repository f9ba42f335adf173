import { randomUUID } from 'node:crypto';

import { createFakeKeyValueStore } from '../../../test/fakes/storage';
import { JsonStorage } from './JsonStorage';

const LARGE_TEXT = '京都'.repeat(500_000);

function createStorage() {
  const store = createFakeKeyValueStore();
  return { store, storage: new JsonStorage(store, randomUUID) };
}

it('reads back a 3 MB value from rows of at most 1 MB', async () => {
  const { store, storage } = createStorage();

  await storage.writeValue('trip', LARGE_TEXT);

  expect(await storage.readValues('trip')).toEqual([LARGE_TEXT]);
  expect(Math.max(...[...store.values.values()].map((row) => Buffer.byteLength(row)))).toBeLessThanOrEqual(
    1_000_000,
  );
});

it.each(['', 'a'])('splits no emoji between two rows after the prefix "%s"', async (prefix) => {
  const { store, storage } = createStorage();

  await storage.writeValue('trip', prefix + '🍜'.repeat(200_000));

  expect([...store.values.values()].every((row) => row.isWellFormed())).toBe(true);
});

it('keeps the previous large value when a write is interrupted', async () => {
  const { store, storage } = createStorage();
  await storage.writeValue('trip', LARGE_TEXT);
  jest.spyOn(store, 'setItem').mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(storage.writeValue('trip', `New ${LARGE_TEXT}`)).rejects.toThrow('disk is full');

  expect(await storage.readValue('trip')).toBe(LARGE_TEXT);
});

it('writes a value before it lists the obsolete chunks', async () => {
  const { store, storage } = createStorage();
  const setItem = jest.spyOn(store, 'setItem');
  const getAllKeys = jest.spyOn(store, 'getAllKeys');

  await storage.writeValue('queue', 'edit');

  expect(setItem.mock.invocationCallOrder[0]).toBeLessThan(getAllKeys.mock.invocationCallOrder[0]!);
});

it('removes the chunks of a replaced value', async () => {
  const { store, storage } = createStorage();
  await storage.writeValue('trip', LARGE_TEXT);

  await storage.writeValue('trip', 'small');

  expect([...store.values]).toEqual([['v1/trip', '{"value":"small"}']]);
});

it('writes only the last of several simultaneous values', async () => {
  const { store, storage } = createStorage();
  const setItem = jest.spyOn(store, 'setItem');

  await Promise.all([1, 2, 3].map((count) => storage.writeValue('count', count)));

  expect(setItem.mock.calls).toEqual([['v1/count', '{"value":3}']]);
});

it('does not read a row of another format version', async () => {
  const { store, storage } = createStorage();
  await store.setItem('v2/trip', '{"value":1}');

  expect(await storage.readValues('')).toEqual([]);
});
