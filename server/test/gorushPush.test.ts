import { fastify, type FastifyReply } from 'fastify';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createGorushPush } from '../src/adapters/gorushPush.js';

const iosDevice = { token: 'apns-token', platform: 'ios' } as const;
const androidDevice = { token: 'fcm-token', platform: 'android' } as const;
const message = { title: 'Kyoto', body: 'Jonas added a photo', data: { id: '1' } };

function buildResponse(...failures: { notif_id: string; error: string }[]) {
  const logs = failures.map((failure) => ({ type: 'failed-push', token: '**masked**', ...failure }));
  return { success: 'ok', counts: 1, logs };
}

/** Serves Gorush's POST /api/push on loopback. */
async function startGateway(sendResponse: (reply: FastifyReply) => unknown = () => buildResponse()) {
  const requestBodies: unknown[] = [];
  const app = fastify({ forceCloseConnections: true }).post('/api/push', (request, reply) => {
    requestBodies.push(request.body);
    return sendResponse(reply);
  });
  onTestFinished(() => app.close());
  return { requestBodies, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
}

describe('createGorushPush', () => {
  it.each([
    [iosDevice, { platform: 1, topic: 'app.branchline', data: { body: { id: '1' } } }],
    [
      androidDevice,
      { platform: 2, data: { body: '{"id":"1"}' }, android: { notification: { channel_id: 'trips' } } },
    ],
  ])('formats the notification for $platform', async (device, expectedFields) => {
    const { url, requestBodies } = await startGateway();

    await createGorushPush(url).sendMessage([device], message);

    const sharedFields = {
      notif_id: '0',
      title: 'Kyoto',
      message: 'Jonas added a photo',
      priority: 'high',
      sound: 'default',
    };
    expect(requestBodies).toEqual([
      { notifications: [{ ...sharedFields, ...expectedFields, tokens: [device.token] }] },
    ]);
  });

  it.each(['Unregistered', 'Requested entity was not found.'])(
    'returns the token that failed with "%s"',
    async (error) => {
      const { url } = await startGateway(() => buildResponse({ notif_id: '1', error }));

      const result = await createGorushPush(url).sendMessage([iosDevice, androidDevice], message);

      expect(result).toEqual({ unregisteredTokens: ['fcm-token'] });
    },
  );

  it('rejects if every device failed', async () => {
    const { url } = await startGateway(() => buildResponse({ notif_id: '0', error: 'max capacity reached' }));

    await expect(createGorushPush(url).sendMessage([iosDevice], message)).rejects.toThrow(
      'reached none of 1 devices',
    );
  });

  it('rejects on an error status', async () => {
    const { url } = await startGateway((reply) =>
      reply.status(400).send({ code: 400, message: 'Missing notifications field.' }),
    );

    await expect(createGorushPush(url).sendMessage([iosDevice], message)).rejects.toThrow('status 400');
  });

  it('rejects if the gateway does not answer in time', async () => {
    const { url } = await startGateway(() => undefined);

    await expect(createGorushPush(url, 50).sendMessage([iosDevice], message)).rejects.toThrow('timeout');
  });
});
