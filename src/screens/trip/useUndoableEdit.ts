import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/feedback/useToast';
import { invertChanges } from '@/domain/changes/invertChanges';
import type { RecordChange } from '@/domain/changes/types';
import { findExceededLimit } from '@/domain/timeline/exceededLimits';
import { useEditTrip } from '@/state/edits';
import { useReadTripSnapshot } from '@/state/tripSnapshot';

/** Returns false, and queues nothing, if `changes` would exceed one of the trip's limits. */
type ApplyEdit = (changes: RecordChange[], message: string, detail?: string) => boolean;

/** Returns a stable function that queues an edit and shows `message` in a toast with Undo. */
export function useUndoableEdit(tripId: string): ApplyEdit {
  const { t } = useTranslation(['timeline', 'common']);
  const editTrip = useEditTrip(tripId);
  const readSnapshot = useReadTripSnapshot(tripId);
  const showToast = useToast();

  return useCallback(
    (changes, message, detail) => {
      if (changes.length === 0) return true;
      const snapshot = readSnapshot();
      const limit = snapshot && findExceededLimit(snapshot, changes);
      if (limit) {
        showToast({
          icon: 'alert-circle-outline',
          message: t(`limits.${limit.name}`, { maxCount: limit.maxCount }),
        });
        return false;
      }

      editTrip(changes);
      showToast({
        message,
        detail,
        action: { label: t('common:undo'), onPress: () => editTrip(invertChanges(changes), snapshot?.trip) },
      });
      return true;
    },
    [editTrip, readSnapshot, showToast, t],
  );
}
