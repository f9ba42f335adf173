import { useTranslation } from 'react-i18next';

import type { AlbumEntry, Trip } from '@/api/types';
import { useConfirm } from '@/components/feedback/useConfirm';
import { isCoverEntry } from '@/domain/album/albumEntries';
import { buildDeleteChange, buildUpdateChanges } from '@/domain/changes/buildChanges';
import { cascadeDeletes } from '@/domain/changes/cascadeDeletes';
import { useEditTrip } from '@/state/edits';
import { useCancelUpload } from '@/state/photos';
import { useComments } from '@/state/recordLists';

/**
 * The returned function resolves to whether the user confirmed the deletion. There is no Undo, because the
 * server deletes the entry's comments and photo at once.
 */
export function useDeleteEntry(trip: Trip): (entry: AlbumEntry) => Promise<boolean> {
  const { t } = useTranslation(['album', 'common']);
  const confirm = useConfirm();
  const editTrip = useEditTrip(trip.id);
  const cancelUpload = useCancelUpload();
  const comments = useComments(trip.id).records;

  return async function deleteEntry(entry) {
    const isConfirmed = await confirm({
      title: t(`entry.deleteTitle.${entry.type}`),
      message: t('entry.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    if (entry.photoId) cancelUpload(entry.photoId);
    if (isCoverEntry(entry, trip)) editTrip(buildUpdateChanges('trips', trip, { coverPhotoId: null }));
    editTrip(cascadeDeletes([buildDeleteChange('albumEntries', entry)], { comments }));
    return true;
  };
}
