import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChipRow } from '@/components/core/ChipRow';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { radii } from '@/theme/metrics';

export function MapSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.fill}>
      <ChipRow>
        {range(3).map((index) => (
          <SkeletonBlock key={index} width={76} height={36} radius={radii.pill} />
        ))}
      </ChipRow>
      <SkeletonBlock radius={radii.cover} style={styles.fill} />
      <SkeletonBlock height={128} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
