// The fields that a client sends to create a record. An omitted field takes its column's default.
import { z } from 'zod';
import { limits } from '../../limits.js';
import {
  amountMinorSchema,
  createListSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  languageTagSchema,
  latitudeSchema,
  linkSchema,
  longitudeSchema,
  timeZoneSchema,
} from '../../schemas/fields.js';
import { albumEntryTypeSchema, itemKindSchema, optionSourceSchema, optionTagSchema } from './schemas.js';

const titleSchema = createRequiredTextSchema(limits.titleLength);
const shortTextSchema = createRequiredTextSchema(limits.shortTextLength);
const notesSchema = createTextSchema(limits.notesLength);
const sortIndexSchema = z.int32();

const placeShape = {
  placeName: createTextSchema(limits.titleLength).nullish(),
  lat: latitudeSchema.nullish(),
  lon: longitudeSchema.nullish(),
};

export const itemFieldsSchema = z.object({
  optionId: idSchema.nullish(),
  day: dateSchema,
  sortIndex: sortIndexSchema.optional(),
  kind: itemKindSchema,
  title: titleSchema,
  startAt: instantSchema.nullish(),
  endAt: instantSchema.nullish(),
  timeZone: timeZoneSchema,
  endTimeZone: timeZoneSchema.nullish(),
  ...placeShape,
  costMinor: amountMinorSchema.nullish(),
  notes: notesSchema.optional(),
  links: createListSchema(linkSchema, limits.linksPerItem).optional(),
  reservationCode: createTextSchema(limits.titleLength).nullish(),
  photoIds: createListSchema(idSchema, limits.photosPerItem).optional(),
  done: z.boolean().optional(),
});

export const branchFieldsSchema = z.object({
  label: titleSchema,
  day: dateSchema,
  sortIndex: sortIndexSchema.optional(),
  chosenOptionId: idSchema.nullish(),
});

export const optionFieldsSchema = z.object({
  branchId: idSchema,
  name: titleSchema,
  sortIndex: sortIndexSchema.optional(),
  source: optionSourceSchema.optional(),
  tag: optionTagSchema.nullish(),
  notes: notesSchema.optional(),
});

export const costLineFieldsSchema = z.object({
  label: titleSchema,
  date: dateSchema.nullish(),
  amountMinor: amountMinorSchema.nullish(),
});

export const todoFieldsSchema = z.object({
  itemId: idSchema.nullish(),
  text: shortTextSchema,
  done: z.boolean().optional(),
});

export const phraseFieldsSchema = z.object({
  source: shortTextSchema,
  target: shortTextSchema,
  transliteration: createTextSchema(limits.shortTextLength).nullish(),
  lang: languageTagSchema,
});

export const albumEntryFieldsSchema = z.object({
  type: albumEntryTypeSchema,
  photoId: idSchema.nullish(),
  ...placeShape,
  day: dateSchema.nullish(),
  text: notesSchema.optional(),
});

/** An entry keeps its type and photo, except that a photo whose upload was abandoned can become a note. */
export const albumEntryUpdateSchema = albumEntryFieldsSchema
  .extend({ type: z.literal('note'), photoId: z.null() })
  .partial();

export const commentFieldsSchema = z.object({ entryId: idSchema, text: shortTextSchema });

/** The version that an update or delete is based on. */
export const baseVersionSchema = z.object({ updatedAt: instantSchema });
