import { noop } from 'es-toolkit';

import { createApiClient, HEALTH_PATH, type ApiClient } from '@/api/client';
import type { User } from '@/api/types';
import type { DeviceServices } from '@/services/types';

import { AccountData } from './AccountData';
import { Auth, createAuthStore, selectCurrentUser } from './Auth';
import { Connectivity } from './Connectivity';
import { EditQueues } from './EditQueues';
import { EditSender } from './EditSender';
import { JsonStorage } from './JsonStorage';
import { PhotoCache } from './PhotoCache';
import { Preferences } from './Preferences';
import { createQueryClient } from './queryClient';
import { QueryPersister } from './QueryPersister';
import { RecordLists } from './RecordLists';
import { Reviews } from './Reviews';
import { SyncEvents } from './SyncEvents';
import { TripCache } from './TripCache';
import { TripEditor } from './TripEditor';
import { TripViews } from './TripViews';
import { UploadQueue } from './UploadQueue';

export type EngineServices = Pick<
  DeviceServices,
  'platform' | 'api' | 'getNowMs' | 'createId' | 'tokenStore' | 'keyValueStore' | 'network' | 'photoFiles'
>;

/** Assembles the app's state. It uses no React and no global, so one process can run several engines. */
export class Engine {
  readonly authStore = createAuthStore();
  readonly events = new SyncEvents();
  readonly queryClient = createQueryClient();
  readonly views = new TripViews();
  readonly api: ApiClient;
  readonly connectivity: Connectivity;
  readonly preferences: Preferences;
  readonly storage: JsonStorage;
  readonly persister: QueryPersister;
  readonly lists: RecordLists;
  readonly trips: TripCache;
  readonly queues: EditQueues;
  readonly sender: EditSender;
  readonly editor: TripEditor;
  readonly reviews: Reviews;
  readonly photos: PhotoCache;
  readonly uploads: UploadQueue;
  readonly account: AccountData;
  readonly auth: Auth;
  private stopMonitoring = noop;

  constructor(services: EngineServices) {
    const { createId, getNowMs, photoFiles, platform, tokenStore } = services;
    const getToken = (): string | null => this.authStore.getState().token;
    const getUser = (): User => selectCurrentUser(this.authStore.getState());

    this.api = createApiClient(services.api, {
      getToken,
      onReachability: (isReachable) => this.connectivity.setOnline(isReachable),
      onUnauthorized: () => void this.auth.expireSession(),
    });
    this.connectivity = new Connectivity(services.network, () => this.api.get(HEALTH_PATH));
    this.storage = new JsonStorage(services.keyValueStore, createId);
    this.preferences = new Preferences(this.storage);
    this.persister = new QueryPersister(this.queryClient, this.storage);
    this.lists = new RecordLists(this.api, this.queryClient, this.persister);
    this.trips = new TripCache(this.api, this.queryClient, this.persister, this.lists, this.events);
    this.queues = new EditQueues(this.storage, this.events);
    this.photos = new PhotoCache(photoFiles, this.api, getToken);
    // Each of these takes its dependencies from the parts that are built above it.
    this.sender = new EditSender({ ...this, getUser });
    this.editor = new TripEditor({ ...this, createId, getNowMs, getUser });
    this.uploads = new UploadQueue({ ...this, createId, photoFiles });
    this.reviews = new Reviews(this);
    this.account = new AccountData({ ...this, getNowMs });
    this.auth = new Auth({ ...this, platform, tokenStore });

    this.events.subscribe((event) => {
      if (event.type === 'tripGone') this.account.dropTrip(event.tripId).catch(noop);
    });
    this.authStore.subscribe((state, previousState) => {
      if (state.status !== previousState.status) this.resumeSync();
    });
  }

  /** Resolves when the stored state is loaded. It needs no connection. */
  async start(): Promise<void> {
    this.stopMonitoring = this.connectivity.startMonitoring(() => {
      this.resumeSync();
      void this.queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
    });
    await Promise.all([this.preferences.load(), this.auth.restoreSession()]);
  }

  /** Ends every request and timer. `start` continues from what is stored. */
  async stop(): Promise<void> {
    this.stopMonitoring();
    await this.auth.suspendSession();
  }

  /** Catches up with the server after sign-in, a reconnect or a return to the foreground. */
  resumeSync(): void {
    if (this.authStore.getState().status !== 'signedIn') return;
    this.auth.refreshUser().catch(noop);
    this.account.resumeSync();
  }
}
