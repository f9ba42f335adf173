import { ArrayMaxSize } from 'class-validator';
import { isEqual } from 'es-toolkit';

import type { ItemKind, Place } from '@/api/types';
import { EMPTY_PLACE, type PlaceValue } from '@/components/fields/placeValue';
import { IsAmount, IsText, MoneyForm, readAmountMinor, Satisfies } from '@/components/fields/validators';
import { limits } from '@/domain/limits';
import type { MoneyFormatter } from '@/domain/money/formatMoney';
import {
  DEFAULT_CHECK_IN_TIME,
  findScheduleError,
  moveStartTime,
  resolveEndDate,
  setNightCount,
  toItemTimes,
  toSchedule,
  type Schedule,
} from '@/domain/time/schedule';
import type { ItemFields } from '@/domain/timeline/editItems';
import { i18n } from '@/i18n/i18n';

export type EditableItemFields = Omit<ItemFields, 'optionId' | 'done'>;

function describeScheduleError(schedule: Schedule): string | undefined {
  const error = findScheduleError(schedule);
  return error ? i18n.t(`items:schedule.errors.${error}`) : undefined;
}

export class ItemForm extends MoneyForm {
  kind: ItemKind = 'sight';

  @IsText(limits.titleLength, () => i18n.t('items:titleRequired'))
  title = '';

  @Satisfies(describeScheduleError)
  schedule: Schedule = {
    startDate: '',
    startTime: null,
    timeZone: '',
    endDate: null,
    endTime: null,
    endTimeZone: null,
  };

  place: PlaceValue = EMPTY_PLACE;

  @IsAmount()
  cost = '';

  @IsText(limits.titleLength)
  reservationCode = '';

  @IsText(limits.notesLength)
  notes = '';

  @ArrayMaxSize(limits.linksPerItem, {
    message: () => i18n.t('items:links.limit', { count: limits.linksPerItem }),
  })
  links: string[] = [];

  @ArrayMaxSize(limits.photosPerItem, {
    message: () => i18n.t('items:photos.limit', { count: limits.photosPerItem }),
  })
  photoIds: string[] = [];

  /** The last zone that the form filled in. While the schedule still has it, the zone follows the place. */
  defaultTimeZone: string | null = null;

  /** The times that the form filled in when the kind became a stay. */
  defaultStaySchedule: Schedule | null = null;
}

/** A stay's end date is explicit, so that a late check-out time cannot shorten it to the first day. */
function pinStayEndDate(schedule: Schedule, kind: ItemKind): Schedule {
  return kind === 'stay' && schedule.endTime ? { ...schedule, endDate: resolveEndDate(schedule) } : schedule;
}

export function buildItemValues(item: EditableItemFields, money: MoneyFormatter): ItemForm {
  return {
    kind: item.kind,
    title: item.title,
    schedule: pinStayEndDate(toSchedule(item), item.kind),
    place: { name: item.placeName ?? '', lat: item.lat, lon: item.lon },
    cost: item.costMinor === null ? '' : money.formatNumber(item.costMinor),
    reservationCode: item.reservationCode ?? '',
    notes: item.notes,
    links: item.links,
    photoIds: item.photoIds,
    defaultTimeZone: item.startAt || item.endAt ? null : item.timeZone,
    defaultStaySchedule: null,
    currency: money.currency,
    languageTag: money.languageTag,
  };
}

/** A stay without times gets default ones for one night. Another kind removes them unless they were edited. */
export function applyKind(values: ItemForm, kind: ItemKind): ItemForm {
  const { schedule } = values;
  if (kind !== 'stay' && isEqual(schedule, values.defaultStaySchedule)) {
    return { ...values, kind, schedule: moveStartTime(schedule, null), defaultStaySchedule: null };
  }
  if (kind === 'stay' && !schedule.startTime && !schedule.endTime) {
    const staySchedule = setNightCount({ ...schedule, startTime: DEFAULT_CHECK_IN_TIME }, 1);
    return { ...values, kind, schedule: staySchedule, defaultStaySchedule: staySchedule };
  }
  return { ...values, kind, schedule: pinStayEndDate(schedule, kind) };
}

/** The place also fills in an empty title, and a zone that the user has not set. */
export function applyPlace(values: ItemForm, place: PlaceValue, searchResult?: Place): ItemForm {
  const title = values.title.trim() === '' ? place.name : values.title;
  if (!searchResult || values.schedule.timeZone !== values.defaultTimeZone)
    return { ...values, title, place };
  const { timeZone } = searchResult;
  return { ...values, title, place, schedule: { ...values.schedule, timeZone }, defaultTimeZone: timeZone };
}

export function toItemFields(values: ItemForm, tripCurrency: string): EditableItemFields {
  const { kind, title, schedule, place, notes, links, photoIds } = values;
  return {
    kind,
    title,
    ...toItemTimes(schedule),
    placeName: place.name || null,
    lat: place.lat,
    lon: place.lon,
    costMinor: readAmountMinor(values.cost, values, tripCurrency),
    reservationCode: values.reservationCode || null,
    notes,
    links,
    photoIds,
  };
}
