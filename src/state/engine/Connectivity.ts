import { noop, throttle } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/services/types';

const PROBE_INTERVAL_MS = 5000;

/**
 * Tracks whether the API server is reachable. The system can only tell that it is not: iOS reports a
 * captive portal as connected, so only an answered request turns the state back to online.
 */
export class Connectivity {
  readonly store = createStore(() => ({ isOnline: true }));

  /** @param sendProbe sends a request whose outcome reaches `setOnline` */
  constructor(
    private readonly network: NetworkMonitor,
    private readonly sendProbe: () => Promise<unknown>,
  ) {}

  get isOnline(): boolean {
    return this.store.getState().isOnline;
  }

  setOnline(isOnline: boolean): void {
    if (isOnline !== this.isOnline) this.store.setState({ isOnline });
  }

  probeServer(): void {
    this.sendProbe().catch(noop);
  }

  /** Returns the function that stops monitoring. */
  startMonitoring(onReconnect: () => void): () => void {
    // A request that always fails while others succeed would otherwise be repeated in a tight loop.
    const reportReconnect = throttle(onReconnect, PROBE_INTERVAL_MS);
    const probeTimer = setInterval(() => {
      if (!this.isOnline) this.probeServer();
    }, PROBE_INTERVAL_MS);
    const unsubscribeFromNetwork = this.network.subscribe((isConnected) => {
      if (isConnected) return this.probeServer();
      reportReconnect.cancel();
      this.setOnline(false);
    });
    const unsubscribeFromStore = this.store.subscribe(({ isOnline }) => {
      if (isOnline) reportReconnect();
    });
    return () => {
      clearInterval(probeTimer);
      reportReconnect.cancel();
      unsubscribeFromNetwork();
      unsubscribeFromStore();
    };
  }
}
