import { z } from 'zod';
import { statusByErrorCode, type ErrorCode } from '../errors.js';
import { anyRecordSchema, changeResultSchema } from '../modules/records/changes.js';
import { resourceNames } from '../modules/records/resources.js';
import { tripSchema } from '../modules/trips/schemas.js';

const errorCodeSchema = z.enum(Object.keys(statusByErrorCode) as ErrorCode[]).meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string(),
    field: z.string().optional().describe('The dotted path of the invalid field.'),
    resource: z
      .enum(resourceNames)
      .optional()
      .describe("With record_not_found: the missing record's resource."),
    id: z.string().optional().describe("With record_not_found: the missing record's ID."),
    currentRecord: z
      .union([tripSchema, anyRecordSchema])
      .optional()
      .describe('With stale_write: the stored version of the (first) stale record.'),
    currentRecords: z
      .array(changeResultSchema.extend({ record: anyRecordSchema }))
      .optional()
      .describe('With stale_write: the stored version of every stale record of a batch.'),
  })
  .meta({ id: 'ErrorResponse' });
