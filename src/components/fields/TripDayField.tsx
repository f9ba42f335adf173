import { useState, type ReactElement } from 'react';

import { FieldButton } from '@/components/core/FieldButton';

import { formatTripDay } from './formatTripDay';
import { TripDaySheet, type TripDaySheetProps } from './TripDaySheet';

interface TripDayFieldProps extends Pick<TripDaySheetProps, 'trip' | 'value' | 'emptyOption' | 'onChange'> {
  label: string;
  error?: string;
}

export function TripDayField({ label, error, ...sheetProps }: TripDayFieldProps): ReactElement {
  const { trip, value, emptyOption } = sheetProps;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        label={label}
        icon="calendar"
        value={value ? formatTripDay(value, trip) : (emptyOption?.label ?? null)}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TripDaySheet title={label} onClose={() => setIsOpen(false)} {...sheetProps} />}
    </>
  );
}
