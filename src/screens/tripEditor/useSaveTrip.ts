import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripSnapshot } from '@/api/types';
import { useConfirm } from '@/components/feedback/useConfirm';
import { pickChanged } from '@/components/fields/pickChanged';
import { buildUpdateChanges } from '@/domain/changes/buildChanges';
import { getMoneyFormatter } from '@/domain/money/formatMoney';
import { previewCurrencyChange } from '@/domain/trips/currencyChange';
import { useEditTrip } from '@/state/edits';
import { useTripOperations } from '@/state/tripOperations';

import { applyCurrency, buildTripValues, toTripFields, type TripForm } from './tripForm';

interface TripSaveRequest {
  values: TripForm;
  /** Whether the trip's records move with its dates. */
  shiftsPlans: boolean;
}

/**
 * Returns the function that saves the fields changed since the form opened.
 * It resolves to false, with nothing saved, if the user declines a change of currency.
 */
export function useSaveTrip(snapshot: TripSnapshot): (request: TripSaveRequest) => Promise<boolean> {
  const { t } = useTranslation('trips');
  const confirm = useConfirm();
  const { trip } = snapshot;
  const [openedTrip] = useState(trip);
  const editTrip = useEditTrip(trip.id);
  const { shiftDates, changeCurrency } = useTripOperations(trip.id);

  async function confirmCurrencyChange({ currency, languageTag }: TripForm): Promise<boolean> {
    const preview = previewCurrencyChange(snapshot, currency);
    if (!preview) return true;
    return confirm({
      title: t('currencyChange.title', { currency }),
      message: t('currencyChange.message', {
        from: getMoneyFormatter(trip.currency, languageTag).formatAmount(preview.example.fromMinor),
        to: getMoneyFormatter(currency, languageTag).formatAmount(preview.example.toMinor),
        count: preview.roundedCount,
      }),
      confirmLabel: t('currencyChange.confirm'),
    });
  }

  return async function saveTrip({ values, shiftsPlans }) {
    // Another member may have changed the currency while the form was open.
    const currency = values.currency === openedTrip.currency ? trip.currency : values.currency;
    let baseTrip = openedTrip;
    if (currency !== trip.currency) {
      if (!(await confirmCurrencyChange(values))) return false;
      baseTrip = await changeCurrency(currency);
    }
    if (shiftsPlans && values.dates) baseTrip = await shiftDates(values.dates);

    const initialValues = buildTripValues(openedTrip, values.languageTag);
    const changedFields = pickChanged(
      toTripFields(applyCurrency(initialValues, currency)),
      toTripFields(applyCurrency(values, currency)),
    );
    editTrip(buildUpdateChanges('trips', baseTrip, changedFields));
    return true;
  };
}
