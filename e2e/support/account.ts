import { randomUUID } from 'node:crypto';

import axios from 'axios';
import { random, randomInt, retry } from 'es-toolkit';

import type { Trip, TripSnapshot } from '@/api/types';
import { getRecordFields } from '@/domain/changes/buildChanges';

import { createTestSession } from '../../dev/testLogins';
import { buildTrip } from '../../test/factories';
import { API_URL } from './addresses';

const SEEDED_RESOURCES = ['items', 'branches', 'options', 'costLines', 'todos', 'phrases'] as const;

export type Account = Awaited<ReturnType<typeof signInAccount>>;

type TripSeed = Partial<Pick<TripSnapshot, (typeof SEEDED_RESOURCES)[number]>> & { trip?: Partial<Trip> };

export async function signInAccount(email: string, platform: 'ios' | 'android' = 'ios') {
  // Parallel workers that sign in as one sample user replace each other's codes.
  const { token, user } = await retry(() => createTestSession(API_URL, email, platform), {
    retries: 2,
    delay: () => random(100, 1000),
  });
  const api = axios.create({ baseURL: API_URL, headers: { Authorization: `Bearer ${token}` } });
  return { token, user, platform, api };
}

export async function createAccount(
  displayName = 'Ada',
  platform: 'ios' | 'android' = 'ios',
): Promise<Account> {
  const account = await signInAccount(`ada${randomInt(100_000)}@example.com`, platform);
  const isExistingAccount = account.user.displayName !== '';
  if (isExistingAccount) return createAccount(displayName, platform);
  const { data: user } = await account.api.patch('/me', { displayName });
  return { ...account, user };
}

/** Stores a trip with records from test/factories.ts under a new ID, and returns that ID. */
export async function seedTrip(account: Account, seed: TripSeed = {}): Promise<string> {
  const tripId = randomUUID();
  await account.api.post('/trips', { id: tripId, ...getRecordFields<'trips'>(buildTrip(seed.trip)) });
  const changes = SEEDED_RESOURCES.flatMap((resource) =>
    (seed[resource] ?? []).map((record) => ({
      resource,
      action: 'create',
      id: record.id,
      fields: getRecordFields(record),
    })),
  );
  if (changes.length > 0) await account.api.post(`/trips/${tripId}/batch`, { changes });
  return tripId;
}

export async function fetchSnapshot(account: Account, tripId: string) {
  return (await account.api.get<TripSnapshot>(`/trips/${tripId}`)).data;
}
