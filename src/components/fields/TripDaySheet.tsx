import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RadioRow } from '@/components/core/RadioRow';
import { Sheet } from '@/components/feedback/Sheet';
import { listDates, type DateRange } from '@/domain/time/calendarDates';

import { formatTripDay } from './formatTripDay';

export interface TripDaySheetProps {
  title: string;
  subtitle?: string;
  trip: DateRange;
  value: string | null;
  /** Adds a first row for selecting no day. */
  emptyOption?: { label: string; onSelect: () => void };
  onChange: (date: string) => void;
  onClose: () => void;
}

export function TripDaySheet({
  trip,
  value,
  emptyOption,
  onChange,
  ...sheetProps
}: TripDaySheetProps): ReactElement {
  const rows = [
    ...(emptyOption ? [{ date: null, ...emptyOption }] : []),
    ...listDates(trip).map((date) => ({
      date,
      label: formatTripDay(date, trip),
      onSelect: () => onChange(date),
    })),
  ];
  return (
    <Sheet isVisible {...sheetProps}>
      <View role="radiogroup">
        {rows.map(({ date, label, onSelect }) => (
          <RadioRow
            key={label}
            title={label}
            isSelected={date === value}
            isPadded={false}
            onPress={() => {
              sheetProps.onClose();
              onSelect();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
