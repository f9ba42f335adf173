import { z } from 'zod';
import { roleEnum } from '../../db/schema/trips.js';
import { limits } from '../../limits.js';
import {
  amountMinorSchema,
  createRequiredTextSchema,
  createTextSchema,
  currencySchema,
  dateSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  partySizeSchema,
  timeZoneSchema,
} from '../../schemas/fields.js';
import {
  storedDateSchema,
  storedIdSchema,
  storedInstantSchema,
  versionShape,
} from '../../schemas/responseFields.js';
import {
  branchSchema,
  costLineSchema,
  itemSchema,
  optionSchema,
  phraseSchema,
  todoSchema,
} from '../records/schemas.js';
import { voteSchema } from '../votes/schemas.js';

export const tripParamsSchema = z.object({ tripId: idSchema });

export const tripSchema = z
  .object({
    id: storedIdSchema,
    ownerId: storedIdSchema,
    title: z.string(),
    destination: z.string(),
    destLat: z.number().nullable(),
    destLon: z.number().nullable(),
    startDate: storedDateSchema,
    endDate: storedDateSchema,
    timeZone: z.string(),
    currency: z.string(),
    partySize: z.number(),
    budgetMinor: z.number().nullable(),
    createdByAi: z.boolean(),
    coverPhotoId: storedIdSchema.nullable(),
    revision: z.number(),
    ...versionShape,
  })
  .meta({ id: 'Trip' });

export const tripSummarySchema = tripSchema.extend({ memberCount: z.number() }).meta({ id: 'TripSummary' });

export const memberSchema = z
  .object({
    tripId: storedIdSchema,
    userId: storedIdSchema,
    role: z.enum(roleEnum.enumValues),
    joinedAt: storedInstantSchema,
    displayName: z.string(),
  })
  .meta({ id: 'Member' });

export const tripSnapshotSchema = z
  .object({
    trip: tripSchema,
    members: z.array(memberSchema),
    items: z.array(itemSchema),
    branches: z.array(branchSchema),
    options: z.array(optionSchema),
    votes: z.array(voteSchema),
    costLines: z.array(costLineSchema),
    todos: z.array(todoSchema),
    phrases: z.array(phraseSchema),
  })
  .meta({ id: 'TripSnapshot' });

const tripFieldsSchema = z.object({
  title: createRequiredTextSchema(limits.tripTitleLength),
  destination: createTextSchema(limits.titleLength),
  destLat: latitudeSchema.nullish(),
  destLon: longitudeSchema.nullish(),
  startDate: dateSchema,
  endDate: dateSchema,
  timeZone: timeZoneSchema,
  partySize: partySizeSchema.optional(),
  budgetMinor: amountMinorSchema.nullish(),
  coverPhotoId: idSchema.nullish(),
});

export const createTripSchema = tripFieldsSchema.extend({ id: idSchema, currency: currencySchema });

export const updateTripSchema = tripFieldsSchema.partial().extend({
  updatedAt: instantSchema,
  currency: currencySchema.optional().describe('Refused if it differs: use change-currency.'),
});

export const shiftDatesSchema = z.object({
  startDate: dateSchema,
  endDate: dateSchema.optional().describe('By default the trip keeps its length.'),
});

export const changeCurrencySchema = z.object({ currency: currencySchema });

export type Trip = z.infer<typeof tripSchema>;
export type TripSummary = z.infer<typeof tripSummarySchema>;
export type TripSnapshot = z.infer<typeof tripSnapshotSchema>;
export type CreateTripInput = z.infer<typeof createTripSchema>;
export type UpdateTripInput = z.infer<typeof updateTripSchema>;
export type ShiftDatesInput = z.infer<typeof shiftDatesSchema>;
