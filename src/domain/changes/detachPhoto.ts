import type { AlbumEntry, TripSnapshot } from '@/api/types';

import { buildDeleteChange, buildUpdateChanges } from './buildChanges';
import type { RecordChange } from './types';

/** An entry with a caption stays as a note. */
function detachFromAlbumEntry(entry: AlbumEntry): RecordChange[] {
  return entry.text
    ? buildUpdateChanges('albumEntries', entry, { type: 'note', photoId: null })
    : [buildDeleteChange('albumEntries', entry)];
}

/** Returns the changes after which no record names `photoId`. */
export function detachPhoto(
  { trip, items }: TripSnapshot,
  albumEntries: AlbumEntry[],
  photoId: string,
): RecordChange[] {
  return [
    ...(trip.coverPhotoId === photoId ? buildUpdateChanges('trips', trip, { coverPhotoId: null }) : []),
    ...items.flatMap((item) =>
      buildUpdateChanges('items', item, { photoIds: item.photoIds.filter((id) => id !== photoId) }),
    ),
    ...albumEntries.filter((entry) => entry.photoId === photoId).flatMap(detachFromAlbumEntry),
  ];
}
