import { randomUUID } from 'node:crypto';

import type { Item, TripSnapshot } from '@/api/types';
import { buildUpdateChanges } from '@/domain/changes/buildChanges';
import type { RecordChange } from '@/domain/changes/types';
import { Engine, type EngineServices } from '@/state/engine/Engine';
import { listReviewEntries } from '@/state/engine/Reviews';
import type { SyncEvent } from '@/state/engine/SyncEvents';

import { createApiServer } from './apiServer/createApiServer';
import { seedSession } from './apiServer/seedSession';
import { buildSnapshot, TRIP_ID } from './factories';
import { createFakeNetwork } from './fakes/network';
import { createFakePhotoFiles } from './fakes/photos';
import { createFakeKeyValueStore, createFakeTokenStore } from './fakes/storage';

/** Runs everything that does not wait for a timer, and then advances the fake clock by `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(0);
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts a signed-in engine on fake timers, with one upcoming trip that is already on the phone. */
export async function startEngine(records: Partial<TripSnapshot> = {}) {
  jest.useFakeTimers({ now: Date.parse('2027-03-24T10:00:00Z') });
  const getNowMs = () => Date.now();
  const server = createApiServer({ getNowMs });
  const services = {
    platform: 'ios',
    api: { baseUrl: 'https://api.branchline.test', adapter: server.adapter },
    getNowMs,
    createId: () => randomUUID(),
    tokenStore: createFakeTokenStore(),
    keyValueStore: createFakeKeyValueStore(),
    network: createFakeNetwork(),
    photoFiles: createFakePhotoFiles(),
  } satisfies EngineServices;
  const events: SyncEvent[] = [];

  async function launchEngine() {
    const engine = new Engine(services);
    engine.events.subscribe((event) => events.push(event));
    await engine.start();
    await advanceTime();
    return engine;
  }

  server.seedTrip(buildSnapshot(records));
  await seedSession(services, server);

  const phone = {
    server,
    services,
    events,
    engine: await launchEngine(),

    async restart() {
      await phone.engine.stop();
      phone.engine = await launchEngine();
    },
    async setOnline(isOnline: boolean) {
      server.isOffline = !isOnline;
      services.network.setConnected(isOnline);
      await advanceTime();
    },
    async applyEdit(changes: RecordChange[], tripId: string | null = TRIP_ID) {
      phone.engine.editor.enqueueChanges(tripId, changes);
      await advanceTime();
    },
    /** Edits the item as the user currently sees it. */
    updateItem(itemId: string, fields: Partial<Item>) {
      const item = phone.getView()!.items.find(({ id }) => id === itemId)!;
      return phone.applyEdit(buildUpdateChanges('items', item, fields));
    },
    getView: (tripId = TRIP_ID) => phone.engine.editor.getView(tripId),
    getQueue: () => phone.engine.queues.getQueue(TRIP_ID),
    getReviews: () => listReviewEntries(phone.getQueue()),
    getServerItems: () => server.getSnapshot(TRIP_ID).items,
    getWriteRequests: () => server.requests.filter(({ method }) => method !== 'GET'),
  };
  return phone;
}
