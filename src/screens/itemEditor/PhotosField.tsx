import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorCodeMessage } from '@/api/errorMessage';
import { Field } from '@/components/core/Field';
import { limits } from '@/domain/limits';
import { PhotoPermissionSheet } from '@/screens/photos/PhotoPermissionSheet';
import { PhotoSourceSheet } from '@/screens/photos/PhotoSourceSheet';
import { PhotoViewer } from '@/screens/photos/PhotoViewer';
import type { PhotoPickerState } from '@/screens/photos/usePhotoPicker';
import { useFailedUploads } from '@/state/reviews';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { AddPhotoTile, PhotoTile } from './PhotoTiles';

interface PhotosFieldProps {
  value: string[];
  error?: string;
  tripId: string;
  picker: PhotoPickerState;
  onChange: (photoIds: string[]) => void;
}

export function PhotosField({
  value: photoIds,
  error,
  tripId,
  picker,
  onChange,
}: PhotosFieldProps): ReactElement {
  const { t } = useTranslation(['items', 'photos']);
  const styles = useStyles();
  const isFull = photoIds.length >= limits.photosPerItem;
  const failedUploads = useFailedUploads().filter((upload) => photoIds.includes(upload.photoId));
  const uploadErrorCode = failedUploads[0]?.errorCode;
  const [isSelectingSource, setIsSelectingSource] = useState(false);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  function removePhoto(index: number): void {
    setViewedIndex(null);
    onChange(photoIds.filter((_photoId, photoIndex) => photoIndex !== index));
    failedUploads.find((upload) => upload.photoId === photoIds[index])?.discard();
  }

  return (
    <Field
      label={t('photos.label')}
      error={uploadErrorCode ? getErrorCodeMessage(uploadErrorCode) : error}
      hint={isFull ? t('photos.limit', { count: limits.photosPerItem }) : undefined}
    >
      <View style={styles.grid}>
        {photoIds.map((photoId, index) => (
          <PhotoTile
            key={photoId}
            tripId={tripId}
            photoId={photoId}
            label={t('photos:position', { number: index + 1, total: photoIds.length })}
            hasFailed={failedUploads.some((upload) => upload.photoId === photoId)}
            onPress={() => setViewedIndex(index)}
          />
        ))}
        {!isFull && <AddPhotoTile isBusy={picker.isPicking} onPress={() => setIsSelectingSource(true)} />}
      </View>
      {isSelectingSource && (
        <PhotoSourceSheet onSelect={picker.pickPhotos} onClose={() => setIsSelectingSource(false)} />
      )}
      {picker.deniedSource && (
        <PhotoPermissionSheet source={picker.deniedSource} onClose={picker.clearDeniedSource} />
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          tripId={tripId}
          photoIds={photoIds}
          initialIndex={viewedIndex}
          onRemove={removePhoto}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
