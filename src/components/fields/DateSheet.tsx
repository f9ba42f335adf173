import { useState, type ReactElement } from 'react';

import { Sheet } from '@/components/feedback/Sheet';
import { getMonthStart, type DateRange } from '@/domain/time/calendarDates';

import { MonthCalendar } from './MonthCalendar';

interface DateSheetProps {
  title: string;
  subtitle?: string;
  value: string;
  /** Dates that get a dot. Any other date can be selected too. */
  markedRange?: DateRange;
  onChange: (date: string) => void;
  onClose: () => void;
}

export function DateSheet({ value, markedRange, onChange, ...sheetProps }: DateSheetProps): ReactElement {
  const [month, setMonth] = useState(getMonthStart(value));
  return (
    <Sheet isVisible {...sheetProps}>
      <MonthCalendar
        month={month}
        selectedRange={{ startDate: value, endDate: value }}
        markedRange={markedRange}
        onMonthChange={setMonth}
        onDatePress={(date) => {
          onChange(date);
          sheetProps.onClose();
        }}
      />
    </Sheet>
  );
}
