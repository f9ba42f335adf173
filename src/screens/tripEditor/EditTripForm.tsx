import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessage';
import type { TripSnapshot } from '@/api/types';
import { Button } from '@/components/core/Button';
import { Banner } from '@/components/feedback/Banner';
import { useForm } from '@/components/fields/useForm';
import { useUnsavedChangesGuard } from '@/components/fields/useUnsavedChangesGuard';
import { Footer } from '@/components/layout/Footer';
import { FormScreen } from '@/components/layout/FormScreen';
import { canShiftPlans, countRecordsOutside } from '@/domain/trips/dateChange';
import { useServices } from '@/services/ServicesContext';
import { useIsOnline } from '@/state/connectivity';

import { ShiftPlansSheet } from './ShiftPlansSheet';
import { TripCoverPreview } from './TripCoverPreview';
import { buildTripValues, TripForm } from './tripForm';
import { TripFormFields } from './TripFormFields';
import { useSaveTrip } from './useSaveTrip';

interface EditTripFormProps {
  snapshot: TripSnapshot;
  header: ReactElement;
}

export function EditTripForm({ snapshot, header }: EditTripFormProps): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const { locale } = useServices();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { trip } = snapshot;
  const [valuesAwaitingShift, setValuesAwaitingShift] = useState<TripForm | null>(null);
  const { saveTrip, isConfirming } = useSaveTrip(snapshot);
  const saveMutation = useMutation({ mutationFn: saveTrip });
  const form = useForm({
    formClass: TripForm,
    initialValues: buildTripValues(trip, locale.languageTag),
    onSubmit: submitValues,
  });
  const disableGuard = useUnsavedChangesGuard(form.dirty);

  const changedDates = isEqual(form.values.dates, form.initialValues.dates) ? null : form.values.dates;
  const offersShift = changedDates !== null && canShiftPlans(snapshot, changedDates);
  const outsideCount = changedDates && !offersShift ? countRecordsOutside(snapshot, changedDates) : 0;

  function submitValues(values: TripForm): void {
    if (offersShift) setValuesAwaitingShift(values);
    else saveAndClose(values, false);
  }

  function saveAndClose(values: TripForm, shiftsPlans: boolean): void {
    setValuesAwaitingShift(null);
    saveMutation.mutate({ values, shiftsPlans }, { onSuccess: (isSaved) => isSaved && closeEditor() });
  }

  function closeEditor(): void {
    disableGuard();
    navigation.goBack();
  }

  return (
    <FormScreen
      header={header}
      footer={
        <Footer note={form.errorSummary}>
          {saveMutation.error && <Banner tone="danger" message={getErrorMessage(saveMutation.error)} />}
          <Button
            label={t('common:save')}
            isLoading={saveMutation.isPending && !isConfirming}
            onPress={form.submitForm}
          />
        </Footer>
      }
    >
      <TripCoverPreview tripId={trip.id} coverPhotoId={trip.coverPhotoId} values={form.values} />
      <TripFormFields
        form={form}
        datesHint={outsideCount > 0 ? t('editor.outsideDates', { count: outsideCount }) : undefined}
        currencyDisabledReason={isOnline ? undefined : t('editor.currencyOffline')}
      />
      {valuesAwaitingShift && changedDates && (
        <ShiftPlansSheet
          snapshot={snapshot}
          dates={changedDates}
          onSelect={(shiftsPlans) => saveAndClose(valuesAwaitingShift, shiftsPlans)}
          onClose={() => setValuesAwaitingShift(null)}
        />
      )}
    </FormScreen>
  );
}
