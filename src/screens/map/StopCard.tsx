import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { Badge } from '@/components/core/Badge';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { IconButton } from '@/components/core/IconButton';
import { KindIcon } from '@/components/core/KindIcon';
import { Text } from '@/components/core/Text';
import { Columns } from '@/components/layout/Columns';
import type { RouteStop } from '@/domain/map/routes';
import { formatDistance } from '@/domain/places/coordinates';
import { getDayNumber } from '@/domain/time/calendarDates';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { getDayTitle } from '@/screens/timeline/dayLabels';
import { useServices } from '@/services/ServicesContext';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { describeUnchosenOption } from './describeUnchosenOption';
import { usePlaceActions } from './usePlaceActions';

interface StopCardProps {
  trip: Trip;
  stop: RouteStop;
  /** The stops that the arrows cycle through. */
  stops: RouteStop[];
  onStopChange: (stop: RouteStop) => void;
}

export function StopCard({ trip, stop, stops, onStopChange }: StopCardProps): ReactElement {
  const { t } = useTranslation('map');
  const { locale } = useServices();
  const { formatZonedTime } = useTimeFormatter();
  const { openInMaps, showInTimeline } = usePlaceActions();
  const styles = useStyles();
  const { item, distanceMeters, unchosenOption } = stop;

  const schedule = compact([
    getDayTitle({ date: item.day, dayNumber: getDayNumber(item.day, trip) }),
    item.startAt && formatZonedTime(item.startAt, item.timeZone),
  ]);

  function moveSelection(offset: number): void {
    onStopChange(stops.at((stops.indexOf(stop) + offset) % stops.length) ?? stop);
  }

  return (
    <Card role="group" aria-label={t('stop.card')} style={styles.card}>
      {unchosenOption && (
        <Badge tone="warning" icon="source-branch" label={describeUnchosenOption(unchosenOption)} />
      )}
      <View style={styles.summary}>
        <KindIcon kind={item.kind} />
        <View aria-live="polite" style={styles.texts}>
          <Text role="heading" variant="subheading" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="footnote" color="textMuted" numberOfLines={1}>
            {schedule.join(' · ')}
          </Text>
          {distanceMeters !== null && (
            <Text variant="footnote" color="textMuted" numberOfLines={1}>
              {t('stop.distance', { distance: formatDistance(distanceMeters, locale) })}
            </Text>
          )}
        </View>
        {stops.length > 1 && (
          <View style={styles.arrows}>
            <IconButton
              icon="chevron-left"
              label={t('stop.previous')}
              variant="tinted"
              size="small"
              onPress={() => moveSelection(-1)}
            />
            <IconButton
              icon="chevron-right"
              label={t('stop.next')}
              variant="tinted"
              size="small"
              onPress={() => moveSelection(1)}
            />
          </View>
        )}
      </View>
      <Columns>
        <Button
          variant="outlined"
          size="medium"
          label={t('stop.showInTimeline')}
          onPress={() => showInTimeline(item)}
        />
        <Button
          size="medium"
          icon="navigation-variant"
          label={t('stop.openInMaps')}
          onPress={() => openInMaps(item)}
        />
      </Columns>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  // Anchored to the bottom, so that the arrows stay under the thumb when the text's height changes.
  arrows: { flexDirection: 'row', alignSelf: 'flex-end', gap: spacing.sm },
}));
