import { IsDefined } from 'class-validator';
import { pickBy } from 'es-toolkit';

import type { Place, Trip } from '@/api/types';
import { EMPTY_PLACE, type PlaceValue } from '@/components/fields/placeValue';
import { IsAmount, IsText, MoneyForm, readAmountMinor } from '@/components/fields/validators';
import type { RecordFields } from '@/domain/changes/types';
import { limits } from '@/domain/limits';
import { findCurrency, rescaleAmount } from '@/domain/money/currencies';
import { getMoneyFormatter } from '@/domain/money/formatMoney';
import type { DateRange } from '@/domain/time/calendarDates';
import { i18n } from '@/i18n/i18n';
import type { DeviceLocale } from '@/services/types';

const FALLBACK_CURRENCY = 'USD';

type TripFields = Omit<RecordFields<'trips'>, 'coverPhotoId'>;

export class TripForm extends MoneyForm {
  destination: PlaceValue = EMPTY_PLACE;

  @IsText(limits.tripTitleLength, () => i18n.t('trips:editor.titleRequired'))
  title = '';

  @IsDefined({ message: () => i18n.t('trips:editor.datesRequired') })
  dates: DateRange | null = null;

  partySize = 1;

  @IsAmount()
  budget = '';

  timeZone = '';

  /** The last values that the form filled in. A field that still holds its default follows the destination. */
  defaults: Partial<Pick<TripForm, 'title' | 'timeZone' | 'currency'>> = {};
}

export function buildNewTripValues({ languageTag, timeZone, currencyCode }: DeviceLocale): TripForm {
  const defaults = {
    title: '',
    timeZone,
    currency: findCurrency(currencyCode ?? '')?.code ?? FALLBACK_CURRENCY,
  };
  return { ...new TripForm(), ...defaults, defaults, languageTag };
}

export function buildTripValues(trip: Trip, languageTag: string): TripForm {
  const { title, startDate, endDate, partySize, budgetMinor, timeZone, currency } = trip;
  return {
    destination: { name: trip.destination, lat: trip.destLat, lon: trip.destLon },
    title,
    dates: { startDate, endDate },
    partySize,
    budget: budgetMinor === null ? '' : getMoneyFormatter(currency, languageTag).formatNumber(budgetMinor),
    timeZone,
    currency,
    languageTag,
    defaults: {},
  };
}

/** Keeps the face value of the budget, as the server does with every other amount. */
export function applyCurrency(values: TripForm, currency: string): TripForm {
  const budgetMinor = readAmountMinor(values.budget, values);
  if (budgetMinor === null) return { ...values, currency };
  const { formatNumber } = getMoneyFormatter(currency, values.languageTag);
  return { ...values, currency, budget: formatNumber(rescaleAmount(budgetMinor, values.currency, currency)) };
}

export function applyDestination(values: TripForm, destination: PlaceValue, place?: Place): TripForm {
  const name = place?.name ?? destination.name;
  const suggestions = {
    title: name && i18n.t('trips:editor.defaultTitle', { name }),
    timeZone: place?.timeZone,
    currency: place?.currency,
  };
  const nextDefaults = pickBy(
    suggestions,
    (value, field) => value !== undefined && values[field] === values.defaults[field],
  );
  return {
    ...applyCurrency(values, nextDefaults.currency ?? values.currency),
    ...nextDefaults,
    destination,
    defaults: { ...values.defaults, ...nextDefaults },
  };
}

/** @param values validated values */
export function toTripFields(values: TripForm): TripFields {
  const { destination, title, dates, partySize, timeZone, currency } = values;
  if (!dates) throw new Error('values.dates must not be null');
  return {
    title,
    destination: destination.name,
    destLat: destination.lat,
    destLon: destination.lon,
    ...dates,
    timeZone,
    currency,
    partySize,
    budgetMinor: readAmountMinor(values.budget, values),
  };
}
