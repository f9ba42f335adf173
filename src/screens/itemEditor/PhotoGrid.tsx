import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorCodeMessage } from '@/api/errorMessage';
import { Field } from '@/components/core/Field';
import { IconButton } from '@/components/core/IconButton';
import { PhotoViewer } from '@/screens/photos/PhotoViewer';
import { useFailedUploads } from '@/state/reviews';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { PhotoTile } from './PhotoTile';

interface PhotoGridProps {
  tripId: string;
  value: string[];
  error?: string;
  hint?: string;
  onChange: (photoIds: string[]) => void;
}

export function PhotoGrid({ tripId, value: photoIds, error, hint, onChange }: PhotoGridProps): ReactElement {
  const { t } = useTranslation(['items', 'photos']);
  const styles = useStyles();
  const failedUploads = useFailedUploads().filter((upload) => photoIds.includes(upload.photoId));
  const uploadErrorCode = failedUploads[0]?.errorCode;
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
      hint={hint}
    >
      <View style={styles.grid}>
        {photoIds.map((photoId, index) => (
          <View key={photoId} style={styles.cell}>
            <PhotoTile
              tripId={tripId}
              photoId={photoId}
              label={t('photos:position', { number: index + 1, total: photoIds.length })}
              hasFailed={failedUploads.some((upload) => upload.photoId === photoId)}
              onPress={() => setViewedIndex(index)}
            />
          </View>
        ))}
      </View>
      {viewedIndex !== null && (
        <PhotoViewer
          tripId={tripId}
          photoIds={photoIds}
          initialIndex={viewedIndex}
          renderAction={(index) => (
            <IconButton
              icon="trash-can-outline"
              label={t('photos:remove')}
              variant="onPhoto"
              onPress={() => removePhoto(index)}
            />
          )}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
}));
