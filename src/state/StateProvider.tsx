import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';

import { Engine } from './engine/Engine';
import { EngineContext } from './EngineContext';

export function StateProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [engine] = useState(() => new Engine(services));
  const [startError, setStartError] = useState<unknown>(null);

  useEffect(() => {
    engine.start().catch(setStartError);
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') engine.resumeSync();
    });
    return () => {
      subscription.remove();
      void engine.stop();
    };
  }, [engine]);

  // Running without the stored queues would overwrite them, so the error boundary takes over.
  if (startError) throw startError;

  return (
    <EngineContext value={engine}>
      <QueryClientProvider client={engine.queryClient}>{children}</QueryClientProvider>
    </EngineContext>
  );
}
