import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCodeMessage } from '@/api/errorMessage';
import { usePhotoUri } from '@/state/photos';
import type { FailedUpload } from '@/state/reviews';
import { useTrips } from '@/state/trips';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { ReviewCardLayout } from './ReviewCardLayout';
import { useConfirmedDiscard } from './useConfirmedDiscard';

/** Sending the same file again gets the same answer. */
const FILE_ERROR_CODES = new Set(['photo_too_large', 'too_many_pixels', 'invalid_photo']);

export function FailedUploadCard({ upload }: { upload: FailedUpload }): ReactElement {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const confirmDiscard = useConfirmedDiscard(t('review.discardPhotoTitle'), upload.discard);
  const source = usePhotoUri(upload.tripId, upload.photoId, 'thumbnail');
  const trip = useTrips().trips?.find(({ id }) => id === upload.tripId);
  const errorCode = upload.errorCode ?? 'unknown';
  const canRetry = trip !== undefined && !FILE_ERROR_CODES.has(errorCode);

  return (
    <ReviewCardLayout
      tripTitle={trip?.title ?? t('review.photo')}
      badgeLabel={t('review.badges.notUploaded')}
      isUnsaved
      message={getErrorCodeMessage(errorCode)}
      secondaryAction={{ label: t('review.actions.discard'), onPress: confirmDiscard }}
      primaryAction={canRetry ? { label: t('review.actions.retry'), onPress: upload.retry } : null}
    >
      <Image source={source} accessibilityLabel={t('review.photo')} style={styles.photo} />
    </ReviewCardLayout>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  photo: { aspectRatio: 2, borderRadius: radii.control, backgroundColor: colors.surfaceSunken },
}));
