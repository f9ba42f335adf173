import type { AiPush, PushDevice, PushMessage } from '../src/adapters/aiPush.js';

interface FakeAiPush extends AiPush {
  /** One entry per device and message, oldest first. */
  deliveries: (PushDevice & PushMessage)[];
}

/** Records messages instead of sending them, and passes each to `onMessage`. */
export function createFakeAiPush(onMessage?: (message: PushMessage) => void): FakeAiPush {
  const deliveries: FakeAiPush['deliveries'] = [];
  return {
    deliveries,
    async sendMessage(devices, message) {
      deliveries.push(...devices.map((device) => ({ ...device, ...message })));
      onMessage?.(message);
      return { unregisteredTokens: [] };
    },
  };
}
