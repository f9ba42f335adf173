import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { radii, spacing } from '@/theme/metrics';

import { RAIL_ICON_SIZE, RailRow } from './rows/Rail';

const ROW_HEIGHTS = [60, 200, 78, 60, 78];

export function TimelineSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View style={styles.dayStrip}>
        {range(8).map((index) => (
          <SkeletonBlock key={index} width={48} height={54} radius={radii.card} />
        ))}
      </View>
      <SkeletonBlock width={72} height={18} />
      <SkeletonBlock width={148} height={12} />
      <View>
        {ROW_HEIGHTS.map((height, index) => (
          <RailRow
            key={index}
            icon={<SkeletonBlock width={RAIL_ICON_SIZE} height={RAIL_ICON_SIZE} radius={radii.pill} />}
          >
            <SkeletonBlock height={height} radius={radii.card} />
          </RailRow>
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ dayStrip: { flexDirection: 'row', gap: spacing.sm } });
