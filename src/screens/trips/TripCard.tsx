import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TripSummary } from '@/api/types';
import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { getTripCountdown } from '@/domain/trips/tripList';
import { TripCover } from '@/screens/trip/TripCover';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { TripCardSummary } from './TripCardSummary';
import { TripCoverCaption } from './TripCoverCaption';

export const COVER_HEIGHT = 184;

interface TripCardProps {
  trip: TripSummary;
  nowMs: number;
}

export const TripCard = memo(function TripCard({ trip, nowMs }: TripCardProps): ReactElement {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <Card
      isPadded={false}
      onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
      style={styles.card}
    >
      <View style={styles.cover}>
        <TripCover trip={trip} />
        <TripCoverCaption trip={trip} title={trip.title} dates={trip} />
        <View style={styles.badges}>
          <CountdownBadge trip={trip} nowMs={nowMs} />
          {trip.memberCount > 1 && <Badge label={t('card.shared')} icon="account-multiple" tone="onImage" />}
        </View>
      </View>
      <TripCardSummary trip={trip} />
    </Card>
  );
});

function CountdownBadge({ trip, nowMs }: TripCardProps): ReactElement {
  const { t } = useTranslation('trips');
  const countdown = getTripCountdown(trip, nowMs);
  if (countdown.phase === 'ongoing') {
    return <Badge label={t('countdown.ongoing', countdown)} icon="navigation-variant" tone="success" />;
  }
  return (
    <Badge
      label={t(`countdown.${countdown.phase}.${countdown.unit}`, { count: countdown.count })}
      tone="onImage"
    />
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  card: { borderRadius: radii.cover },
  cover: {
    minHeight: COVER_HEIGHT,
    // A caption of several lines makes the cover taller instead of hiding the picture.
    paddingTop: 80,
    borderTopLeftRadius: radii.cover,
    borderTopRightRadius: radii.cover,
    overflow: 'hidden',
  },
  badges: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
}));
