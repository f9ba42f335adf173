import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { invertChanges } from '@/domain/changes/invertChanges';
import type { RecordChange } from '@/domain/changes/types';
import type { ApiConnection, KeyValueStore } from '@/services/types';
import { Engine, type EngineServices } from '@/state/engine/Engine';
import { JsonStorage } from '@/state/engine/JsonStorage';
import { USER_NAME } from '@/state/engine/storageNames';

import { createFakeNetwork } from '../../test/fakes/network';
import { createFakePhotoFiles } from '../../test/fakes/photos';
import { createFakeKeyValueStore, createFakeTokenStore } from '../../test/fakes/storage';
import { buildOperationChanges, type PlanOperation } from '../../test/planOperations';
import type { Account } from '../support/account';
import { API_URL } from '../support/addresses';

/** Returns one process's access to `disk`. A write takes a moment, and is lost once `signal` has aborted. */
function openDisk(disk: KeyValueStore, signal: AbortSignal): KeyValueStore {
  async function runWrite(write: () => Promise<void>) {
    await setImmediate();
    if (!signal.aborted) await write();
  }
  return {
    ...disk,
    setItem: (key, value) => runWrite(() => disk.setItem(key, value)),
    removeItem: (key) => runWrite(() => disk.removeItem(key)),
    multiSet: (entries) => runWrite(() => disk.multiSet(entries)),
    multiRemove: (keys) => runWrite(() => disk.multiRemove(keys)),
  };
}

/** Runs the app's real engine, with no screens, as `account` on the trip `tripId`. */
export async function startPhone(account: Account, tripId: string, adapter: ApiConnection['adapter']) {
  const services: EngineServices = {
    platform: account.platform,
    api: { baseUrl: API_URL, adapter },
    getNowMs: Date.now,
    createId: randomUUID,
    tokenStore: createFakeTokenStore(),
    keyValueStore: createFakeKeyValueStore(),
    network: createFakeNetwork(),
    photoFiles: createFakePhotoFiles(),
  };
  await services.tokenStore.writeToken(account.token);
  await new JsonStorage(services.keyValueStore, randomUUID).writeValue(USER_NAME, account.user);
  let processLifetime = new AbortController();
  let undoChanges: RecordChange[] = [];

  async function launchEngine() {
    const engine = new Engine({
      ...services,
      keyValueStore: openDisk(services.keyValueStore, processLifetime.signal),
    });
    await engine.start();
    return engine;
  }

  const phone = {
    engine: await launchEngine(),
    getView: () => phone.engine.editor.getView(tripId)!,
    getQueue: () => phone.engine.queues.getQueue(tripId),

    /** Queues `operation`, and returns the edit that it made, if any, once that is on the disk. */
    async performOperation(operation: PlanOperation | 'undo') {
      const { editor, views, storage } = phone.engine;
      const actor = { userId: account.user.id, createId: randomUUID };
      const changes =
        operation === 'undo'
          ? undoChanges
          : buildOperationChanges(views.getTimeline(phone.getView()), operation, actor);
      if (changes.length === 0) return undefined;
      undoChanges = operation === 'undo' ? [] : invertChanges(changes);
      editor.enqueueChanges(tripId, changes);
      const edit = phone.getQueue().pending.at(-1);
      await storage.waitUntilIdle();
      return edit;
    },

    async syncTrip() {
      await phone.engine.sender.flushEdits(tripId);
      await phone.engine.trips.refreshSnapshot(tripId);
    },

    /** Ends the process with no warning, as the system does, and starts it again. */
    async restart() {
      processLifetime.abort();
      await phone.engine.stop();
      processLifetime = new AbortController();
      phone.engine = await launchEngine();
    },
  };
  await phone.syncTrip();
  await phone.engine.trips.saveSnapshot(tripId);
  return phone;
}
