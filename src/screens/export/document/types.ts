import type { Paper } from '@/domain/export/paper';
import type { MoneyFormatter } from '@/domain/money/formatMoney';
import type { TimeFormatter } from '@/domain/time/formatTimes';

export interface DocumentOptions {
  paper: Paper;
  money: MoneyFormatter;
  times: TimeFormatter;
  tripTimeZone: string;
  includesReservationCodes: boolean;
  /** Null shows the trip's drawn scene. */
  coverPhotoDataUri: string | null;
  exportDate: string;
}
