import { useTranslation } from 'react-i18next';

import type { Phrase } from '@/api/types';
import { useToast } from '@/components/feedback/useToast';
import { invertChanges } from '@/domain/changes/invertChanges';
import type { RecordChange } from '@/domain/changes/types';
import { limits } from '@/domain/limits';
import type { PhraseEdit } from '@/domain/phrases/phraseEdits';
import { useEditTrip } from '@/state/edits';
import { usePrivatePhrases } from '@/state/recordLists';
import { useReadTripSnapshot } from '@/state/tripSnapshot';

/** The server applies the same limit to a trip's phrases and to a user's private ones. */
function exceedsLimit(changes: RecordChange[], phrases: Phrase[] = []): boolean {
  return phrases.length >= limits.phrasesPerTrip && changes.some(({ action }) => action === 'create');
}

/** Like `useUndoableEdit`, for an edit that can span a trip's queue and the queue of private phrases. */
export function useApplyPhraseEdit(tripId: string | null): (edit: PhraseEdit, message: string) => boolean {
  const { t } = useTranslation(['common', 'errors']);
  const editTrip = useEditTrip(tripId);
  const editPrivatePhrases = useEditTrip(null);
  const readSnapshot = useReadTripSnapshot(tripId);
  const privatePhrases = usePrivatePhrases().records;
  const showToast = useToast();

  return function applyPhraseEdit({ trip: tripChanges = [], private: privateChanges = [] }, message) {
    if (tripChanges.length === 0 && privateChanges.length === 0) return true;
    if (exceedsLimit(tripChanges, readSnapshot()?.phrases) || exceedsLimit(privateChanges, privatePhrases)) {
      showToast({ icon: 'alert-circle-outline', message: t('errors:too_many_phrases') });
      return false;
    }

    function undoEdit(): void {
      editTrip(invertChanges(tripChanges));
      editPrivatePhrases(invertChanges(privateChanges));
    }

    editTrip(tripChanges);
    editPrivatePhrases(privateChanges);
    showToast({ message, action: { label: t('undo'), onPress: undoEdit } });
    return true;
  };
}
