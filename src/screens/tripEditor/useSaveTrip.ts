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

interface TripSaver {
  /** Saves the fields changed since the form opened. Resolves to false if the user declines a change of currency. */
  saveTrip: (request: TripSaveRequest) => Promise<boolean>;
  /** Whether `saveTrip` is waiting for the user's answer. */
  isConfirming: boolean;
}

export function useSaveTrip(snapshot: TripSnapshot): TripSaver {
  const { t } = useTranslation('trips');
  const confirm = useConfirm();
  const { trip } = snapshot;
  const [openedTrip] = useState(trip);
  const [isConfirming, setIsConfirming] = useState(false);
  const editTrip = useEditTrip(trip.id);
  const { shiftDates, changeCurrency } = useTripOperations(trip.id);

  async function confirmCurrencyChange({ currency, languageTag }: TripForm): Promise<boolean> {
    const preview = previewCurrencyChange(snapshot, currency);
    if (!preview) return true;
    setIsConfirming(true);
    return confirm({
      title: t('currencyChange.title', { currency }),
      message: t('currencyChange.message', {
        from: getMoneyFormatter(trip.currency, languageTag).formatAmount(preview.example.fromMinor),
        to: getMoneyFormatter(currency, languageTag).formatAmount(preview.example.toMinor),
        count: preview.roundedCount,
      }),
      confirmLabel: t('currencyChange.confirm'),
    }).finally(() => setIsConfirming(false));
  }

  async function saveTrip({ values, shiftsPlans }: TripSaveRequest): Promise<boolean> {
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
  }

  return { saveTrip, isConfirming };
}
