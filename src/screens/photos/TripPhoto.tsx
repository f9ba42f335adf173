import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PhotoSize } from '@/api/photos';
import { Icon } from '@/components/core/Icon';
import { usePhotoUri } from '@/state/photos';
import { durationsMs } from '@/theme/metrics';

interface TripPhotoProps {
  tripId: string;
  photoId: string;
  size: PhotoSize;
  contentFit?: ImageContentFit;
}

/** Fills its parent with a photo, or with an icon if the photo cannot be loaded. */
export function TripPhoto({ tripId, photoId, size, contentFit = 'cover' }: TripPhotoProps): ReactElement {
  const { t } = useTranslation('photos');
  const source = usePhotoUri(tripId, photoId, size);
  const [failedUri, setFailedUri] = useState<string>();

  if (!source || failedUri === source.uri) {
    return (
      <View accessible role="img" aria-label={t('unavailable')} style={styles.placeholder}>
        <Icon name="image-off-outline" size={28} color="outline" />
      </View>
    );
  }
  return (
    <Image
      aria-hidden
      source={source}
      recyclingKey={photoId}
      contentFit={contentFit}
      transition={durationsMs.fast}
      onError={() => setFailedUri(source.uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
