import { z } from 'zod';
import { createTextSchema, platformSchema } from '../../schemas/fields.js';
import { storedIdSchema, storedInstantSchema } from '../../schemas/responseFields.js';
import { normalizeInviteCode } from './codes.js';

export const inviteParamsSchema = z.object({
  code: createTextSchema(100)
    .overwrite(normalizeInviteCode)
    .describe('Case, spaces and hyphens are ignored.'),
});

export const inviteSchema = z
  .object({
    code: z.string(),
    url: z.string().describe('The link to share.'),
    tripId: storedIdSchema,
    createdBy: storedIdSchema,
    platform: platformSchema,
    expiresAt: storedInstantSchema,
    usedAt: storedInstantSchema.nullable(),
  })
  .meta({ id: 'Invite' });

export type Invite = z.infer<typeof inviteSchema>;
export type StoredInvite = Omit<Invite, 'url'>;
