import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
  const { name, lat, lon } = values.destination;
  const trip = { id: tripId, coverPhotoId, destination: name, destLat: lat, destLon: lon };
  return (
    <View aria-hidden style={styles.cover}>
      <TripCover trip={trip} />
      <TripCoverCaption
        trip={trip}
        title={values.title.trim() || t('editor.untitled')}
        dates={values.dates}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, shadows }) => ({
  cover: {
    minHeight: 140,
    paddingTop: 40,
    borderRadius: radii.cover,
    overflow: 'hidden',
    boxShadow: shadows.outline,
  },
}));
