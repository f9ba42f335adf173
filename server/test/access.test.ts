// The cases come from openapi.json, so a new route is checked without a change here.
import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import { describe, expect, it } from 'vitest';
import openApi from '../openapi.json' with { type: 'json' };
import { createSharedTrip } from './support/sharing.js';
import { startTestServer } from './support/testServer.js';

const PUBLIC_PATHS = ['/health', '/auth/request-code', '/auth/verify'];

const server = await startTestServer();
const { owner, member: removedMember, trip } = await createSharedTrip(server);
const nonMember = await server.createUser();
await removedMember.get(`/trips/${trip.id}`);
await owner.delete(`/trips/${trip.id}/members/${removedMember.id}`);

const routes = Object.entries(openApi.paths).flatMap(([path, operations]) =>
  Object.keys(operations).map((method) => ({
    path,
    method: method.toUpperCase() as InjectOptions['method'],
    url: path.replace(/^\/trips\/{\w+}/, `/trips/${trip.id}`).replace(/{\w+}/g, randomUUID()),
  })),
);

describe('without a token', () => {
  it.each(routes.filter(({ path }) => !PUBLIC_PATHS.includes(path)))(
    '$method $path answers 401',
    async ({ method, url }) => {
      expect((await server.anonymous.sendRequest(method, url)).status).toBe(401);
    },
  );
});

describe.each([
  ['a non-member', nonMember],
  ['a removed member', removedMember],
])('as %s', (_title, user) => {
  const expectedResponse = { status: 404, body: { code: 'trip_not_found' } };

  it.each(routes.filter(({ url }) => url.includes(trip.id)))(
    '$method $path answers 404',
    async ({ method, url }) => {
      expect(await user.sendRequest(method, url)).toMatchObject(expectedResponse);
    },
  );

  it('POST /phrases answers 404 for the tripId in its body', async () => {
    const phrase = { id: randomUUID(), tripId: trip.id, source: 'Hello', target: 'Hallo', lang: 'de' };

    expect(await user.post('/phrases', phrase)).toMatchObject(expectedResponse);
  });
});
