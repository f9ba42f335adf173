import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { z } from 'zod';

function formatColumn(column: PgColumn): SQL | PgColumn {
  const isInstant = column.getSQLType().startsWith('timestamp');
  return isInstant ? sql`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')` : column;
}

/** Returns a select list of those `columns` that `schema` has, with the API's names and formats. */
export function listFields(schema: z.ZodObject, columns: Record<string, PgColumn>): SQL {
  const fields = Object.entries(columns)
    .filter(([name]) => name in schema.shape)
    .map(([name, column]) => sql`${formatColumn(column)} as ${sql.identifier(name)}`);
  return sql.join(fields, sql`, `);
}

/** Returns an expression for the only row of `query` as a JSON object. */
export function toJsonObject(query: SQL): SQL {
  return sql`(select row_to_json(result_row) from (${query}) result_row)`;
}

/** Returns an expression for the rows of `query` as a JSON array. */
export function toJsonArray(query: SQL): SQL {
  return sql`array_to_json(array(select result_row from (${query}) result_row))`;
}
