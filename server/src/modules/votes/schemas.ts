import { z } from 'zod';
import { idSchema } from '../../schemas/fields.js';
import { storedIdSchema } from '../../schemas/responseFields.js';

export const voteParamsSchema = z.object({ tripId: idSchema, branchId: idSchema });

export const setVoteSchema = z.object({ optionId: idSchema });

export const voteSchema = z
  .object({
    tripId: storedIdSchema,
    branchId: storedIdSchema,
    userId: storedIdSchema,
    optionId: storedIdSchema,
  })
  .meta({ id: 'Vote' });

export type Vote = z.infer<typeof voteSchema>;
