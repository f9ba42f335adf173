import { createContext, useContext } from 'react';

import type { Engine } from './engine/Engine';

export const EngineContext = createContext<Engine | null>(null);

/** For the hooks in this directory. Screens use those hooks and not the engine. */
export function useEngine(): Engine {
  const engine = useContext(EngineContext);
  if (!engine) throw new Error('useEngine requires a StateProvider');
  return engine;
}
