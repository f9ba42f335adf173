import { useStore } from 'zustand';

import { useEngine } from './EngineContext';

export function useIsOnline(): boolean {
  return useStore(useEngine().connectivity.store, (state) => state.isOnline);
}
