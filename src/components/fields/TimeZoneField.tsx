import { useState, type ReactElement } from 'react';

import { Badge } from '@/components/core/Badge';
import { FieldButton } from '@/components/core/FieldButton';
import { NOON, toInstant } from '@/domain/time/localTimes';
import { getZoneAbbreviation, getZoneCity } from '@/domain/time/timeZones';
import { useToday } from '@/hooks/useClock';

import { TimeZoneSheet } from './TimeZoneSheet';

interface TimeZoneFieldProps {
  label: string;
  value: string;
  /** The date for which the abbreviation and offsets are shown. Defaults to today. */
  date?: string;
  error?: string;
  hint?: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({ value, date, onChange, ...fieldProps }: TimeZoneFieldProps): ReactElement {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const instant = toInstant({ date: date ?? today, time: NOON }, value);
  return (
    <>
      <FieldButton
        value={getZoneCity(value)}
        icon="earth"
        trailing={<Badge label={getZoneAbbreviation(instant, value)} />}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <TimeZoneSheet
          title={fieldProps.label}
          value={value}
          instant={instant}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
