import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonRows } from '@/components/feedback/Skeleton';

/** The placeholder of the plan that a job is generating, for a parent that has its own gutters. */
export function PlanSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: 0, paddingVertical: 0, overflow: 'visible' },
});
