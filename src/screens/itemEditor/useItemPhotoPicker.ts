import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { pickChanged } from '@/components/fields/pickChanged';
import type { Form } from '@/components/fields/useForm';
import { limits } from '@/domain/limits';
import type { RootScreenProps } from '@/navigation/types';
import { useImportPhotos } from '@/screens/photos/useImportPhotos';
import { usePhotoPicker, type PhotoPickerState } from '@/screens/photos/usePhotoPicker';
import type { PickedPhoto } from '@/services/photos';

import type { ItemForm } from './itemForm';

/** Adds picked photos to `form`, and restores its input if the process was terminated during a pick. */
export function useItemPhotoPicker(form: Form<ItemForm>): PhotoPickerState {
  const { tripId, recovery, ...subject } = useRoute<RootScreenProps<'ItemEditor'>['route']>().params;
  const importPhotos = useImportPhotos(tripId);

  async function addPhotos(photos: PickedPhoto[], editedValues: Partial<ItemForm> = {}): Promise<void> {
    const newPhotoIds = await importPhotos(photos);
    await form.setValues((currentValues) => {
      const values = { ...currentValues, ...editedValues };
      return { ...values, photoIds: [...values.photoIds, ...newPhotoIds] };
    });
  }

  const restoreInput = useEffectEvent(() => recovery && addPhotos(recovery.photos, recovery.editedValues));
  useEffect(() => void restoreInput(), []);

  return usePhotoPicker({
    target: { type: 'item', tripId, subject, editedValues: pickChanged(form.initialValues, form.values) },
    maxCount: limits.photosPerItem - form.values.photoIds.length,
    onPicked: addPhotos,
  });
}
