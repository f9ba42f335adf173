import { z } from 'zod';
import { countDaysBetween } from '../../calendarDates.js';
import { limits } from '../../limits.js';
import {
  amountMinorSchema,
  createListSchema,
  createRequiredTextSchema,
  createTextSchema,
  currencySchema,
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  partySizeSchema,
  timeZoneSchema,
} from '../../schemas/fields.js';
import { storedDateSchema, storedIdSchema, storedInstantSchema } from '../../schemas/responseFields.js';
import { branchSchema, itemSchema, optionSchema } from '../records/schemas.js';

const jobIdSchema = idSchema
  .optional()
  .describe('Lets the client poll and cancel the job at once. Repeating a request returns the same job.');

export const jobParamsSchema = z.object({ jobId: idSchema });

const draftInputSchema = z.object({
  destination: createRequiredTextSchema(limits.titleLength),
  destLat: latitudeSchema.nullable().default(null),
  destLon: longitudeSchema.nullable().default(null),
  startDate: dateSchema,
  endDate: dateSchema,
  timeZone: timeZoneSchema,
  currency: currencySchema,
  partySize: partySizeSchema.default(1),
  interests: createListSchema(
    createRequiredTextSchema(limits.interestLength),
    limits.interestsPerDraft,
  ).default([]),
  pace: z.enum(['relaxed', 'normal', 'packed']).default('normal'),
  dailyBudgetMinor: amountMinorSchema.nullable().default(null).describe('For the whole party.'),
  notes: createTextSchema(limits.shortTextLength).default(''),
});

export const createDraftSchema = draftInputSchema
  .extend({ id: jobIdSchema, mode: z.enum(['fast', 'quality']) })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    message: 'must be on or after startDate',
  })
  .refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) < limits.tripDays, {
    path: ['endDate'],
    message: `must give a trip of at most ${limits.tripDays} days`,
  })
  .refine(({ destLat, destLon }) => (destLat === null) === (destLon === null), {
    path: ['destLon'],
    message: 'must be set together with destLat',
  });

const alternativeTypeSchema = z.enum(['rain', 'slower', 'cheaper', 'quiet']);

const targetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('branch'), branchId: idSchema }),
  z.object({
    type: z.literal('itemRange'),
    itemIds: createListSchema(idSchema, limits.itemsPerTrip).refine(
      (ids) => ids.length > 0,
      'must not be empty',
    ),
  }),
]);

const alternativeInputSchema = z.object({
  tripId: idSchema,
  day: dateSchema,
  type: alternativeTypeSchema,
  target: z
    .discriminatedUnion('type', [...targetSchema.options, z.object({ type: z.literal('wholeDay') })])
    .nullable()
    .default(null)
    .describe("By default the day's largest branch or, if it has none, its largest range."),
});

export const createAlternativeSchema = alternativeInputSchema.extend({ id: jobIdSchema });

export const acceptJobSchema = z
  .object({
    title: createRequiredTextSchema(limits.tripTitleLength).optional().describe("Replaces a draft's title."),
  })
  .nullish();

const draftDaySchema = z.object({
  date: storedDateSchema,
  area: z.string(),
  theme: z.string(),
  overBudgetMinor: z.number().describe('0 if the day is within the daily budget.'),
});

const draftResultSchema = z
  .object({
    isSample: z.boolean(),
    tripId: storedIdSchema.describe("The ID of the trip that Accept creates, which is the job's."),
    title: z.string(),
    days: z.array(draftDaySchema),
    items: z.array(itemSchema),
    branches: z.array(branchSchema),
    options: z.array(optionSchema),
  })
  .meta({ id: 'DraftResult' });

const alternativeProposalSchema = z
  .object({
    target: targetSchema,
    label: z.string().describe("The branch's label, or the one that Accept gives the range's new branch."),
    option: optionSchema,
    items: z.array(itemSchema).describe("Each item's notes hold the reason for it."),
    currentItemIds: z.array(storedIdSchema).describe('The items that the option was compared with.'),
    nextItemId: storedIdSchema.nullable().describe('The first timed item after the target.'),
  })
  .meta({ id: 'AlternativeProposal' });

const alternativeResultSchema = z
  .object({ isSample: z.boolean(), currency: z.string(), proposals: z.array(alternativeProposalSchema) })
  .meta({ id: 'AlternativeResult' });

const progressSchema = z.object({
  step: z.enum(['search', 'outline', 'days', 'alternatives']),
  completedCount: z.number(),
  totalCount: z.number(),
});

const jobErrorSchema = z.enum([
  'timeout',
  'model_unavailable',
  'model_busy',
  'model_refused',
  'search_unavailable',
  'invalid_reply',
  'no_alternative_found',
  'internal_error',
]);

const jobSchema = z.object({
  id: storedIdSchema,
  userId: storedIdSchema,
  tripId: storedIdSchema.nullable(),
  status: z.enum(['queued', 'running', 'done', 'failed']),
  progress: progressSchema.nullable(),
  error: jobErrorSchema.nullable(),
  createdAt: storedInstantSchema,
  deadlineAt: storedInstantSchema,
  acceptedAt: storedInstantSchema.nullable(),
});

const draftJobSchema = jobSchema.extend({ mode: z.enum(['fast', 'quality']), input: draftInputSchema });
const alternativeJobSchema = jobSchema.extend({
  mode: z.literal('alternative'),
  input: alternativeInputSchema,
});

export const aiJobSummarySchema = z
  .discriminatedUnion('mode', [draftJobSchema, alternativeJobSchema])
  .meta({ id: 'AiJobSummary' });

export const aiJobSchema = z
  .discriminatedUnion('mode', [
    draftJobSchema.extend({ result: draftResultSchema.nullable() }),
    alternativeJobSchema.extend({ result: alternativeResultSchema.nullable() }),
  ])
  .meta({ id: 'AiJob' });

export const aiStatusSchema = z
  .object({
    hasModel: z.boolean(),
    hasWebSearch: z.boolean(),
    isSample: z.boolean(),
    remainingRequestCount: z.number(),
  })
  .meta({ id: 'AiStatus' });

export type DraftInput = z.infer<typeof draftInputSchema>;
export type CreateDraftInput = z.infer<typeof createDraftSchema>;
export type Pace = DraftInput['pace'];
export type DraftPreferences = Pick<DraftInput, 'interests' | 'pace' | 'notes'>;
export type DraftResult = z.infer<typeof draftResultSchema>;
export type AlternativeType = z.infer<typeof alternativeTypeSchema>;
export type AlternativeTarget = z.infer<typeof targetSchema>;
export type AlternativeInput = z.infer<typeof alternativeInputSchema>;
export type CreateAlternativeInput = z.infer<typeof createAlternativeSchema>;
export type AlternativeProposal = z.infer<typeof alternativeProposalSchema>;
export type AlternativeResult = z.infer<typeof alternativeResultSchema>;
export type AiJobProgress = z.infer<typeof progressSchema>;
export type AiJobError = z.infer<typeof jobErrorSchema>;
export type AiJob = z.infer<typeof aiJobSchema>;
export type AiJobSummary = z.infer<typeof aiJobSummarySchema>;
export type AiStatus = z.infer<typeof aiStatusSchema>;
export type DraftJob = Exclude<AiJob, { mode: 'alternative' }>;
export type AlternativeJob = Extract<AiJob, { mode: 'alternative' }>;
