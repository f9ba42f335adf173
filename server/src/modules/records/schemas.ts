import { z } from 'zod';
import {
  albumEntryTypeEnum,
  itemKindEnum,
  optionSourceEnum,
  optionTagEnum,
} from '../../db/schema/records.js';
import {
  storedDateSchema,
  storedIdSchema,
  storedInstantSchema,
  versionShape,
} from '../../schemas/responseFields.js';

const recordSchema = z.object({ id: storedIdSchema, tripId: storedIdSchema, ...versionShape });

export const itemKindSchema = z.enum(itemKindEnum.enumValues);
export const optionSourceSchema = z.enum(optionSourceEnum.enumValues);
export const optionTagSchema = z.enum(optionTagEnum.enumValues);
export const albumEntryTypeSchema = z.enum(albumEntryTypeEnum.enumValues);

export const itemSchema = recordSchema
  .extend({
    optionId: storedIdSchema.nullable(),
    day: storedDateSchema,
    sortIndex: z.number(),
    kind: itemKindSchema,
    title: z.string(),
    startAt: storedInstantSchema.nullable(),
    endAt: storedInstantSchema.nullable(),
    timeZone: z.string(),
    endTimeZone: z.string().nullable(),
    placeName: z.string().nullable(),
    lat: z.number().nullable(),
    lon: z.number().nullable(),
    costMinor: z.number().nullable(),
    notes: z.string(),
    links: z.array(z.string()),
    reservationCode: z.string().nullable(),
    photoIds: z.array(storedIdSchema),
    done: z.boolean(),
  })
  .meta({ id: 'Item' });

export const branchSchema = recordSchema
  .extend({
    label: z.string(),
    day: storedDateSchema,
    sortIndex: z.number(),
    chosenOptionId: storedIdSchema.nullable(),
  })
  .meta({ id: 'Branch' });

export const optionSchema = recordSchema
  .extend({
    branchId: storedIdSchema,
    name: z.string(),
    sortIndex: z.number(),
    source: optionSourceSchema,
    tag: optionTagSchema.nullable(),
    notes: z.string(),
  })
  .meta({ id: 'Option' });

export const costLineSchema = recordSchema
  .extend({ label: z.string(), date: storedDateSchema.nullable(), amountMinor: z.number().nullable() })
  .meta({ id: 'CostLine' });

export const todoSchema = recordSchema
  .extend({ itemId: storedIdSchema.nullable(), text: z.string(), done: z.boolean() })
  .meta({ id: 'Todo' });

export const phraseSchema = recordSchema
  .extend({
    tripId: storedIdSchema.nullable(),
    userId: storedIdSchema.nullable(),
    source: z.string(),
    target: z.string(),
    transliteration: z.string().nullable(),
    lang: z.string(),
  })
  .meta({ id: 'Phrase' });

export const albumEntrySchema = recordSchema
  .extend({
    type: albumEntryTypeSchema,
    photoId: storedIdSchema.nullable(),
    blobUrl: z.string().nullable().describe("The photo's path on this server."),
    placeName: z.string().nullable(),
    lat: z.number().nullable(),
    lon: z.number().nullable(),
    day: storedDateSchema.nullable(),
    text: z.string(),
    authorId: storedIdSchema,
    createdAt: storedInstantSchema,
  })
  .meta({ id: 'AlbumEntry' });

export const commentSchema = recordSchema
  .extend({
    entryId: storedIdSchema,
    text: z.string(),
    authorId: storedIdSchema,
    createdAt: storedInstantSchema,
  })
  .meta({ id: 'Comment' });

export type Item = z.infer<typeof itemSchema>;
export type Branch = z.infer<typeof branchSchema>;
export type Option = z.infer<typeof optionSchema>;
export type Phrase = z.infer<typeof phraseSchema>;
export type AlbumEntry = z.infer<typeof albumEntrySchema>;
export type Comment = z.infer<typeof commentSchema>;
