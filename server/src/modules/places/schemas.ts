import { z } from 'zod';
import { placeKindEnum } from '../../db/schema/places.js';
import { limits } from '../../limits.js';
import { createTextSchema, latitudeSchema, longitudeSchema } from '../../schemas/fields.js';

export const placeSchema = z
  .object({
    id: z.string().describe('Unique in the place list. It changes when the list is updated.'),
    name: z.string(),
    label: z.string().describe('The name followed by its region and country.'),
    kind: z.enum(placeKindEnum.enumValues),
    countryCode: z.string(),
    lat: z.number(),
    lon: z.number(),
    timeZone: z.string(),
    currency: z.string(),
    language: z.string().nullable().describe("The ISO 639-1 code of the country's main language."),
  })
  .meta({ id: 'Place' });

export type Place = z.infer<typeof placeSchema>;

// Coercion alone would read an empty parameter as 0.
const numberParameterSchema = z.preprocess((text) => (text === '' ? NaN : text), z.coerce.number());

export const placeQuerySchema = z
  .object({
    query: createTextSchema(limits.titleLength),
    lat: numberParameterSchema
      .pipe(latitudeSchema)
      .optional()
      .describe('With lon, ranks nearby places higher.'),
    lon: numberParameterSchema.pipe(longitudeSchema).optional(),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    path: ['lon'],
    message: 'must be given together with lat',
  });
