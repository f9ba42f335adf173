import { z } from 'zod';
import { limits } from '../../limits.js';
import { createRequiredTextSchema } from '../../schemas/fields.js';
import { storedIdSchema, storedInstantSchema } from '../../schemas/responseFields.js';

export const userSchema = z
  .object({
    id: storedIdSchema,
    email: z.string(),
    displayName: z.string().describe('Empty until the user sets it.'),
    notificationsEnabled: z.boolean(),
    createdAt: storedInstantSchema,
  })
  .meta({ id: 'User' });

export const updateUserSchema = z.object({
  displayName: createRequiredTextSchema(limits.displayNameLength).optional(),
  notificationsEnabled: z.boolean().optional(),
});

export type User = z.infer<typeof userSchema>;
export type UpdateUserInput = z.infer<typeof updateUserSchema>;
