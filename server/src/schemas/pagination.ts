import { z } from 'zod';
import { limits } from '../limits.js';
import { idSchema, instantSchema } from './fields.js';

export interface Cursor {
  createdAt: string;
  id: string;
}

export interface Page<Row> {
  data: Row[];
  nextCursor: string | null;
}

export function encodeCursor({ createdAt, id }: Cursor): string {
  return `${createdAt}_${id}`;
}

function decodeCursor(cursor: string): Cursor {
  const [createdAt = '', id = ''] = cursor.split('_');
  return { createdAt, id };
}

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .transform(decodeCursor)
    .pipe(z.object({ createdAt: instantSchema, id: idSchema }))
    .optional()
    .describe('The nextCursor of the previous page.'),
  limit: z.coerce.number().int().min(1).max(limits.pageSize).default(100),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export function createPageSchema<RowSchema extends z.ZodType>(
  rowSchema: RowSchema,
): z.ZodObject<{ data: z.ZodArray<RowSchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ data: z.array(rowSchema), nextCursor: z.string().nullable() });
}
