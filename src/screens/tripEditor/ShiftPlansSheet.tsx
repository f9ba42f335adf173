import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TripSnapshot } from '@/api/types';
import { Button } from '@/components/core/Button';
import { KindIcon } from '@/components/core/KindIcon';
import { ListRow } from '@/components/core/ListRow';
import { Text } from '@/components/core/Text';
import { Banner } from '@/components/feedback/Banner';
import { Sheet } from '@/components/feedback/Sheet';
import { addDays, getDayDifference, type DateRange } from '@/domain/time/calendarDates';
import { formatDate, formatDateRange } from '@/domain/time/formatDates';
import { useIsOnline } from '@/state/connectivity';

interface ShiftPlansSheetProps {
  snapshot: TripSnapshot;
  dates: DateRange;
  onSelect: (shiftsPlans: boolean) => void;
  onClose: () => void;
}

export function ShiftPlansSheet({ snapshot, dates, onSelect, onClose }: ShiftPlansSheetProps): ReactElement {
  const { t } = useTranslation('trips');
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
      subtitle={t('shift.fromTo', { from: formatDateRange(snapshot.trip), to: formatDateRange(dates) })}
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
      <Text>{t(dayOffset > 0 ? 'shift.later' : 'shift.earlier', { count: Math.abs(dayOffset) })}</Text>
      <Text color="textMuted">{t('shift.nothingDeleted')}</Text>
      {bookedItems.length > 0 && (
        <View>
          <Banner
            tone="warning"
            icon="ticket-confirmation-outline"
            message={t('shift.booked', { count: bookedItems.length })}
          />
          {bookedItems.map(({ id, kind, title, day }) => (
            <ListRow
              key={id}
              leading={<KindIcon kind={kind} />}
              title={title}
              subtitle={t('shift.fromTo', { from: formatDate(day), to: formatDate(addDays(day, dayOffset)) })}
              isPadded={false}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
