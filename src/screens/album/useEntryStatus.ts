import { useTranslation } from 'react-i18next';

import type { AlbumEntry, Trip } from '@/api/types';
import { isCoverEntry } from '@/domain/album/albumEntries';
import { useUploadProgress } from '@/state/photos';
import { useFailedUploads } from '@/state/reviews';
import { useIsRecordUnsynced } from '@/state/syncStatus';
import type { IconName } from '@/theme/icons';

export interface EntryStatus {
  icon: IconName;
  label: string;
  /** Fits the smallest tile. */
  shortLabel: string;
  hasFailed?: boolean;
}

/** Returns the most urgent of: a failed upload, a pending upload, an unsynced edit, and being the cover. */
export function useEntryStatus(entry: AlbumEntry, trip: Trip): EntryStatus | null {
  const { t } = useTranslation(['album', 'sync']);
  const hasFailed = useFailedUploads().some(({ photoId }) => photoId === entry.photoId);
  const progress = useUploadProgress(entry.photoId);
  const isUnsynced = useIsRecordUnsynced(trip.id, entry.id);

  if (hasFailed) {
    return {
      icon: 'alert-circle',
      label: t('upload.failedLabel'),
      shortLabel: t('upload.failed'),
      hasFailed,
    };
  }
  if (progress !== null) {
    const phase = progress > 0 ? 'progress' : 'waiting';
    const percent = Math.round(progress * 100);
    return {
      icon: 'cloud-upload-outline',
      label: t(`upload.${phase}Label`, { percent }),
      shortLabel: t(`upload.${phase}`, { percent }),
    };
  }
  if (isUnsynced) {
    return { icon: 'cloud-upload-outline', label: t('sync:waitingToSync'), shortLabel: t('upload.waiting') };
  }
  if (isCoverEntry(entry, trip)) {
    return { icon: 'star', label: t('cover.badge'), shortLabel: t('cover.badge') };
  }
  return null;
}
