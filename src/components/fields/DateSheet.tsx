import type { ReactElement } from 'react';

import { Sheet } from '@/components/feedback/Sheet';
import type { DateRange } from '@/domain/time/calendarDates';

import { MonthCalendar } from './MonthCalendar';

interface DateSheetProps {
  title: string;
  subtitle?: string;
  value: string | null;
  /** Dates that get a dot. Any other date can be selected too. */
  markedRange?: DateRange;
  onChange: (date: string) => void;
  onClose: () => void;
}

export function DateSheet({ value, markedRange, onChange, ...sheetProps }: DateSheetProps): ReactElement {
  return (
    <Sheet isVisible {...sheetProps}>
      <MonthCalendar
        selectedRange={value ? { startDate: value, endDate: value } : null}
        markedRange={markedRange}
        onDatePress={(date) => {
          onChange(date);
          sheetProps.onClose();
        }}
      />
    </Sheet>
  );
}
