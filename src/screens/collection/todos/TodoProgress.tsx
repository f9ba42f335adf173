import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { Card } from '@/components/core/Card';
import { ProgressBar } from '@/components/core/ProgressBar';
import { Text } from '@/components/core/Text';
import { getDayDifference } from '@/domain/time/calendarDates';
import { useToday } from '@/hooks/useClock';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface TodoProgressProps {
  trip: Trip;
  doneCount: number;
  totalCount: number;
}

export function TodoProgress({ trip, doneCount, totalCount }: TodoProgressProps): ReactElement {
  const { t } = useTranslation('collection');
  const styles = useStyles();
  const remainingDayCount = getDayDifference(useToday(trip.timeZone), trip.startDate);

  return (
    <Card style={styles.card}>
      <View style={styles.labels}>
        <Text weight="semibold" isTabular>
          {doneCount === totalCount ? t('todos.allDone') : t('todos.progress', { doneCount, totalCount })}
        </Text>
        {remainingDayCount > 0 && (
          <Text variant="footnote" color="textMuted">
            {t('todos.daysToGo', { count: remainingDayCount })}
          </Text>
        )}
      </View>
      <ProgressBar label={t('todos.progressLabel')} progress={doneCount / totalCount} color="success" />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.sm, marginBottom: spacing.md, paddingVertical: spacing.md },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
