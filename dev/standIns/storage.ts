import { createStore, del, delMany, get, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStore, TokenStore } from '@/services/types';

import { readDeviceSettings, updateDeviceSettings } from './deviceSettings';

export function createTokenStore(deviceId: string): TokenStore {
  return {
    readToken: async () => readDeviceSettings(deviceId).token,
    writeToken: async (token) => updateDeviceSettings(deviceId, { token }),
    deleteToken: async () => updateDeviceSettings(deviceId, { token: null }),
  };
}

/** Uses IndexedDB, because a few long trips exceed the 5 MB of localStorage. */
export function createKeyValueStore(deviceId: string): KeyValueStore {
  const store = createStore(`${deviceId}:values`, 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
    getAllKeys: () => keys<string>(store),
  };
}
