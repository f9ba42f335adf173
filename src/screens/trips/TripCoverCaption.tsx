import { compact } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';

import { Text } from '@/components/core/Text';
import { getScrimColors } from '@/components/covers/palettes';
import { selectCover, type CoverSubject } from '@/components/covers/selectCover';
import type { DateRange } from '@/domain/time/calendarDates';
import { formatDateRangeFrom } from '@/domain/time/formatDates';
import { useToday } from '@/hooks/useClock';
import { gradients } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

const PHOTO_SCRIM = { colors: gradients.imageScrim, locations: [0, 0.6] } as const;
const SCENE_SCRIM_LOCATIONS = [0, 0.34, 0.7] as const;

interface TripCoverCaptionProps {
  trip: CoverSubject & { coverPhotoId?: string | null };
  title: string;
  dates: DateRange | null;
}

/** The text at the lower edge of a cover, on its scrim. */
export function TripCoverCaption({ trip, title, dates }: TripCoverCaptionProps): ReactElement {
  const { isDark } = useTheme();
  const styles = useStyles();
  const today = useToday();
  const details = compact([dates && formatDateRangeFrom(dates, today), trip.destination]).join(' · ');
  const scrim = trip.coverPhotoId
    ? PHOTO_SCRIM
    : { colors: getScrimColors(selectCover(trip, isDark).paletteName), locations: SCENE_SCRIM_LOCATIONS };

  return (
    <LinearGradient {...scrim} style={styles.caption}>
      <Text variant="title" color="onImage" numberOfLines={2}>
        {title}
      </Text>
      {details !== '' && (
        <Text variant="footnote" weight="medium" color="onImage" numberOfLines={2}>
          {details}
        </Text>
      )}
    </LinearGradient>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  caption: { marginTop: 'auto', paddingHorizontal: spacing.lg, paddingTop: 36, paddingBottom: spacing.md },
}));
