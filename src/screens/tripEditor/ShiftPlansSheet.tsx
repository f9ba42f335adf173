import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TripSnapshot } from '@/api/types';
import { Button } from '@/components/core/Button';
import { Icon } from '@/components/core/Icon';
import { ItemIcon } from '@/components/core/ItemIcon';
import { ListRow } from '@/components/core/ListRow';
import { Text } from '@/components/core/Text';
import { Banner } from '@/components/feedback/Banner';
import { Sheet } from '@/components/feedback/Sheet';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { addDays, getDayDifference, type DateRange } from '@/domain/time/calendarDates';
import { formatDate, formatDateRange } from '@/domain/time/formatDates';
import { useIsOnline } from '@/state/connectivity';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface ShiftPlansSheetProps {
  snapshot: TripSnapshot;
  dates: DateRange;
  onSelect: (shiftsPlans: boolean) => void;
  onClose: () => void;
}

export function ShiftPlansSheet({ snapshot, dates, onSelect, onClose }: ShiftPlansSheetProps): ReactElement {
  const { t } = useTranslation('trips');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isOnline = useIsOnline();
  const dayOffset = getDayDifference(snapshot.trip.startDate, dates.startDate);
  const bookedItems = sortBy(
    snapshot.items.filter((item) => item.reservationCode),
    ['day', 'sortIndex'],
  );

  return (
    <Sheet
      isVisible
      title={t('shift.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t(isOnline ? 'shift.move' : 'shift.moveOffline')}
            isDisabled={!isOnline}
            onPress={() => onSelect(true)}
          />
          <Button label={t('shift.keep')} variant="tinted" onPress={() => onSelect(false)} />
        </>
      }
    >
      <View style={[styles.comparison, !hasLargeText && styles.row]}>
        <View style={[styles.dates, !hasLargeText && styles.column]}>
          <Text variant="footnote" color="textMuted">
            {t('shift.previousDates')}
          </Text>
          <Text variant="subheading">{formatDateRange(snapshot.trip)}</Text>
        </View>
        <Icon name={hasLargeText ? 'arrow-down' : 'arrow-right'} color="textMuted" />
        <View style={[styles.dates, !hasLargeText && styles.column]}>
          <Text variant="footnote" color="textMuted">
            {t(dayOffset > 0 ? 'shift.later' : 'shift.earlier', { count: Math.abs(dayOffset) })}
          </Text>
          <Text variant="subheading" color="primary">
            {formatDateRange(dates)}
          </Text>
        </View>
      </View>
      <Text color="textMuted">{t('shift.explanation')}</Text>
      {bookedItems.length > 0 && (
        <View>
          <Banner
            tone="warning"
            icon="ticket-confirmation-outline"
            message={t('shift.booked', { count: bookedItems.length })}
          />
          {bookedItems.map((item) => (
            <ListRow
              key={item.id}
              leading={<ItemIcon item={item} />}
              title={item.title}
              subtitle={t('shift.bookedDates', {
                from: formatDate(item.day),
                to: formatDate(addDays(item.day, dayOffset)),
              })}
              isPadded={false}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  comparison: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  row: { flexDirection: 'row' },
  dates: { alignItems: 'center' },
  column: { flex: 1 },
}));
