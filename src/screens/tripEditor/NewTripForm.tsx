import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { useForm } from '@/components/fields/useForm';
import { useUnsavedChangesGuard } from '@/components/fields/useUnsavedChangesGuard';
import { Footer } from '@/components/layout/Footer';
import { FormScreen } from '@/components/layout/FormScreen';
import { buildCreateChange } from '@/domain/changes/buildChanges';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { useServices } from '@/services/ServicesContext';
import { useEditTrip } from '@/state/edits';

import { TripCoverPreview } from './TripCoverPreview';
import { buildNewTripValues, toTripFields, TripForm } from './tripForm';
import { TripFormFields } from './TripFormFields';

export function NewTripForm(): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const { createId, locale } = useServices();
  const navigation = useNavigation();
  // The ID selects the cover, so the preview needs it before the trip is saved.
  const [tripId] = useState(createId);
  const editTrip = useEditTrip(tripId);
  const form = useForm({
    formClass: TripForm,
    initialValues: buildNewTripValues(locale),
    onSubmit: createTrip,
  });
  const disableGuard = useUnsavedChangesGuard(form.dirty);

  function createTrip(values: TripForm): void {
    // A second tap can arrive before the screen has unmounted.
    if (!navigation.isFocused()) return;
    editTrip([buildCreateChange('trips', tripId, { ...toTripFields(values), coverPhotoId: null })]);
    disableGuard();
    navigation.dispatch(StackActions.replace('Trip', { tripId }));
  }

  return (
    <FormScreen
      header={<SyncStatusHeader title={t('newTrip')} leading="close" />}
      footer={
        <Footer note={form.errorSummary}>
          <Button label={t('common:save')} onPress={form.submitForm} />
        </Footer>
      }
    >
      <TripCoverPreview tripId={tripId} coverPhotoId={null} values={form.values} />
      <TripFormFields form={form} />
    </FormScreen>
  );
}
