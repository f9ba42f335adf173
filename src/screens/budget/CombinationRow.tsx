import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { Badge } from '@/components/core/Badge';
import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import type { Combination } from '@/domain/budget/combinations';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { describeCombination } from './describeCombination';
import { useApplyCombination } from './useApplyCombination';

interface CombinationRowProps {
  trip: Trip;
  combination: Combination;
  onPress: () => void;
}

export function CombinationRow({ trip, combination, onPress }: CombinationRowProps): ReactElement {
  const { t } = useTranslation('budget');
  const styles = useStyles();
  const applyCombination = useApplyCombination(trip);
  const amount = useMoneyFormatter(trip.currency).formatAmount(combination.totalMinor);
  const choices = describeCombination(combination);
  const { isCheapest, isMostVoted, isCurrent, missingCount, emptyCount } = combination;

  return (
    <View style={styles.row}>
      <Touchable isDisabled={isCurrent} style={styles.summary} onPress={onPress}>
        <View style={styles.titleRow}>
          <Text variant="subheading" isTabular>
            {amount}
          </Text>
          {isCheapest && <Badge label={t('combinations.cheapest')} tone="success" />}
          {isMostVoted && <Badge label={t('combinations.mostVoted')} icon="heart" />}
          {missingCount > 0 && <Badge label={t('missing', { count: missingCount })} tone="warning" />}
          {emptyCount > 0 && <Badge label={t('combinations.empty', { count: emptyCount })} tone="warning" />}
        </View>
        <Text variant="footnote" color="textMuted" numberOfLines={4}>
          {choices}
        </Text>
      </Touchable>
      {isCurrent ? (
        <Badge label={t('combinations.current')} icon="check" tone="solid" />
      ) : (
        <Button
          label={t('combinations.use')}
          aria-label={t('combinations.useLabel', { choices, amount })}
          variant="tinted"
          size="small"
          onPress={() => applyCombination(combination)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  summary: { flex: 1, gap: spacing.xxs, paddingVertical: 10 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
    minHeight: 24,
  },
}));
