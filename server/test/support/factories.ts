import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { Branch, Item, Option } from '../../src/modules/records/schemas.js';
import type { Trip, TripSnapshot } from '../../src/modules/trips/schemas.js';
import type { TestClient } from './testClient.js';

interface Version {
  id: string;
  updatedAt: string;
}

interface TripRecord extends Version {
  tripId: string;
}

export function buildTripInput(fields: object = {}) {
  return {
    id: randomUUID(),
    title: 'Berlin',
    destination: 'Berlin, Germany',
    startDate: '2027-03-01',
    endDate: '2027-03-10',
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
    ...fields,
  };
}

export function buildItemInput(fields: object = {}) {
  return {
    id: randomUUID(),
    day: '2027-03-01',
    kind: 'sight',
    title: 'Museum',
    timeZone: 'Europe/Berlin',
    ...fields,
  };
}

export function buildCreateChange(
  resource: string,
  { id = randomUUID(), ...fields }: { id?: string; [field: string]: unknown },
) {
  return { resource, action: 'create', id, fields };
}

export function buildUpdateChange(resource: string, { id, updatedAt }: Version, fields: object) {
  return { resource, action: 'update', id, updatedAt, fields };
}

export function buildDeleteChange(resource: string, { id, updatedAt }: Version) {
  return { resource, action: 'delete', id, updatedAt };
}

/** Posts a record with a new ID to `path`, and returns the stored record. */
export async function createRecord(user: TestClient, path: string, fields: object) {
  const response = await user.post(path, { id: randomUUID(), ...fields });
  expect(response.status, JSON.stringify(response.body)).toBe(201);
  return response.body;
}

export function updateRecord(user: TestClient, resourcePath: string, record: TripRecord, fields: object) {
  return user.patch(`/trips/${record.tripId}/${resourcePath}/${record.id}`, {
    ...fields,
    updatedAt: record.updatedAt,
  });
}

export function deleteRecord(user: TestClient, resourcePath: string, record: TripRecord) {
  return user.delete(`/trips/${record.tripId}/${resourcePath}/${record.id}?updatedAt=${record.updatedAt}`);
}

export function createTrip(user: TestClient, fields: object = {}): Promise<Trip> {
  return createRecord(user, '/trips', buildTripInput(fields));
}

export function createItem(user: TestClient, tripId: string, fields: object = {}): Promise<Item> {
  return createRecord(user, `/trips/${tripId}/items`, buildItemInput(fields));
}

/** Creates a branch with two empty options. It is undecided unless `isDecided` chooses option A. */
export async function createBranch(
  user: TestClient,
  tripId: string,
  { day = '2027-03-01', isDecided = false } = {},
): Promise<{ branch: Branch; optionA: Option; optionB: Option }> {
  const branchId = randomUUID();
  const optionAId = randomUUID();
  const response = await user.post(`/trips/${tripId}/batch`, {
    changes: [
      buildCreateChange('branches', {
        id: branchId,
        label: 'Dinner',
        day,
        chosenOptionId: isDecided ? optionAId : null,
      }),
      buildCreateChange('options', { id: optionAId, branchId, name: 'A', sortIndex: 1024 }),
      buildCreateChange('options', { branchId, name: 'B', sortIndex: 2048 }),
    ],
  });
  expect(response.status, JSON.stringify(response.body)).toBe(200);

  const [branch, optionA, optionB] = response.body.results;
  return { branch: branch.record, optionA: optionA.record, optionB: optionB.record };
}

export function castVote(voter: TestClient, { tripId, branchId, id }: Option) {
  return voter.put(`/trips/${tripId}/branches/${branchId}/vote`, { optionId: id });
}

export async function getSnapshot(user: TestClient, tripId: string): Promise<TripSnapshot> {
  const response = await user.get(`/trips/${tripId}`);
  expect(response.status).toBe(200);
  return response.body;
}
