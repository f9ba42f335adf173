import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/api/types';
import { formatDuration } from '@/domain/time/formatTimes';
import { findOtherTimeZone, getEndDayOffset, getEndTimeZone } from '@/domain/time/itemTimes';
import { getDurationMinutes } from '@/domain/time/localTimes';
import { getZoneCity, isSameTimeZone } from '@/domain/time/timeZones';
import { UnsyncedMark } from '@/screens/sync/UnsyncedMark';
import { useIsRecordUnsynced } from '@/state/syncStatus';

import type { TripFormat } from '../types';
import { Mark, type MarkProps } from './Mark';

interface ItemMarksProps {
  item: Item;
  trip: TripFormat;
  overlappedItem?: Item;
  isCompact?: boolean;
}

export function ItemMarks({
  item,
  trip,
  overlappedItem,
  isCompact = false,
}: ItemMarksProps): ReactElement | null {
  const { t } = useTranslation('timeline');
  const isWaitingToSync = useIsRecordUnsynced(trip.id, item.id);
  const { startAt, endAt, placeName, photoIds, links } = item;

  const endDayOffset = getEndDayOffset(item);
  const nightCount = item.kind === 'stay' ? endDayOffset : 0;
  const otherTimeZone = findOtherTimeZone(item, trip.timeZone);
  // The duration is shown only where it cannot be read from the two clock times.
  const crossesDayOrZone = endDayOffset !== 0 || !isSameTimeZone(item.timeZone, getEndTimeZone(item));
  const duration =
    startAt &&
    endAt &&
    crossesDayOrZone &&
    nightCount === 0 &&
    formatDuration(getDurationMinutes(startAt, endAt));

  const scheduleMarks = compact<MarkProps | false>([
    !!overlappedItem && {
      icon: 'alert-outline',
      text: t('item.overlaps', { title: overlappedItem.title }),
      isWarning: true,
    },
    !!otherTimeZone && {
      icon: 'earth',
      text: t('item.otherZone', { city: getZoneCity(otherTimeZone) }),
      isWarning: true,
    },
    !!duration && { icon: 'timer-outline', text: duration },
    nightCount > 0 && { icon: 'weather-night', text: t('stay.nights', { count: nightCount }) },
    !isCompact && !!placeName && placeName !== item.title && { icon: 'map-marker-outline', text: placeName },
  ]);
  const attachmentMarks = compact<MarkProps | false>([
    !!item.reservationCode && { icon: 'ticket-confirmation-outline', text: t('item.booked') },
    !isCompact &&
      photoIds.length > 0 && {
        icon: 'image-outline',
        text: `${photoIds.length}`,
        label: t('item.photos', { count: photoIds.length }),
      },
    !isCompact &&
      links.length > 0 && {
        icon: 'link-variant',
        text: `${links.length}`,
        label: t('item.links', { count: links.length }),
      },
  ]);
  const renderMark = (mark: MarkProps): ReactElement => <Mark key={mark.icon} {...mark} />;

  return (
    <View style={styles.marks}>
      {scheduleMarks.map(renderMark)}
      {/* The short marks wrap together, so that a count is not left alone on a line. */}
      {attachmentMarks.length > 0 && <View style={styles.marks}>{attachmentMarks.map(renderMark)}</View>}
      {isWaitingToSync && <UnsyncedMark />}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, maxWidth: '100%' },
});
