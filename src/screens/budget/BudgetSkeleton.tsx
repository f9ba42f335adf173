import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/core/Card';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, sizes } from '@/theme/metrics';

const ROW_COUNT = 4;
const BAR_HEIGHTS = [64, 24, 36, 20, 44, 52, 28];

export function BudgetSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton>
      <Card style={[styles.card, styles.totalCard]}>
        <SkeletonBlock width="30%" />
        <SkeletonBlock width="70%" height={32} />
        <SkeletonBlock width="55%" />
        <SkeletonBlock height={8} />
      </Card>
      <Card style={styles.card}>
        <SkeletonBlock width="40%" />
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height) => (
            <SkeletonBlock key={height} height={height} style={styles.bar} />
          ))}
        </View>
        <SkeletonBlock width="35%" height={10} />
      </Card>
      <SkeletonBlock height={sizes.touchTarget} radius={radii.control} />
      <Card style={styles.card}>
        {range(ROW_COUNT).map((index) => (
          <View key={index} style={styles.row}>
            <View style={styles.lines}>
              <SkeletonBlock width="35%" height={16} />
              <SkeletonBlock width="60%" height={10} />
            </View>
            <SkeletonBlock width={52} height={36} radius={radii.control} />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: 20 },
  totalCard: { borderRadius: radii.cover },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  bar: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.sm },
}));
