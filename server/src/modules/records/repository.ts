import { inArray } from 'drizzle-orm';
import type { PgInsertValue } from 'drizzle-orm/pg-core';
import { comments, options } from '../../db/schema/records.js';
import { ApiError } from '../../errors.js';
import type { Write } from '../writes/types.js';
import type { CreateChange, RecordChange, UpdateChange } from './changes.js';
import { resourceNames, resources, type AnyRecord, type ResourceName } from './resources.js';
import { getRecordStatements } from './statements.js';

type RecordTarget = Pick<RecordChange, 'resource' | 'id'>;
export type StoredRecord = RecordTarget & { record: AnyRecord };
export type RecordPatch = Pick<UpdateChange, 'resource' | 'id' | 'fields'>;

/** PostgreSQL accepts 65,535 parameters per statement, and an insert takes one per column and row. */
const MAX_ROWS_PER_INSERT = 1_000;

/** The foreign keys with ON DELETE CASCADE. */
const CASCADES = [
  { parentResource: 'branches', resource: 'options', parentIdColumn: options.branchId },
  { parentResource: 'albumEntries', resource: 'comments', parentIdColumn: comments.entryId },
] as const;

export function groupByResource<Target extends RecordTarget>(targets: Target[]): [ResourceName, Target[]][] {
  return resourceNames
    .map((name): [ResourceName, Target[]] => [name, targets.filter(({ resource }) => resource === name)])
    .filter(([, group]) => group.length > 0);
}

export function createRecordNotFoundError({ resource, id }: RecordTarget): ApiError {
  return new ApiError('record_not_found', `id (${id}) names no record in ${resource}`, {
    details: { resource, id },
  });
}

function findUnmatchedTarget(targets: RecordTarget[], rows: { id: string }[]): RecordTarget | undefined {
  const rowIds = new Set(rows.map(({ id }) => id));
  return targets.find(({ id }) => !rowIds.has(id));
}

function isRecordInScope({ trip, userId }: Write, record: AnyRecord): boolean {
  if (trip) return record.tripId === trip.id;
  return record.tripId === null && 'userId' in record && record.userId === userId;
}

/** Omits the records of other trips, and the private phrases of other users. */
export async function selectRecords(write: Write, targets: RecordTarget[]): Promise<AnyRecord[]> {
  const records: AnyRecord[] = [];
  for (const [resource, group] of groupByResource(targets)) {
    const ids = group.map(({ id }) => id);
    records.push(...(await getRecordStatements(write.transaction, resource).select.execute({ ids })));
  }
  return records.filter((record) => isRecordInScope(write, record));
}

/** Returns the records to which deleting `targets` cascades. */
export async function selectChildRecords(
  { transaction }: Write,
  targets: RecordTarget[],
): Promise<StoredRecord[]> {
  const children: StoredRecord[] = [];
  for (const { parentResource, resource, parentIdColumn } of CASCADES) {
    const parentIds = targets.filter((target) => target.resource === parentResource).map(({ id }) => id);
    if (parentIds.length === 0) continue;

    const { table } = resources[resource];
    const records = await transaction.select().from(table).where(inArray(parentIdColumn, parentIds));
    children.push(...records.map((record) => ({ resource, id: record.id, record })));
  }
  return children;
}

export async function insertRecords(
  { transaction, userId, trip }: Write,
  changes: CreateChange[],
): Promise<AnyRecord[]> {
  // Drizzle ignores the properties for which a table has no column.
  const serverFields = { tripId: trip?.id, userId, authorId: userId, updatedBy: userId };

  const records: AnyRecord[] = [];
  for (const [resource, group] of groupByResource(changes)) {
    const { table } = resources[resource];
    const values = group.map(({ id, fields }) => ({ ...fields, ...serverFields, id }));
    const rows: AnyRecord[] = [];
    for (let offset = 0; offset < values.length; offset += MAX_ROWS_PER_INSERT) {
      const insertedRows = await transaction
        .insert(table)
        .values(values.slice(offset, offset + MAX_ROWS_PER_INSERT) as PgInsertValue<typeof table>[])
        .onConflictDoNothing()
        .returning();
      rows.push(...(insertedRows as AnyRecord[]));
    }

    const skippedChange = findUnmatchedTarget(group, rows);
    if (skippedChange) {
      throw new ApiError('id_in_use', `id (${skippedChange.id}) already names a record in ${resource}`);
    }
    records.push(...rows);
  }
  return records;
}

export async function updateRecords(
  { transaction, userId }: Write,
  changes: RecordPatch[],
): Promise<AnyRecord[]> {
  const records: AnyRecord[] = [];
  for (const [resource, group] of groupByResource(changes)) {
    const rows = await getRecordStatements(transaction, resource).update.execute({
      ids: group.map(({ id }) => id),
      patchesJson: JSON.stringify(group.map(({ id, fields }) => ({ ...fields, id }))),
      userId,
    });

    // A record is missing if the same batch deleted its branch or album entry.
    const skippedChange = findUnmatchedTarget(group, rows);
    if (skippedChange) throw createRecordNotFoundError(skippedChange);
    records.push(...rows);
  }
  return records;
}

export async function deleteRecords({ transaction }: Write, targets: RecordTarget[]): Promise<void> {
  for (const [resource, group] of groupByResource(targets)) {
    const { table } = resources[resource];
    const ids = group.map(({ id }) => id);
    await transaction.delete(table).where(inArray(table.id, ids));
  }
}
