import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PhotoSize } from '@/api/photos';
import { Icon } from '@/components/core/Icon';
import { usePhotoRetryKey, usePhotoUri } from '@/state/photos';
import { durationsMs, spacing } from '@/theme/metrics';

interface TripPhotoProps {
  tripId: string;
  photoId: string;
  size: PhotoSize;
  contentFit?: ImageContentFit;
  /** Shown below the icon of a photo that cannot be loaded. */
  errorCaption?: ReactNode;
}

/** Fills its parent with a photo, or else with its thumbnail, or with an icon if neither can be loaded. */
export function TripPhoto(props: TripPhotoProps): ReactElement {
  const { tripId, photoId, size, contentFit = 'cover', errorCaption } = props;
  const { t } = useTranslation('photos');
  const source = usePhotoUri(tripId, photoId, size);
  const thumbnailSource = usePhotoUri(tripId, photoId, 'thumbnail');
  const attemptKey = `${source?.uri} ${usePhotoRetryKey(tripId)}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const hasFailed = failedAttemptKey === attemptKey;

  if (hasFailed && size === 'full') return <TripPhoto {...props} size="thumbnail" />;
  if (hasFailed) {
    return (
      <View accessible role="img" aria-label={t('unavailable')} style={styles.placeholder}>
        <Icon name="image-off-outline" size={28} color="outline" />
        {errorCaption}
      </View>
    );
  }
  return (
    <Image
      aria-hidden
      source={source}
      placeholder={size === 'full' ? thumbnailSource : null}
      placeholderContentFit={contentFit}
      recyclingKey={photoId}
      contentFit={contentFit}
      transition={durationsMs.fast}
      onError={() => setFailedAttemptKey(attemptKey)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
