import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Text } from '@/components/core/Text';
import { CaptionScrim } from '@/components/covers/CaptionScrim';
import { selectCover, type CoverSubject } from '@/components/covers/selectCover';
import type { DateRange } from '@/domain/time/calendarDates';
import { formatDateRangeFrom } from '@/domain/time/formatDates';
import { useToday } from '@/hooks/useClock';
import { useTheme } from '@/theme/useTheme';

interface TripCoverCaptionProps {
  trip: CoverSubject & { coverPhotoId?: string | null };
  title: string;
  dates: DateRange | null;
}

/** The text at the lower edge of a cover, on its scrim. */
export function TripCoverCaption({ trip, title, dates }: TripCoverCaptionProps): ReactElement {
  const { isDark } = useTheme();
  const today = useToday();
  const details = compact([dates && formatDateRangeFrom(dates, today), trip.destination]).join(' · ');

  return (
    <CaptionScrim paletteName={trip.coverPhotoId ? null : selectCover(trip, isDark).paletteName}>
      <Text variant="title" color="onImage" numberOfLines={2}>
        {title}
      </Text>
      {details !== '' && (
        <Text variant="footnote" weight="medium" color="onImage" numberOfLines={2}>
          {details}
        </Text>
      )}
    </CaptionScrim>
  );
}
