import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/core/Chip';
import { formatTripDay } from '@/components/fields/formatTripDay';
import { TripDaySheet } from '@/components/fields/TripDaySheet';
import { getDayNumber, type DateRange } from '@/domain/time/calendarDates';
import { getDayTitle } from '@/screens/timeline/dayLabels';

interface DayChipProps {
  trip: DateRange;
  value: string;
  onChange: (date: string) => void;
}

/** A day picker that fits a sheet's header. */
export function DayChip({ trip, value, onChange }: DayChipProps): ReactElement {
  const { t } = useTranslation('branches');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={getDayTitle({ date: value, dayNumber: getDayNumber(value, trip) })}
        aria-label={t('changeDay', { day: formatTripDay(value, trip) })}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TripDaySheet
          title={t('day')}
          trip={trip}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
