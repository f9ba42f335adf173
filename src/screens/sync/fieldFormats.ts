import type { AlbumEntry, Branch, CostLine, Item, Option, Phrase, Trip, TripSnapshot } from '@/api/types';
import { getPhotoIds } from '@/domain/changes/inspectChanges';
import type { Resource } from '@/domain/changes/types';
import { formatDate, formatDateRange } from '@/domain/time/formatDates';
import type { TimeFormatter } from '@/domain/time/formatTimes';
import { getZoneCity } from '@/domain/time/timeZones';
import { i18n } from '@/i18n/i18n';
import type syncMessages from '@/i18n/locales/en/sync.json';

/** The fields of every resource. A format reads only those that come with its `fieldNames`. */
export type AllFields = Trip & Item & Branch & Omit<Option, 'source'> & CostLine & Phrase & AlbumEntry;

export interface FormatContext {
  snapshot: TripSnapshot | undefined;
  formatAmount: (amountMinor: number) => string;
  timeFormatter: TimeFormatter;
}

interface FieldFormat {
  label: keyof typeof syncMessages.fields;
  fieldNames: string[];
  /** Limits the format to one resource, where several have a field of that name. */
  resource?: Resource;
  /** Returns null or an empty string for an empty value. */
  format: (fields: AllFields, context: FormatContext) => string | null;
  emptyValue?: 'mainLine' | 'undecided' | 'notDone';
  isTabular?: boolean;
}

export function formatOptionName(optionId: string | null, { snapshot }: FormatContext): string | null {
  if (!optionId) return null;
  return snapshot?.options.find(({ id }) => id === optionId)?.name ?? i18n.t('sync:values.deletedOption');
}

function defineText(
  label: FieldFormat['label'],
  fieldName: 'title' | 'label' | 'name' | 'text' | 'notes' | 'target' | 'transliteration' | 'reservationCode',
): FieldFormat {
  return { label, fieldNames: [fieldName], format: (fields) => fields[fieldName] };
}

function defineAmount(
  label: FieldFormat['label'],
  fieldName: 'costMinor' | 'amountMinor' | 'budgetMinor',
): FieldFormat {
  return {
    isTabular: true,
    label,
    fieldNames: [fieldName],
    format: ({ [fieldName]: amountMinor }, { formatAmount }) =>
      amountMinor === null ? null : formatAmount(amountMinor),
  };
}

function defineDate(fieldName: 'day' | 'date'): FieldFormat {
  return {
    label: 'day',
    fieldNames: [fieldName],
    format: ({ [fieldName]: date }) => date && formatDate(date, 'withWeekday'),
  };
}

function formatPlace({ placeName, lat, lon }: AllFields): string | null {
  return placeName ?? (lat === null ? null : `${lat}, ${lon}`);
}

function formatPhotoCount(fields: AllFields): string | null {
  const count = getPhotoIds(fields).length;
  return count > 0 ? i18n.t('sync:values.photos', { count }) : null;
}

/** How each field reads in "Changes to review", in display order. */
export const FIELD_FORMATS: FieldFormat[] = [
  defineText('title', 'title'),
  defineText('name', 'label'),
  defineText('name', 'name'),
  defineText('text', 'text'),
  { label: 'phrase', fieldNames: ['source'], resource: 'phrases', format: ({ source }) => source },
  defineText('translation', 'target'),
  defineText('transliteration', 'transliteration'),
  { label: 'kind', fieldNames: ['kind'], format: ({ kind }) => i18n.t(`kinds.${kind}`) },
  { label: 'destination', fieldNames: ['destination'], format: ({ destination }) => destination },
  {
    label: 'dates',
    fieldNames: ['startDate', 'endDate'],
    format: (trip) => formatDateRange(trip, 'withYear'),
  },
  {
    label: 'timeZone',
    fieldNames: ['timeZone'],
    resource: 'trips',
    format: ({ timeZone }) => getZoneCity(timeZone),
  },
  defineDate('day'),
  defineDate('date'),
  {
    label: 'time',
    isTabular: true,
    fieldNames: ['startAt', 'endAt', 'timeZone', 'endTimeZone'],
    resource: 'items',
    format: (item, { timeFormatter }) => timeFormatter.formatItemTimes(item),
  },
  {
    label: 'option',
    fieldNames: ['optionId'],
    format: ({ optionId }, context) => formatOptionName(optionId, context),
    emptyValue: 'mainLine',
  },
  {
    label: 'choice',
    fieldNames: ['chosenOptionId'],
    format: ({ chosenOptionId }, context) => formatOptionName(chosenOptionId, context),
    emptyValue: 'undecided',
  },
  { label: 'tag', fieldNames: ['tag'], format: ({ tag }) => tag && i18n.t(`branches:tags.${tag}`) },
  { label: 'place', fieldNames: ['placeName', 'lat', 'lon'], format: formatPlace },
  defineAmount('cost', 'costMinor'),
  defineAmount('cost', 'amountMinor'),
  defineAmount('budget', 'budgetMinor'),
  { label: 'partySize', fieldNames: ['partySize'], format: ({ partySize }) => String(partySize) },
  defineText('reservationCode', 'reservationCode'),
  {
    label: 'done',
    fieldNames: ['done'],
    format: ({ done }) => (done ? i18n.t('sync:values.done') : null),
    emptyValue: 'notDone',
  },
  defineText('notes', 'notes'),
  { label: 'links', fieldNames: ['links'], format: ({ links }) => links.join('\n') },
  { label: 'photos', fieldNames: ['photoIds', 'photoId', 'coverPhotoId'], format: formatPhotoCount },
];
