import { writeFile } from 'node:fs/promises';
import { buildApp } from '../src/app.js';
import { connectDatabase } from '../src/db/database.js';
import { createFakeDependencies } from '../test/fakes/fakeDependencies.js';
import { devDatabaseUrl } from './postgres.js';

/** Zod adds a long regular expression to every string format, although the format says the same. */
function omitFormatPatterns(this: { format?: string }, key: string, value: unknown): unknown {
  return key === 'pattern' && this.format ? undefined : value;
}

// The pool connects on its first query, and collecting the route schemas runs none.
const app = await buildApp(createFakeDependencies(connectDatabase(devDatabaseUrl)));
await app.ready();
const json = JSON.stringify(app.swagger(), omitFormatPatterns, 2);
await writeFile(new URL('../openapi.json', import.meta.url), `${json}\n`);
await app.close();
