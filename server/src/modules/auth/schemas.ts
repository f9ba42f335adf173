import { z } from 'zod';
import { platformSchema } from '../../schemas/fields.js';
import { userSchema } from '../users/schemas.js';

const emailSchema = z.string().trim().toLowerCase().max(254, { abort: true }).check(z.email());

export const requestCodeSchema = z.object({ email: emailSchema });

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'must be 6 digits'),
  platform: platformSchema,
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'Session' });

export type VerifyCodeInput = z.infer<typeof verifyCodeSchema>;
export type Session = z.infer<typeof sessionSchema>;
