import { z } from 'zod';

// PostgreSQL guarantees these formats, so responses document them without checking them again.
export const storedIdSchema = z.string().meta({ format: 'uuid' });
export const storedDateSchema = z.string().meta({ format: 'date' });
export const storedInstantSchema = z.string().meta({ format: 'date-time' });

/** The fields of every editable record. */
export const versionShape = {
  updatedAt: storedInstantSchema,
  updatedBy: storedIdSchema.nullable(),
};

/** The response schema of a 204. */
export const noContentSchema = z.undefined().describe('No content');
