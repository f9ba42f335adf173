import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { countDays } from '@/domain/time/calendarDates';
import { formatDateRange } from '@/domain/time/formatDates';
import type { Timeline } from '@/domain/timeline/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { TripTotal } from './TripTotal';

export function HeroSummary({ timeline }: { timeline: Timeline }): ReactElement {
  const { t } = useTranslation('timeline');
  const navigation = useNavigation();
  const styles = useStyles();
  const { trip } = timeline.snapshot;

  return (
    <View style={styles.summary}>
      <View style={styles.titleLine}>
        <Text role="heading" variant="title" color="onImage" numberOfLines={2} style={styles.leadingText}>
          {trip.title}
        </Text>
        {timeline.totalRange.maxMinor > 0 && <TripTotal timeline={timeline} weight="semibold" />}
      </View>
      <View style={styles.datesLine}>
        <Text variant="footnote" weight="medium" color="onImage" style={styles.leadingText}>
          {`${formatDateRange(trip)} · ${t('hero.days', { count: countDays(trip) })}`}
        </Text>
        {timeline.undecidedCount > 0 && (
          <Touchable hitSlop={10} onPress={() => navigation.navigate('Decisions', { tripId: trip.id })}>
            <Badge
              tone="warning"
              icon="source-branch"
              label={t('toDecide', { count: timeline.undecidedCount })}
            />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  summary: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: 6, paddingBottom: 10 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  datesLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: 24,
  },
  leadingText: { flexGrow: 1, flexShrink: 1 },
}));
