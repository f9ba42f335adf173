import { LRUCache } from 'lru-cache';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { isCurrencyCode } from '../currencies.js';
import { platformEnum } from '../db/schema/users.js';
import { limits } from '../limits.js';

const MIN_YEAR = 1900;
const MAX_YEAR = 2999;
const YEAR_RULE = `year must be between ${MIN_YEAR} and ${MAX_YEAR}`;

export function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed();
}

// Each validity check constructs an Intl.DateTimeFormat, which is slow enough to dominate a batch.
const timeZoneValidity = new LRUCache<string, boolean>({
  max: 1_000,
  memoMethod: (name) => IANAZone.isValidZone(name),
});

/** Text that is stored as typed and may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, { abort: true })
    .refine(isStorableText, 'must not contain NUL or a lone surrogate');
}

/** Text that is trimmed and must not be blank. */
export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).trim().min(1);
}

/** Zod validates every element before the length, so an oversized array is truncated first to fail fast. */
export function createListSchema<Element extends z.ZodType>(
  elementSchema: Element,
  maxLength: number,
): z.ZodType<z.output<Element>[], z.input<Element>[]> {
  return z.preprocess(
    (list: z.input<Element>[]) => (Array.isArray(list) ? list.slice(0, maxLength + 1) : list),
    z.array(elementSchema).max(maxLength),
  );
}

export const idSchema = z.guid().toLowerCase();

export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_RULE);

export const instantSchema = z.iso.datetime().max(40).refine(hasSupportedYear, YEAR_RULE);

export const timeZoneSchema = z
  .string()
  .regex(/^[A-Z][\w+/-]{1,63}$/, { message: 'must be an IANA time zone', abort: true })
  .refine((name) => timeZoneValidity.memo(name), 'must be an IANA time zone');

export const currencySchema = z.string().refine(isCurrencyCode, 'must be an ISO 4217 currency code');

export const amountMinorSchema = z.int().min(0).max(limits.amountMinor);

export const partySizeSchema = z.int().min(1).max(limits.partySize);

export const latitudeSchema = z.number().min(-90).max(90);

export const longitudeSchema = z.number().min(-180).max(180);

export const linkSchema = createTextSchema(limits.linkLength).check(
  z.url({ protocol: /^https?$/, message: 'must be an http or https URL' }),
);

export const languageTagSchema = z
  .string()
  .regex(/^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8}){0,7}$/, 'must be a BCP 47 language tag');

export const platformSchema = z.enum(platformEnum.enumValues);

export type Platform = z.infer<typeof platformSchema>;
