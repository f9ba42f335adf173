import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Touchable } from '@/components/core/Touchable';
import { TripPhoto } from '@/screens/photos/TripPhoto';
import { useUploadProgress } from '@/state/photos';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface PhotoTileProps {
  tripId: string;
  photoId: string;
  label: string;
  hasFailed: boolean;
  onPress: () => void;
}

export function PhotoTile({ tripId, photoId, label, hasFailed, onPress }: PhotoTileProps): ReactElement {
  const { t } = useTranslation('items');
  const styles = useStyles();
  const isUploading = useUploadProgress(photoId) !== null;
  return (
    <Touchable
      aria-label={hasFailed ? t('photos.failed', { label }) : label}
      aria-busy={isUploading}
      onPress={onPress}
      style={styles.tile}
    >
      <TripPhoto tripId={tripId} photoId={photoId} size="thumbnail" />
      {isUploading && (
        <View style={styles.status}>
          <Icon name="cloud-upload-outline" size={16} color="onImage" />
        </View>
      )}
      {hasFailed && (
        <View style={[styles.status, styles.failedStatus]}>
          <Icon name="alert-circle" color="danger" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  tile: {
    aspectRatio: 1,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceSunken,
    overflow: 'hidden',
  },
  status: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.imageScrim,
  },
  failedStatus: { backgroundColor: colors.dangerTint },
}));
