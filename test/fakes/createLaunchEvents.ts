/** Delivers events to one listener. An event emitted with no listener waits for it, as one that starts the app does. */
export function createLaunchEvents<Event>() {
  let listener: ((event: Event) => void) | undefined;
  const pendingEvents: Event[] = [];

  return {
    emit: (event: Event) => void (listener ? listener(event) : pendingEvents.push(event)),
    subscribe(newListener: (event: Event) => void) {
      listener = newListener;
      for (const event of pendingEvents.splice(0)) listener(event);
      return () => void (listener = undefined);
    },
  };
}
