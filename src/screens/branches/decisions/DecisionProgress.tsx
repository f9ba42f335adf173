import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandCard } from '@/components/core/BrandCard';
import { Text } from '@/components/core/Text';
import type { Timeline } from '@/domain/timeline/types';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';

export function DecisionProgress({ timeline }: { timeline: Timeline }): ReactElement {
  const { t } = useTranslation('branches');
  const styles = useStyles();
  const { formatCostRange } = useMoneyFormatter(timeline.snapshot.trip.currency);
  const { undecidedCount, totalRange } = timeline;
  const totalCount = timeline.branches.length;
  const decidedCount = totalCount - undecidedCount;

  return (
    <BrandCard accessible>
      <Text variant="title" color="onImage">
        {undecidedCount > 0 ? t('decisions.open', { count: undecidedCount }) : t('decisions.allDecided')}
      </Text>
      <Text variant="footnote" color="onImage" isTabular>
        {t('decisions.tripTotal', { total: formatCostRange(totalRange) })}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(decidedCount / totalCount) * 100}%` }]} />
      </View>
      <Text variant="caption" color="onImage">
        {t('decisions.progress', { decidedCount, totalCount })}
      </Text>
    </BrandCard>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  track: {
    height: 8,
    marginTop: spacing.md,
    marginBottom: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.onImageTrack,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.onImage },
}));
