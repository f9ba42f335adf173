import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/core/Text';
import { getDayNumber, type DateRange } from '@/domain/time/calendarDates';
import { formatDate, formatDateRange } from '@/domain/time/formatDates';
import { i18n } from '@/i18n/i18n';
import { getDayTitle } from '@/screens/timeline/dayLabels';
import { spacing } from '@/theme/metrics';

interface AlbumDayHeaderProps {
  trip: DateRange;
  date: string | null;
}

function describeDay({ trip, date }: AlbumDayHeaderProps): { title: string; subtitle: string } {
  if (!date) return { title: i18n.t('album:wholeTrip'), subtitle: formatDateRange(trip) };
  const title = getDayTitle({ date, dayNumber: getDayNumber(date, trip) });
  if (date < trip.startDate) return { title, subtitle: i18n.t('album:beforeTrip') };
  if (date > trip.endDate) return { title, subtitle: i18n.t('album:afterTrip') };
  return { title, subtitle: formatDate(date, 'withWeekday') };
}

export function AlbumDayHeader(props: AlbumDayHeaderProps): ReactElement {
  const { title, subtitle } = describeDay(props);
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="footnote" color="textMuted">
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.md, paddingBottom: 10 } });
