import type { Trip } from '@/api/types';
import { buildEntryFields } from '@/domain/album/albumEntries';
import { buildCreateChange } from '@/domain/changes/buildChanges';
import { useToday } from '@/hooks/useClock';
import { useImportPhotos } from '@/screens/photos/useImportPhotos';
import type { PickedPhoto } from '@/services/photos';
import { useServices } from '@/services/ServicesContext';
import { useEditTrip } from '@/state/edits';

/** The returned function queues an upload and an entry for each photo, and resolves to the entry IDs. */
export function useAddAlbumPhotos(trip: Trip): (photos: PickedPhoto[]) => Promise<string[]> {
  const { createId } = useServices();
  const importPhotos = useImportPhotos(trip.id);
  const editTrip = useEditTrip(trip.id);
  const blankFields = buildEntryFields('photo', trip, useToday(trip.timeZone));

  return async function addAlbumPhotos(photos) {
    const entryIds: string[] = [];
    // One edit per photo keeps the picked order, because the records of one batch can share a `createdAt`.
    for (const photo of photos) {
      const [photoId] = await importPhotos([photo]);
      if (!photoId) continue;
      const fields = { ...blankFields, photoId, day: photo.takenDate ?? blankFields.day };
      const change = buildCreateChange('albumEntries', createId(), fields);
      editTrip([change]);
      entryIds.push(change.id);
    }
    return entryIds;
  };
}
