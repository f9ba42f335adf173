export type SyncEvent =
  /** An edit met a newer version of its record and was merged with it. */
  | { type: 'conflict'; hasReplacedValues: boolean }
  /** Edits were moved to "Changes to review". */
  | { type: 'editsRejected' }
  /** A queue could not be written to the phone, so its entries would not survive a restart. */
  | { type: 'queueWriteFailed' }
  | { type: 'uploadRejected'; errorCode: string }
  /** The trip was deleted, or the user is no longer a member. */
  | { type: 'tripGone'; tripId: string };

type SyncEventListener = (event: SyncEvent) => void;

export class SyncEvents {
  private readonly listeners = new Set<SyncEventListener>();

  /** Returns the function that unsubscribes. */
  subscribe(listener: SyncEventListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(event: SyncEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}
