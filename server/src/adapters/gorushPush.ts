import { z } from 'zod';
import { APPLICATION_ID } from '../appIdentity.js';
import type { AiPush, PushDevice, PushMessage } from './aiPush.js';

const DEFAULT_TIMEOUT_MS = 10_000;
/** The channel that the app creates before it registers a token. */
const ANDROID_CHANNEL_ID = 'trips';
/** What APNs and FCM answer for a token whose app was uninstalled. */
const UNREGISTERED_ERROR_PATTERN = /unregistered|NotRegistered|Requested entity was not found/i;

// `logs` lists failures. Those of APNs and FCM appear only if Gorush runs with `core.sync: true`.
const responseSchema = z.object({ logs: z.array(z.object({ notif_id: z.string(), error: z.string() })) });

function buildNotification({ token, platform }: PushDevice, { title, body, data }: PushMessage): object {
  const sharedFields = { tokens: [token], title, message: body, priority: 'high', sound: 'default' };

  // expo-notifications reads custom data from the key `body`.
  if (platform === 'ios') {
    return { ...sharedFields, platform: 1, topic: APPLICATION_ID, data: { body: data } };
  }
  // No `topic` here: on Android it would broadcast to an FCM topic.
  return {
    ...sharedFields,
    platform: 2,
    data: { body: JSON.stringify(data) },
    android: { notification: { channel_id: ANDROID_CHANNEL_ID } },
  };
}

export function createGorushPush(gatewayUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): AiPush {
  return {
    async sendMessage(devices, message) {
      // Gorush masks tokens in its response, so `notif_id` carries the device's index.
      const notifications = devices.map((device, index) => ({
        ...buildNotification(device, message),
        notif_id: String(index),
      }));
      const response = await fetch(`${gatewayUrl}/api/push`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ notifications }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) throw new Error(`Gorush responded with status ${response.status}`);

      const { logs } = responseSchema.parse(await response.json());
      const unregisteredTokens = logs
        .filter(({ error }) => UNREGISTERED_ERROR_PATTERN.test(error))
        .flatMap((log) => devices[Number(log.notif_id)]?.token ?? []);

      // After a partial failure, a retry would repeat the message on the other devices.
      const failedDeviceCount = new Set(logs.map((log) => log.notif_id)).size;
      if (failedDeviceCount === devices.length && unregisteredTokens.length === 0) {
        throw new Error(`Gorush reached none of ${devices.length} devices; its log names the cause`);
      }
      return { unregisteredTokens };
    },
  };
}
