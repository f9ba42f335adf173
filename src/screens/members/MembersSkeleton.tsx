import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/core/Card';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/feedback/Skeleton';
import { radii, sizes, spacing } from '@/theme/metrics';

export function MembersSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card isPadded={false} style={styles.inviteCard}>
        <SkeletonBlock height={152} radius={0} />
        <View style={styles.controls}>
          <SkeletonBlock height={60} radius={radii.control} />
          <SkeletonBlock width="70%" style={styles.terms} />
          <SkeletonBlock height={sizes.control} radius={radii.control} />
        </View>
      </Card>
      <SkeletonBlock width={80} style={styles.heading} />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  inviteCard: { overflow: 'hidden' },
  controls: { gap: spacing.md, padding: spacing.lg },
  terms: { marginVertical: spacing.xxs },
  heading: { marginTop: 6, marginBottom: -spacing.xxs },
});
