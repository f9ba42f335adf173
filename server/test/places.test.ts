import { describe, expect, it } from 'vitest';
import { PARIS_FRANCE, PARIS_TEXAS } from './fakes/fakePlaceSearch.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

describe('GET /places', () => {
  it('returns the matching places', async () => {
    const user = await server.createUser();

    const response = await user.get('/places?query=Paris');

    expect(response.body).toEqual({ data: [PARIS_FRANCE, PARIS_TEXAS], nextCursor: null });
  });

  it('passes lat and lon to the search', async () => {
    const user = await server.createUser();

    const response = await user.get('/places?query=Paris&lat=32.78&lon=-96.8');

    expect(response.body.data).toEqual([PARIS_TEXAS, PARIS_FRANCE]);
  });

  it.each([
    ['a missing query', '', 'query'],
    ['a query of 201 characters', `query=${'a'.repeat(201)}`, 'query'],
    ['a NUL character', 'query=%00', 'query'],
    ['a latitude above 90', 'query=Paris&lat=91&lon=0', 'lat'],
    ['an empty latitude', 'query=Paris&lat=&lon=0', 'lat'],
    ['lat without lon', 'query=Paris&lat=48', 'lon'],
  ])('answers 400 for %s', async (_description, queryString, field) => {
    const user = await server.createUser();

    expect(await user.get(`/places?${queryString}`)).toMatchObject({ status: 400, body: { field } });
  });
});
