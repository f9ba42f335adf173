import { useTranslation } from 'react-i18next';

import type { Trip } from '@/api/types';
import { buildUpdateChanges } from '@/domain/changes/buildChanges';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';

/** The returned function makes a photo the cover of `trip`; null restores the drawn cover. */
export function useSetCoverPhoto(trip: Trip): (coverPhotoId: string | null) => void {
  const { t } = useTranslation('album');
  const applyEdit = useUndoableEdit(trip.id);
  return (coverPhotoId) => applyEdit(buildUpdateChanges('trips', trip, { coverPhotoId }), t('cover.changed'));
}
