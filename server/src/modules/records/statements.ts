import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { memoizeStatement, type QueryExecutor } from '../../db/database.js';
import { getNextVersion } from '../writes/versions.js';
import { resources, type AnyRecord, type ResourceName } from './resources.js';

interface Statement<Parameters> {
  execute(parameters: Parameters): Promise<AnyRecord[]>;
}

interface RecordStatements {
  select: Statement<{ ids: string[] }>;
  /** `patchesJson` is an array of objects, each with an `id` and the fields to change. */
  update: Statement<{ ids: string[]; patchesJson: string; userId: string }>;
}

function prepareStatements(executor: QueryExecutor, resource: ResourceName): RecordStatements {
  const { table, updateSchema } = resources[resource];
  // The subquery hides the number of IDs from the planner, which would otherwise plan every execution again.
  const hasListedId = sql`${table.id} = any(array(select unnest(${sql.placeholder('ids')}::uuid[])))`;

  const editableColumns = Object.entries(getTableColumns(table)).filter(
    ([field]) => field in updateSchema.shape,
  );
  const columnDefinitions = editableColumns.map(([field, column]) => `"${field}" ${column.getSQLType()}`);
  // `?` tests for the key, which distinguishes an omitted field from one that is set to null.
  const assignments = editableColumns.map(([field, column]) => [
    field,
    sql`case when patch_json ? ${field} then patch.${sql.identifier(field)} else ${column} end`.inlineParams(),
  ]);

  return {
    select: executor.select().from(table).where(hasListedId).prepare(`select_${resource}`),
    update: executor
      .update(table)
      .set({
        ...Object.fromEntries(assignments),
        ...getNextVersion(table, sql`${sql.placeholder('userId')}`),
      })
      .from(
        sql`jsonb_array_elements(${sql.placeholder('patchesJson')}) patch_json,
          jsonb_to_record(patch_json) patch(id uuid, ${sql.raw(columnDefinitions.join(', '))})`,
      )
      .where(and(hasListedId, eq(table.id, sql`patch.id`)))
      .returning(getTableColumns(table))
      .prepare(`update_${resource}`),
  } as RecordStatements;
}

const getStatementCache = memoizeStatement((): Partial<Record<ResourceName, RecordStatements>> => ({}));

/** Each statement handles any number of records, because it runs while the trip's row lock is held. */
export function getRecordStatements(executor: QueryExecutor, resource: ResourceName): RecordStatements {
  return (getStatementCache(executor)[resource] ??= prepareStatements(executor, resource));
}
