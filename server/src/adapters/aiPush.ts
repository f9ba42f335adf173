import type { Platform } from '../schemas/fields.js';

export interface PushDevice {
  /** An APNs device token or an FCM registration token. */
  token: string;
  platform: Platform;
}

export interface PushMessage {
  title: string;
  body: string;
  /** Passed to the app when the user taps the notification. */
  data: Record<string, string | null>;
}

/** Sends push notifications about shared trips and finished AI drafts. */
export interface AiPush {
  /** Rejects if the gateway did not accept the message. */
  sendMessage(devices: PushDevice[], message: PushMessage): Promise<{ unregisteredTokens: string[] }>;
}
