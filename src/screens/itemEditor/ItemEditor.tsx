import { useNavigation } from '@react-navigation/native';
import { difference } from 'es-toolkit';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { Item } from '@/api/types';
import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { Banner } from '@/components/feedback/Banner';
import { formatTripDay } from '@/components/fields/formatTripDay';
import { useForm } from '@/components/fields/useForm';
import { useUnsavedChangesGuard } from '@/components/fields/useUnsavedChangesGuard';
import { Footer } from '@/components/layout/Footer';
import { FormScreen } from '@/components/layout/FormScreen';
import { findOption, type SequenceKey } from '@/domain/timeline/nodes';
import type { Timeline } from '@/domain/timeline/types';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { useFailedUploads } from '@/state/reviews';

import { buildNewItem } from './buildNewItem';
import { ItemAttachments } from './ItemAttachments';
import { buildItemValues, ItemForm } from './itemForm';
import { ItemFormFields } from './ItemFormFields';
import { useItemEdits } from './useItemEdits';
import { useItemPhotoPicker } from './useItemPhotoPicker';
import { useReturnToOpener } from './useReturnToOpener';

interface ItemEditorProps extends SequenceKey {
  timeline: Timeline;
  /** The item as it was when the editor opened, or null for a new one. */
  openedItem: Item | null;
}

function countAttachments({ links, photoIds }: ItemForm): number {
  return links.length + photoIds.length;
}

export function ItemEditor({ timeline, openedItem, day, optionId }: ItemEditorProps): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const navigation = useNavigation();
  const { trip } = timeline.snapshot;
  const money = useMoneyFormatter(trip.currency);
  const { isDeleted, saveItem, deleteItem } = useItemEdits(timeline, openedItem, optionId);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [initialValues] = useState(() =>
    buildItemValues(openedItem ?? buildNewItem(timeline, { day, optionId }), money),
  );
  const form = useForm({ formClass: ItemForm, initialValues, onSubmit: saveAndClose });
  const picker = useItemPhotoPicker(form);
  const disableGuard = useUnsavedChangesGuard(form.dirty);
  const returnToOpener = useReturnToOpener(trip.id);

  // Links and photos are at the end of the form, where a new one or its upload error would be out of view.
  const addedAttachmentCount = countAttachments(form.values) - countAttachments(initialValues);
  const addedPhotoIds = difference(form.values.photoIds, initialValues.photoIds);
  const hasFailedUpload = useFailedUploads().some(({ photoId }) => addedPhotoIds.includes(photoId));
  useEffect(() => {
    if (addedAttachmentCount > 0) scrollViewRef.current?.scrollToEnd();
  }, [addedAttachmentCount]);
  useEffect(() => {
    if (hasFailedUpload && !Keyboard.isVisible()) scrollViewRef.current?.scrollToEnd();
  }, [hasFailedUpload]);

  function saveAndClose(values: ItemForm): void {
    // A second tap can arrive before the screen has unmounted.
    if (!navigation.isFocused()) return;
    const itemId = saveItem(initialValues, values);
    if (itemId === null) return;
    disableGuard();
    returnToOpener(itemId);
  }

  function deleteAndClose(): void {
    deleteItem();
    disableGuard();
    navigation.goBack();
  }

  async function submitOrShowErrors(): Promise<void> {
    const { title, schedule } = await form.validateForm();
    if (title || schedule) scrollViewRef.current?.scrollTo({ y: 0 });
    await form.submitForm();
  }

  const { startDate } = form.values.schedule;
  const dayText = formatTripDay(startDate, trip);
  const parent = findOption(timeline, optionId);
  const letter = parent?.node.branch.day === startDate ? parent.option.letter : undefined;

  return (
    <FormScreen
      scrollViewRef={scrollViewRef}
      header={
        <SyncStatusHeader
          title={t(openedItem ? 'editPlan' : 'newPlan')}
          subtitle={letter ? t('optionSubtitle', { day: dayText, letter }) : dayText}
          leading="close"
          actions={
            openedItem &&
            !isDeleted && (
              <IconButton
                icon="trash-can-outline"
                label={t('deletePlan')}
                color="danger"
                onPress={deleteAndClose}
              />
            )
          }
        />
      }
      footer={
        <Footer note={form.errorSummary}>
          <Button label={t('common:save')} isDisabled={picker.isPicking} onPress={submitOrShowErrors} />
        </Footer>
      }
    >
      {isDeleted && (
        <Banner tone="warning" isAnnounced title={t('deleted.title')} message={t('deleted.saveHint')} />
      )}
      <ItemFormFields form={form} timeline={timeline} optionId={optionId} />
      <ItemAttachments tripId={trip.id} form={form} picker={picker} />
    </FormScreen>
  );
}
