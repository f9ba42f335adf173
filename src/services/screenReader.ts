import type { HostInstance } from 'react-native';

/** VoiceOver or TalkBack. While it is disabled, its commands have no effect. */
export interface ScreenReader {
  announceMessage(message: string): void;
  moveFocus(element: HostInstance): void;
  /** Calls `listener` with the current state and on each change. Returns the function that unsubscribes. */
  subscribe(listener: (isEnabled: boolean) => void): () => void;
}
