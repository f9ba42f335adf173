import { and, eq, inArray } from 'drizzle-orm';
import type { PgInsertValue } from 'drizzle-orm/pg-core';
import { ApiError } from '../../errors.js';
import type { Write } from '../writes/types.js';
import { getNextVersion } from '../writes/versions.js';
import type { CreateChange, RecordChange, UpdateChange } from './changes.js';
import { isInWriteScope, resourceNames, resources, type AnyRecord, type ResourceName } from './resources.js';

type RecordTarget = Pick<RecordChange, 'resource' | 'id'>;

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

export async function selectRecords(write: Write, targets: RecordTarget[]): Promise<AnyRecord[]> {
  const records: AnyRecord[] = [];
  for (const [resource, group] of groupByResource(targets)) {
    const { table } = resources[resource];
    const ids = group.map(({ id }) => id);
    const rows = await write.transaction
      .select()
      .from(table)
      .where(and(isInWriteScope(write, resource), inArray(table.id, ids)));
    records.push(...(rows as AnyRecord[]));
  }
  return records;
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
    const rows = await transaction
      .insert(table)
      .values(values as PgInsertValue<typeof table>[])
      .onConflictDoNothing()
      .returning();

    if (rows.length < group.length) {
      const rejectedChange = group.find(({ id }) => !rows.some((row) => row.id === id));
      throw new ApiError('id_in_use', `id (${rejectedChange?.id}) already names a record in ${resource}`);
    }
    records.push(...(rows as AnyRecord[]));
  }
  return records;
}

export async function updateRecords(
  { transaction, userId }: Write,
  changes: UpdateChange[],
): Promise<AnyRecord[]> {
  const records: AnyRecord[] = [];
  for (const change of changes) {
    const { table } = resources[change.resource];
    const [row] = await transaction
      .update(table)
      .set({ ...change.fields, ...getNextVersion(table, userId) })
      .where(eq(table.id, change.id))
      .returning();

    // The same batch deleted the record's branch or album entry.
    if (!row) throw createRecordNotFoundError(change);
    records.push(row as AnyRecord);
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
