export function createFakeNetwork() {
  const listeners = new Set<(isConnected: boolean) => void>();
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setConnected(isConnected: boolean) {
      for (const listener of listeners) listener(isConnected);
    },
  };
}
