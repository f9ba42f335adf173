const ANDROID_MAX_ROW_BYTES = 2 * 1024 * 1024;

export function createFakeTokenStore() {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    async writeToken(token: string) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

/** Like AsyncStorage on Android, it writes an oversized value and then fails to read it. */
export function createFakeKeyValueStore() {
  const values = new Map<string, string>();
  return {
    values,
    async getItem(key: string) {
      const value = values.get(key) ?? null;
      if (value && Buffer.byteLength(value) > ANDROID_MAX_ROW_BYTES)
        throw new Error('Row too big to fit into CursorWindow');
      return value;
    },
    async setItem(key: string, value: string) {
      values.set(key, value);
    },
    async removeItem(key: string) {
      values.delete(key);
    },
    async multiSet(entries: [string, string][]) {
      for (const [key, value] of entries) values.set(key, value);
    },
    async multiRemove(keys: readonly string[]) {
      for (const key of keys) values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
}
