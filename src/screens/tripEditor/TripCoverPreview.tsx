import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDateRangeFrom } from '@/domain/time/formatDates';
import { useToday } from '@/hooks/useClock';
import { TripCover } from '@/screens/trip/TripCover';
import { TripCoverCaption } from '@/screens/trips/TripCoverCaption';
import { createThemedStyles } from '@/theme/createThemedStyles';

import type { TripForm } from './tripForm';

interface TripCoverPreviewProps {
  tripId: string;
  coverPhotoId: string | null;
  values: TripForm;
}

export function TripCoverPreview({ tripId, coverPhotoId, values }: TripCoverPreviewProps): ReactElement {
  const { t } = useTranslation('trips');
  const styles = useStyles();
  const today = useToday();
  const { name, lat, lon } = values.destination;
  return (
    <View aria-hidden style={styles.cover}>
      <TripCover trip={{ id: tripId, coverPhotoId, destination: name, destLat: lat, destLon: lon }} />
      <TripCoverCaption
        title={values.title.trim() || t('editor.untitled')}
        dateText={values.dates && formatDateRangeFrom(values.dates, today)}
        destination={name}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  cover: { minHeight: 128, borderRadius: radii.cover, overflow: 'hidden' },
}));
