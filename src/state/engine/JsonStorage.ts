import { difference, noop } from 'es-toolkit';

import type { KeyValueStore } from '@/services/types';

/** Starts every key, so that a release neither reads nor overwrites data in another format. */
const FORMAT_PREFIX = 'v1/';
const CHUNK_SEPARATOR = '#';
/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays under 1 MB. */
const MAX_CHUNK_LENGTH = 330_000;

/** A small value is stored inline. A large one is stored as chunks of that same JSON text. */
type StoredRow<Value> = { value: Value } | { chunkKeys: string[] };

function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const wouldSplitSurrogatePair = (text.codePointAt(start + MAX_CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + MAX_CHUNK_LENGTH - (wouldSplitSurrogatePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Stores JSON values of any size. Operations run one at a time, in the order of the calls. */
export class JsonStorage {
  private lastOperation: Promise<unknown> = Promise.resolve();
  private readonly waitingWrites = new Map<string, { value: unknown; promise: Promise<void> }>();

  constructor(
    private readonly store: KeyValueStore,
    private readonly createId: () => string,
  ) {}

  readValue<Value>(name: string): Promise<Value | undefined> {
    return this.runInOrder(() => this.readRow<Value>(FORMAT_PREFIX + name));
  }

  /** Returns every value whose name starts with `namePrefix`. */
  readValues<Value>(namePrefix: string): Promise<Value[]> {
    return this.runInOrder(async () => {
      const keys = await this.listKeys(FORMAT_PREFIX + namePrefix);
      const rowKeys = keys.filter((key) => !key.includes(CHUNK_SEPARATOR));
      const values = await Promise.all(rowKeys.map((key) => this.readRow<Value>(key)));
      return values.filter((value) => value !== undefined);
    });
  }

  /** Stores `value`, or deletes the entry if it is undefined. It replaces a write that has not started. */
  writeValue(name: string, value: unknown): Promise<void> {
    const waitingWrite = this.waitingWrites.get(name);
    if (waitingWrite) {
      waitingWrite.value = value;
      return waitingWrite.promise;
    }
    const promise = this.runInOrder((): Promise<void> => {
      this.waitingWrites.delete(name);
      return this.writeRow(FORMAT_PREFIX + name, write.value);
    });
    const write = { value, promise };
    this.waitingWrites.set(name, write);
    return promise;
  }

  /** Deletes every value whose name starts with `namePrefix`. */
  deleteValues(namePrefix: string): Promise<void> {
    // A later write must run after the delete, so it may not join an earlier one.
    this.waitingWrites.clear();
    return this.runInOrder(async () => this.removeKeys(await this.listKeys(FORMAT_PREFIX + namePrefix)));
  }

  waitUntilIdle(): Promise<void> {
    return this.runInOrder(async () => {});
  }

  private runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(noop);
    return result;
  }

  private async listKeys(keyPrefix: string): Promise<string[]> {
    return (await this.store.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  }

  private async removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.store.multiRemove(keys);
  }

  private async readRow<Value>(key: string): Promise<Value | undefined> {
    const text = await this.store.getItem(key);
    if (text === null) return undefined;
    const row: StoredRow<Value> = JSON.parse(text);
    if ('value' in row) return row.value;
    const chunks = await Promise.all(row.chunkKeys.map((chunkKey) => this.store.getItem(chunkKey)));
    return JSON.parse(chunks.join('')).value;
  }

  /** Starts with the write itself, so that a long render cannot delay it and widen the window for data loss. */
  private async writeRow(key: string, value: unknown): Promise<void> {
    const text = JSON.stringify({ value });
    const chunkKeys = text.length > MAX_CHUNK_LENGTH ? await this.writeChunks(key, text) : [];
    if (value === undefined) await this.store.removeItem(key);
    else await this.store.setItem(key, chunkKeys.length > 0 ? JSON.stringify({ chunkKeys }) : text);
    await this.removeKeys(difference(await this.listKeys(key + CHUNK_SEPARATOR), chunkKeys));
  }

  /** Returns the chunks' keys. They are new, so an interrupted write keeps the old value. */
  private async writeChunks(key: string, text: string): Promise<string[]> {
    const keyPrefix = key + CHUNK_SEPARATOR + this.createId();
    const entries = splitText(text).map((chunk, index): [string, string] => [`${keyPrefix}/${index}`, chunk]);
    await this.store.multiSet(entries);
    return entries.map(([chunkKey]) => chunkKey);
  }
}
