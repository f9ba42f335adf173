import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/core/Text';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import { useServices } from '@/services/ServicesContext';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface ScheduleRowLayoutProps {
  label: string;
  detail?: string;
  children: ReactNode;
}

/** A label with controls after it. The controls wrap below it on a narrow screen or with large text. */
export function ScheduleRowLayout({ label, detail, children }: ScheduleRowLayoutProps): ReactElement {
  const styles = useStyles();
  const { uses24HourClock } = useServices().locale;
  const isStacked = useIsNarrowScreen() && !uses24HourClock;
  return (
    <View style={styles.row}>
      <View style={isStacked && styles.stackedLabel}>
        <Text weight="medium">{label}</Text>
        {!!detail && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
  },
  stackedLabel: { width: '100%', flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    marginLeft: 'auto',
  },
}));
