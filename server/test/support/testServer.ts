import { randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';
import { buildApp, type AppDependencies } from '../../src/app.js';
import { connectDatabase, getOnlyRow, runTransaction } from '../../src/db/database.js';
import { memberships } from '../../src/db/schema/trips.js';
import { users } from '../../src/db/schema/users.js';
import { createSession } from '../../src/modules/auth/sessions.js';
import { incrementTripRevision } from '../../src/modules/writes/revisions.js';
import type { Platform } from '../../src/schemas/fields.js';
import { createFakeDependencies } from '../fakes/fakeDependencies.js';
import { runQueuedJobs } from './jobs.js';
import { createTestClient, type TestClient } from './testClient.js';
import { createTestDatabase } from './testDatabase.js';

/** A signed-in user, and a client that sends their token. */
export interface TestUser extends TestClient {
  id: string;
  email: string;
  token: string;
}

interface UserOptions {
  displayName?: string;
  platform?: Platform;
}

/** Builds the real app on a database of its own. Call it at the top level of a test file. */
export async function startTestServer<Overrides extends Partial<AppDependencies> = object>(
  overrides?: Overrides,
) {
  const databaseUrl = await createTestDatabase();
  const database = connectDatabase(databaseUrl);
  const dependencies = Object.assign(createFakeDependencies(database), overrides);
  const app = await buildApp(dependencies);

  afterAll(async () => {
    await app.close();
    await database.$client.end();
  });

  async function createUser({ displayName = 'Mia', platform = 'ios' }: UserOptions = {}): Promise<TestUser> {
    const email = `${randomUUID()}@example.com`;
    const { id } = getOnlyRow(await database.insert(users).values({ email, displayName }).returning());
    const token = await createSession(database, id, platform);
    return { id, email, token, ...createTestClient(app, token) };
  }

  async function createMember(tripId: string, options?: UserOptions): Promise<TestUser> {
    const member = await createUser({ displayName: 'Jonas', ...options });
    await runTransaction(database, async (transaction) => {
      await incrementTripRevision(transaction, tripId);
      await transaction.insert(memberships).values({ tripId, userId: member.id, role: 'member' });
    });
    return member;
  }

  return {
    ...dependencies,
    app,
    databaseUrl,
    anonymous: createTestClient(app),
    createUser,
    createMember,
    runJobs: () => runQueuedJobs(dependencies),
  };
}
