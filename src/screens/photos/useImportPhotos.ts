import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/feedback/useToast';
import type { PickedPhoto } from '@/services/photos';
import { useAddPhoto } from '@/state/photos';

/** Returns a function that queues photos for upload and resolves to the IDs of those that could be stored. */
export function useImportPhotos(tripId: string): (photos: PickedPhoto[]) => Promise<string[]> {
  const { t } = useTranslation('photos');
  const addPhoto = useAddPhoto(tripId);
  const showToast = useToast();

  return async function importPhotos(photos) {
    const photoIds = compact(await Promise.all(photos.map((photo) => addPhoto(photo).catch(() => null))));
    if (photoIds.length < photos.length) showToast({ icon: 'image-off-outline', message: t('importFailed') });
    return photoIds;
  };
}
