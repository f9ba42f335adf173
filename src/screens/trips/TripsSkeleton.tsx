import type { ReactElement } from 'react';

import { Card } from '@/components/core/Card';
import { ChipRow } from '@/components/core/ChipRow';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { COVER_HEIGHT } from './TripCard';
import { TripCardSummarySkeleton } from './TripCardSummary';

const CHIP_WIDTHS = [96, 58, 44];
const CARD_COUNT = 3;

export function TripsSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      <ChipRow>
        {CHIP_WIDTHS.map((width) => (
          <SkeletonBlock key={width} width={width} height={36} radius={18} />
        ))}
      </ChipRow>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} isPadded={false} style={styles.card}>
          <SkeletonBlock height={COVER_HEIGHT} radius={0} />
          <TripCardSummarySkeleton />
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  skeleton: { flex: 1 },
  card: { borderRadius: radii.cover, overflow: 'hidden', marginBottom: spacing.xs },
}));
