import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/core/Badge';
import { FieldButton } from '@/components/core/FieldButton';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { countDays, type DateRange } from '@/domain/time/calendarDates';
import { formatDateRangeFrom } from '@/domain/time/formatDates';
import { useToday } from '@/hooks/useClock';

import { DateRangeSheet } from './DateRangeSheet';

interface DateRangeFieldProps {
  label: string;
  value: DateRange | null;
  error?: string;
  hint?: string;
  isLabelHidden?: boolean;
  /** Receives only an ordered range within the length limit of a trip. */
  onChange: (range: DateRange) => void;
}

export function DateRangeField({ value, onChange, ...fieldProps }: DateRangeFieldProps): ReactElement {
  const { t } = useTranslation('fields');
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        icon="calendar-range"
        value={value && formatDateRangeFrom(value, today)}
        placeholder={t('dates.placeholder')}
        trailing={
          value && !hasLargeText ? (
            <Badge label={t('dates.dayCount', { count: countDays(value) })} />
          ) : undefined
        }
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DateRangeSheet
          title={fieldProps.label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
