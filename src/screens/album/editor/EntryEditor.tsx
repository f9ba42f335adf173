import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { Button } from '@/components/core/Button';
import { TextField } from '@/components/core/TextField';
import { TripDayField } from '@/components/fields/TripDayField';
import { useForm } from '@/components/fields/useForm';
import { useUnsavedChangesGuard } from '@/components/fields/useUnsavedChangesGuard';
import { Footer } from '@/components/layout/Footer';
import { FormScreen } from '@/components/layout/FormScreen';
import { buildEntryFields } from '@/domain/album/albumEntries';
import { buildCreateChange, buildUpdateChanges } from '@/domain/changes/buildChanges';
import { useToday } from '@/hooks/useClock';
import type { RootScreenProps, RootStackParamList } from '@/navigation/types';
import { TripPhoto } from '@/screens/photos/TripPhoto';
import { PlaceField } from '@/screens/places/PlaceField';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { useServices } from '@/services/ServicesContext';
import { useEditTrip } from '@/state/edits';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { buildEntryValues, EntryForm, toEditedFields } from './entryForm';

const MIN_TEXT_HEIGHT_BY_TYPE = { photo: 76, place: 76, note: 152 };

interface EntryEditorProps {
  title: string;
  trip: Trip;
  subject: RootStackParamList['AlbumEntryEditor'];
}

export function EntryEditor({ title, trip, subject }: EntryEditorProps): ReactElement {
  const { t } = useTranslation(['album', 'common']);
  const { createId } = useServices();
  const navigation = useNavigation<RootScreenProps<'AlbumEntryEditor'>['navigation']>();
  const styles = useStyles();
  const editTrip = useEditTrip(trip.id);
  const today = useToday(trip.timeZone);
  const initialFields = 'entry' in subject ? subject.entry : buildEntryFields(subject.type, trip, today);
  const { type, photoId } = initialFields;
  const form = useForm({
    formClass: EntryForm,
    initialValues: buildEntryValues(initialFields),
    onSubmit: saveEntry,
  });
  const disableGuard = useUnsavedChangesGuard(form.dirty);

  function saveEntry(values: EntryForm): void {
    const fields = toEditedFields(values);
    disableGuard();
    if ('entry' in subject) {
      editTrip(buildUpdateChanges('albumEntries', subject.entry, fields));
      navigation.goBack();
    } else {
      const entryId = createId();
      editTrip([buildCreateChange('albumEntries', entryId, { ...initialFields, ...fields })]);
      navigation.popTo('Trip', { tripId: trip.id, screen: 'Album', params: { focusEntryId: entryId } });
    }
  }

  return (
    <FormScreen
      header={<SyncStatusHeader title={title} subtitle={trip.title} leading="close" />}
      footer={
        <Footer note={form.errorSummary}>
          <Button label={t('common:save')} onPress={form.submitForm} />
        </Footer>
      }
    >
      {photoId && (
        <View style={styles.photoFrame}>
          <TripPhoto tripId={trip.id} photoId={photoId} size="full" />
        </View>
      )}
      {type === 'place' && (
        <PlaceField
          label={t('editor.place')}
          placeholder={t('editor.placePlaceholder')}
          trip={trip}
          {...form.bindValue('place')}
        />
      )}
      <TextField
        label={t(`editor.text.${type}`)}
        placeholder={t(`editor.textPlaceholder.${type}`)}
        multiline
        minInputHeight={MIN_TEXT_HEIGHT_BY_TYPE[type]}
        autoFocus={type !== 'place' && initialFields.text === ''}
        {...form.bindText('text')}
      />
      <TripDayField
        label={t('editor.day')}
        trip={trip}
        emptyOption={{ label: t('wholeTrip'), onSelect: () => void form.setFieldValue('day', null) }}
        {...form.bindValue('day')}
      />
    </FormScreen>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  photoFrame: {
    aspectRatio: 2,
    borderRadius: radii.card,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
}));
