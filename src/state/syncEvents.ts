import { useEffect, useEffectEvent } from 'react';

import type { SyncEvent } from './engine/SyncEvents';
import { useEngine } from './EngineContext';

export function useSyncEvents(listener: (event: SyncEvent) => void): void {
  const { events } = useEngine();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => events.subscribe((event) => handleEvent(event)), [events]);
}
