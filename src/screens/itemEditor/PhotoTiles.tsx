import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { TripPhoto } from '@/screens/photos/TripPhoto';
import { useUploadProgress } from '@/state/photos';
import { createThemedStyles } from '@/theme/createThemedStyles';

const TILE_SIZE = 83;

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

export function AddPhotoTile({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation('items');
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('photos.add')}
      aria-busy={isBusy}
      isDisabled={isBusy}
      onPress={onPress}
      style={[styles.tile, styles.addTile]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden />
      ) : (
        <Icon name="camera-plus-outline" size={24} color="primary" />
      )}
      <Text variant="caption" weight="semibold" color="primary">
        {t('photos.add')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceSunken,
    overflow: 'hidden',
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    backgroundColor: colors.primaryTint,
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
