import { z } from 'zod';
import { idSchema } from '../../schemas/fields.js';
import { storedIdSchema } from '../../schemas/responseFields.js';
import { tripParamsSchema } from '../trips/schemas.js';

export const binarySchema = z
  .custom<Buffer>(Buffer.isBuffer, 'must be a file')
  .meta({ type: 'string', format: 'binary' });

export const photoSizeSchema = z.enum(['full', 'thumbnail']);

export const photoParamsSchema = tripParamsSchema.extend({ photoId: idSchema });

export const photoQuerySchema = z.object({ size: photoSizeSchema.default('full') });

export const uploadPhotoSchema = z.object({ id: idSchema, file: binarySchema });

export const photoSchema = z
  .object({
    id: storedIdSchema,
    tripId: storedIdSchema,
    authorId: storedIdSchema,
    width: z.number(),
    height: z.number(),
  })
  .meta({ id: 'Photo' });

export type Photo = z.infer<typeof photoSchema>;
export type PhotoSize = z.infer<typeof photoSizeSchema>;
