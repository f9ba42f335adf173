import { z } from 'zod';
import { getMinorUnitDigits } from '../../../currencies.js';
import { limits } from '../../../limits.js';
import { createReplyTextSchema } from './prompt.js';
import type { Violation } from './violations.js';

/** The part of an item that the model writes, in both drafts and alternatives. */
export const activitySchema = z.object({
  kind: z.enum(['sight', 'meal', 'transport', 'other']),
  title: createReplyTextSchema(limits.titleLength).describe('Up to 6 words'),
  placeName: createReplyTextSchema(limits.titleLength).nullable().describe('The name of the venue'),
  lat: z.number().nullable().describe('Null unless known'),
  lon: z.number().nullable(),
  cost: z
    .number()
    .refine((cost) => cost >= 0, 'must not be negative')
    .nullable()
    .describe('Estimate for the whole party in trip.currency; 0 if free; null if unknown'),
});

export type Activity = z.infer<typeof activitySchema>;

export function convertToMinorUnits(amount: number, currency: string): number {
  return Math.round(amount * 10 ** getMinorUnitDigits(currency));
}

export function convertToMajorUnits(amountMinor: number, currency: string): number {
  return amountMinor / 10 ** getMinorUnitDigits(currency);
}

/** Sums in minor units, as the app does, so that rounding cannot change a comparison. Null counts as 0. */
export function sumCostsMinor(activities: Pick<Activity, 'cost'>[], currency: string): number {
  return activities.reduce((sum, { cost }) => sum + convertToMinorUnits(cost ?? 0, currency), 0);
}

export function findAmountViolations(activities: Activity[], currency: string): Violation[] {
  return activities
    .filter((activity) => sumCostsMinor([activity], currency) > limits.amountMinor)
    .map(({ title, cost }) => ({
      rule: 'schema',
      message: `The cost of "${title}" (${cost}) is too large.`,
    }));
}
