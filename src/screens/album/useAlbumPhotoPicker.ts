import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { Trip } from '@/api/types';
import type { TripTabProps } from '@/navigation/types';
import { usePhotoPicker, type PhotoPickerState } from '@/screens/photos/usePhotoPicker';
import type { PickedPhoto } from '@/services/photos';

import { useAddAlbumPhotos } from './useAddAlbumPhotos';

/** Every photo of a pick is encoded before the first one shows. */
const MAX_PHOTOS_PER_PICK = 50;

/** Adds picked photos, and those of the route's `recoveredPhotos`, to the album and scrolls to the first. */
export function useAlbumPhotoPicker(trip: Trip, remainingEntryCount: number): PhotoPickerState {
  const navigation = useNavigation<TripTabProps<'Album'>['navigation']>();
  const recoveredPhotos = useRoute<TripTabProps<'Album'>['route']>().params?.recoveredPhotos;
  const addAlbumPhotos = useAddAlbumPhotos(trip);

  async function addPhotos(photos: PickedPhoto[]): Promise<void> {
    const [focusEntryId] = await addAlbumPhotos(photos);
    navigation.setParams({ focusEntryId });
  }

  const addRecoveredPhotos = useEffectEvent(addPhotos);
  useEffect(() => {
    if (!recoveredPhotos) return;
    navigation.setParams({ recoveredPhotos: undefined });
    void addRecoveredPhotos(recoveredPhotos);
  }, [navigation, recoveredPhotos]);

  return usePhotoPicker({
    target: { type: 'album', tripId: trip.id },
    maxCount: Math.min(remainingEntryCount, MAX_PHOTOS_PER_PICK),
    onPicked: addPhotos,
  });
}
