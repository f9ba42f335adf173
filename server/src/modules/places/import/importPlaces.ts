import { pipeline } from 'node:stream/promises';
import { sql } from 'drizzle-orm';
import { from as copyFrom } from 'pg-copy-streams';
import { runTransaction, type Database, type Transaction } from '../../../db/database.js';
import { placeImports, placeNames, places } from '../../../db/schema/places.js';
import { computeDataVersion } from './dataFiles.js';
import type { PlaceEntry } from './placeEntry.js';

const COPY_PLACES = `copy places
  (id, name, label, kind, country_code, lat, lon, time_zone, currency, language, qualifiers)
  from stdin (freeze, null '')`;
const COPY_PLACE_NAMES =
  'copy place_names (search_key, place_id, is_primary, exact_score, prefix_score) from stdin (freeze)';

function escapeCopyText(text: string): string {
  return text.replace(/[\\\t\n\r]/g, '\\$&');
}

function formatPlaceRow(id: number, entry: PlaceEntry): string {
  const { kind, lat, lon, timeZone, country } = entry;
  const qualifiers = ` ${[...entry.qualifierWords, ...country.qualifierWords].join(' ')} `;
  const [name, label] = [entry.name, entry.label].map(escapeCopyText);
  const { code, currency, language } = country;
  return `${[id, name, label, kind, code, lat, lon, timeZone, currency, language, qualifiers].join('\t')}\n`;
}

function formatNameRows(placeId: number, { searchNames }: PlaceEntry): string {
  const rowByKey = new Map<string, string>();
  for (const { searchKey, isPrimary, exactScore, prefixScore } of searchNames) {
    if (searchKey === '' || rowByKey.has(searchKey)) continue;
    rowByKey.set(searchKey, `${searchKey}\t${placeId}\t${isPrimary}\t${exactScore}\t${prefixScore}\n`);
  }
  return [...rowByKey.values()].join('');
}

/** Names go first, so that PostgreSQL indexes one batch while this process builds the next. */
async function copyEntries(transaction: Transaction, batches: AsyncIterable<PlaceEntry[]>): Promise<void> {
  const placeChunks: string[] = [];

  async function* generateNameChunks(): AsyncGenerator<string> {
    let firstId = 1;
    for await (const entries of batches) {
      yield entries.map((entry, index) => formatNameRows(firstId + index, entry)).join('');
      placeChunks.push(entries.map((entry, index) => formatPlaceRow(firstId + index, entry)).join(''));
      firstId += entries.length;
    }
  }

  await pipeline(generateNameChunks, transaction.$client.query(copyFrom(COPY_PLACE_NAMES)));
  await pipeline(placeChunks, transaction.$client.query(copyFrom(COPY_PLACES)));
}

/** Replaces the stored place list with the bundled one. Returns false if it was already current. */
export async function importPlaces(database: Database): Promise<boolean> {
  const dataVersion = await computeDataVersion();

  return runTransaction(database, async (transaction) => {
    // A concurrent import waits here, and then finds the current version.
    await transaction.execute(sql`lock table ${placeImports}`);
    const [storedImport] = await transaction.select().from(placeImports);
    if (storedImport?.dataVersion === dataVersion) return false;

    // The data packages are loaded only by a process that has to import them.
    const { loadEntryBatches } = await import('./entryBatches.js');
    await transaction.execute(sql`truncate ${places}, ${placeNames}, ${placeImports}`);
    await copyEntries(transaction, loadEntryBatches());
    await transaction.insert(placeImports).values({ dataVersion });
    await transaction.execute(sql`analyze ${places} (id), ${placeNames} (search_key, prefix_score)`);
    return true;
  });
}
