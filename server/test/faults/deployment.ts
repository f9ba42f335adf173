import { afterAll } from 'vitest';
import { queryMaintenanceDatabase } from '../../dev/postgres.js';
import { startServerProcess, type ServerProcess } from '../support/serverProcess.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { createHttpClient } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

/** A database and an SMTP server, shared by any number of server processes with a 512 MB heap. */
export async function createDeployment() {
  const { database, databaseUrl, createUser, createMember } = await startTestServer();
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const smtpServer = await startSmtpServer();

  const serverProcesses: ServerProcess[] = [];
  afterAll(() => Promise.all(serverProcesses.map(({ stopProcess }) => stopProcess())));

  async function startInstance(settings: Record<string, string> = {}) {
    const serverProcess = await startServerProcess({
      DATABASE_URL: databaseUrl,
      PGAPPNAME: 'instance',
      SMTP_URL: smtpServer.smtpUrl,
      ...settings,
    });
    serverProcesses.push(serverProcess);
    return {
      ...serverProcess,
      createClient: (user?: { token: string }) => createHttpClient(serverProcess.url, user?.token),
    };
  }

  async function dropInstanceConnections() {
    await queryMaintenanceDatabase(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = '${databaseName}' and application_name = 'instance'`);
  }

  async function allowNewConnections(isAllowed: boolean) {
    await queryMaintenanceDatabase(`alter database ${databaseName} allow_connections ${isAllowed}`);
  }

  return {
    database,
    smtpServer,
    createUser,
    createMember,
    startInstance,
    dropInstanceConnections,
    allowNewConnections,
  };
}
