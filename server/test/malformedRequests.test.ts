// Each request is a valid one from openapi.json with one value replaced, so that it reaches as much of
// the route as it can. Set MALFORMED_REQUEST_COUNT for a longer run.
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildCreateChange, buildItemInput, createTrip } from './support/factories.js';
import {
  buildRequestValues,
  operations,
  serializeParameters,
  type Operation,
  type RequestValues,
} from './support/openApiRequests.js';
import type { TestClient } from './support/testClient.js';
import { startTestServer } from './support/testServer.js';

const REQUESTS_PER_OPERATION = Number(process.env.MALFORMED_REQUEST_COUNT ?? 40);
const PLACEHOLDER = 'MALFORMED_VALUE';

// prettier-ignore
const malformedTexts = [
  '', ' ', '\0', 'a\0b', "'; --", '%_\\', '{"a",}', '__proto__', '🍜'.repeat(100), 'x'.repeat(20_000),
  '2027-02-30', '0000-01-01', '1900-01-01', '2999-12-31', '9999-12-31', '0000-01-01T00:00:00Z',
  '2027-03-01T24:00:00Z', '2999-12-31T23:59:59.9999Z', '00000000-0000-0000-0000-000000000000', 'Etc/GMT+14',
];
const malformedNumbers = ['-1', '-0', '0.5', '2147483648', '9007199254740993', '1e21', '1e999', '5e-324'];

const malformedJsonValues = [
  ...malformedNumbers,
  ...[...malformedTexts, '\ud800', 'a\udfffb', null, true, [], [null], {}].map((value) =>
    JSON.stringify(value),
  ),
  '['.repeat(100_000) + ']'.repeat(100_000),
  '{"a":'.repeat(100_000) + '1' + '}'.repeat(100_000),
  '{"__proto__":{"a":1}}',
  '{"unterminated',
];
const malformedParameters = [
  ...malformedNumbers,
  ...malformedTexts.map(encodeURIComponent),
  '%ED%A0%80',
  '%',
  '..%2F..%2F',
];

const server = await startTestServer();

/** Creates a trip with one record of each kind, and returns the values that make `operation` valid. */
async function createFixture({ path }: Operation) {
  const user = await server.createUser();
  const trip = await createTrip(user);
  const [itemId, branchId, optionId, entryId] = [randomUUID(), randomUUID(), randomUUID(), randomUUID()];
  const changeByPathSegment = {
    items: buildCreateChange('items', buildItemInput({ id: itemId })),
    branches: buildCreateChange('branches', { id: branchId, label: 'Dinner', day: trip.startDate }),
    options: buildCreateChange('options', { id: optionId, branchId, name: 'A' }),
    'cost-lines': buildCreateChange('costLines', { label: 'Visa' }),
    todos: buildCreateChange('todos', { text: 'Pack' }),
    phrases: buildCreateChange('phrases', { source: 'Yes', target: 'Ja', lang: 'de' }),
    'album-entries': buildCreateChange('albumEntries', { id: entryId, type: 'note' }),
    comments: buildCreateChange('comments', { entryId, text: 'Lovely' }),
  };
  const { body } = await user.post(`/trips/${trip.id}/batch`, {
    changes: Object.values(changeByPathSegment),
  });
  const targetIndex = Object.keys(changeByPathSegment).findIndex((segment) => path.includes(`/${segment}/`));
  const target = body.results[targetIndex]?.record ?? trip;

  const knownValues = {
    tripId: trip.id,
    itemId,
    itemIds: itemId,
    branchId,
    optionId,
    chosenOptionId: optionId,
    entryId,
    recordId: target.id,
    id: path.endsWith('{id}') ? target.id : randomUUID(),
    updatedAt: target.updatedAt,
    cursor: `${trip.updatedAt}_${entryId}`,
    timeZone: trip.timeZone,
    endTimeZone: trip.timeZone,
    currency: 'EUR',
    'trip-currency': 'EUR',
    lang: 'de',
    email: user.email,
    code: '123456',
    uuid: randomUUID(),
    date: trip.startDate,
    uri: 'https://example.com',
    'date-time': '2027-03-01T10:00:00.000Z',
    endAt: '2027-03-01T11:00:00.000Z',
  };
  return { user, knownValues };
}

/** Lists every value nested in `parent` as its container and key. */
function listPositions(parent: object): [container: object, key: string][] {
  return Object.entries(parent).flatMap(([key, value]) => [
    [parent, key],
    ...(value instanceof Object ? listPositions(value) : []),
  ]);
}

function sendValues(
  user: TestClient,
  operation: Operation,
  { parameters, body }: RequestValues,
  malformedJson = '',
) {
  const { url, headers } = serializeParameters(operation, parameters);
  const json = JSON.stringify(body)?.replace(`"${PLACEHOLDER}"`, () => malformedJson);
  return user.sendRequest(operation.method, url, json, {
    ...headers,
    ...(json && { 'content-type': 'application/json' }),
  });
}

describe.each(operations)('$method $path', (operation) => {
  it('accepts the format of the unmodified request', async () => {
    const { user, knownValues } = await createFixture(operation);
    const values = buildRequestValues(operation, { knownValues, pickElement: (list) => list[0]! });

    expect((await sendValues(user, operation, values)).body).not.toMatchObject({ code: 'validation_failed' });
  });

  it(
    'never answers a malformed request with a server error',
    { timeout: REQUESTS_PER_OPERATION * 2_000 },
    async () => {
      let fixture = await createFixture(operation);

      const property = fc.asyncProperty(fc.gen(), async (generate) => {
        const pickElement = <Element>(list: Element[]) => list[generate(fc.nat, list.length - 1)]!;
        const values = buildRequestValues(operation, { ...fixture, pickElement });
        const [container, key] = pickElement(
          listPositions(values).filter(([, name]) => name !== 'parameters'),
        );
        Object.assign(container, {
          [key]: container === values.parameters ? pickElement(malformedParameters) : PLACEHOLDER,
        });
        const malformedJson = pickElement(malformedJsonValues);

        const { status } = await sendValues(fixture.user, operation, values, malformedJson);

        expect(
          status,
          `${malformedJson.slice(0, 50)} in ${JSON.stringify(values).slice(0, 1_000)}`,
        ).toBeLessThan(500);
        // An accepted write makes the fixture stale.
        if (status < 300 && operation.method !== 'GET') fixture = await createFixture(operation);
      });

      await fc.assert(property, {
        seed: operations.indexOf(operation),
        numRuns: REQUESTS_PER_OPERATION,
        unbiased: true,
        endOnFailure: true,
      });
    },
  );
});
