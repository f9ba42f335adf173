import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '@/api/types';
import { IconButton } from '@/components/core/IconButton';
import type { RouteStop } from '@/domain/map/routes';
import { formatDistance } from '@/domain/places/coordinates';
import { getDayNumber } from '@/domain/time/calendarDates';
import { getZoneCity, isSameTimeZone } from '@/domain/time/timeZones';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { getDayTitle } from '@/screens/timeline/dayLabels';
import { useServices } from '@/services/ServicesContext';

import { describeUnchosenOption } from './describeUnchosenOption';
import { findUnstatedPlaceName } from './findUnstatedPlaceName';
import { MapCard } from './MapCard';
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
  const { item, distanceMeters, unchosenOption } = stop;

  const placeName = findUnstatedPlaceName(item);
  const isInOtherZone = item.startAt !== null && !isSameTimeZone(item.timeZone, trip.timeZone);
  const schedule = compact([
    getDayTitle({ date: item.day, dayNumber: getDayNumber(item.day, trip) }),
    item.startAt && formatZonedTime(item.startAt, item.timeZone),
  ]);

  function describeDistance(): string {
    if (distanceMeters === null) return t('stop.first');
    if (distanceMeters === 0) return t('stop.samePlace');
    return t('stop.distance', { distance: formatDistance(distanceMeters, locale) });
  }

  function moveSelection(offset: number): void {
    onStopChange(stops.at((stops.indexOf(stop) + offset) % stops.length) ?? stop);
  }

  const arrows = (
    <>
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
    </>
  );

  return (
    <MapCard
      item={item}
      title={item.title}
      details={compact([
        placeName && { text: placeName },
        { text: schedule.join(' · '), isTabular: true },
        isInOtherZone && { text: t('stop.otherZone', { city: getZoneCity(item.timeZone) }), isWarning: true },
        unchosenOption
          ? { text: describeUnchosenOption(unchosenOption), isWarning: true }
          : { text: describeDistance() },
      ])}
      controls={stops.length > 1 && arrows}
      secondaryAction={{ label: t('stop.showInTimeline'), onPress: () => showInTimeline(item) }}
      primaryAction={{
        icon: 'navigation-variant',
        label: t('stop.openInMaps'),
        onPress: () => openInMaps(item),
      }}
    />
  );
}
