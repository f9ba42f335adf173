import { IsDefined } from 'class-validator';

import type { DraftInput, DraftRequest } from '@/api/ai';
import type { Place } from '@/api/types';
import { EMPTY_PLACE, type PlaceValue } from '@/components/fields/placeValue';
import { IsAmount, IsText, MoneyForm, readAmountMinor, Satisfies } from '@/components/fields/validators';
import { limits } from '@/domain/limits';
import { getMoneyFormatter } from '@/domain/money/formatMoney';
import type { DateRange } from '@/domain/time/calendarDates';
import { i18n } from '@/i18n/i18n';
import { buildNewTripValues } from '@/screens/tripEditor/tripForm';
import type { DeviceLocale } from '@/services/types';

export class DraftForm extends MoneyForm {
  /** Set by the button that submits the form. */
  mode: DraftRequest['mode'] = 'fast';

  @Satisfies(({ name }: PlaceValue) => (name === '' ? i18n.t('ai:form.destinationRequired') : undefined))
  destination: PlaceValue = EMPTY_PLACE;

  @IsDefined({ message: () => i18n.t('trips:editor.datesRequired') })
  dates: DateRange | null = null;

  partySize = 2;

  @IsAmount()
  dailyBudget = '';

  interests: string[] = [];

  pace: DraftInput['pace'] = 'normal';

  @IsText(limits.shortTextLength)
  notes = '';

  timeZone = '';
}

/** Returns the values of a new form, or those that produced `input`. */
export function buildDraftValues(locale: DeviceLocale, input?: DraftInput): DraftForm {
  const { timeZone, currency } = input ?? buildNewTripValues(locale);
  const values = { ...new DraftForm(), timeZone, currency, languageTag: locale.languageTag };
  if (!input) return values;

  const { destination, destLat, destLon, startDate, endDate, dailyBudgetMinor, ...otherFields } = input;
  const { formatNumber } = getMoneyFormatter(currency, locale.languageTag);
  return {
    ...values,
    ...otherFields,
    destination: { name: destination, lat: destLat, lon: destLon },
    dates: { startDate, endDate },
    dailyBudget: dailyBudgetMinor === null ? '' : formatNumber(dailyBudgetMinor),
  };
}

/** The time zone follows a known place. So does the currency, unless a budget is already typed in it. */
export function setDestination(
  values: DraftForm,
  destination: PlaceValue,
  place?: Pick<Place, 'timeZone' | 'currency'>,
): DraftForm {
  if (!place) return { ...values, destination };
  const currency = values.dailyBudget === '' ? place.currency : values.currency;
  return { ...values, destination, timeZone: place.timeZone, currency };
}

/** @param values validated values */
export function toDraftRequest(values: DraftForm): DraftRequest {
  const { destination, dates, dailyBudget, languageTag, ...otherFields } = values;
  if (!dates) throw new Error('values.dates must not be null');
  return {
    ...otherFields,
    ...dates,
    destination: destination.name,
    destLat: destination.lat,
    destLon: destination.lon,
    dailyBudgetMinor: readAmountMinor(dailyBudget, { currency: values.currency, languageTag }),
  };
}
