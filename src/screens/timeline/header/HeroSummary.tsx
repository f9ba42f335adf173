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
      <Text role="heading" variant="title" color="onImage" numberOfLines={2}>
        {trip.title}
      </Text>
      <Text variant="footnote" color="onImage" numberOfLines={1}>
        {`${formatDateRange(trip)} · ${t('hero.days', { count: countDays(trip) })}`}
      </Text>
      <View style={styles.totals}>
        <TripTotal timeline={timeline} variant="subheading" style={styles.total} />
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
  summary: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 24,
    marginTop: 6,
  },
  total: { flexGrow: 1, flexShrink: 1 },
}));
