import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Trip } from '@/api/types';
import { Badge } from '@/components/core/Badge';
import { BrandCard } from '@/components/core/BrandCard';
import { Text } from '@/components/core/Text';
import type { Budget } from '@/domain/budget/buildBudget';
import type { CostRange } from '@/domain/budget/costRange';
import { buildUpdateChanges } from '@/domain/changes/buildChanges';
import { useCountingCost } from '@/hooks/useCountingCost';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

import { BudgetTargetButton } from './BudgetTargetButton';
import { TotalCardButton } from './TotalCardButton';

/** The mean width of an amount's characters in the `display` variant. */
const DISPLAY_CHARACTER_WIDTH = 17;
const CONTENT_INSET = spacing.gutter + spacing.lg;

interface TotalCardProps {
  trip: Trip;
  budget: Budget;
  memberCount: number;
  isUndecided: boolean;
}

export function TotalCard({ trip, budget, memberCount, isUndecided }: TotalCardProps): ReactElement {
  const { t } = useTranslation('budget');
  const styles = useStyles();
  const { formatCostRange } = useMoneyFormatter(trip.currency);
  const applyEdit = useUndoableEdit(trip.id);

  function splitBetweenMembers(): void {
    applyEdit(
      buildUpdateChanges('trips', trip, { partySize: memberCount }),
      t('total.partySizeSaved', { memberCount }),
    );
  }

  return (
    <BrandCard role="group" aria-label={t('total.title')} style={styles.card}>
      <View style={styles.titleRow}>
        <Text variant="label" weight="medium" color="onImage">
          {t('total.titleWithCurrency', { currency: trip.currency })}
        </Text>
        {isUndecided && <Badge label={t('undecided')} tone="warning" />}
      </View>
      <CountingTotal currency={trip.currency} range={budget.totalRange} />
      {trip.partySize > 1 && (
        <Text variant="footnote" color="onImage">
          {t('total.perPerson', { amount: formatCostRange(budget.perPersonRange), count: trip.partySize })}
        </Text>
      )}
      {trip.partySize === 1 && memberCount > 1 && (
        <TotalCardButton
          icon="account-multiple-outline"
          label={t('total.split', { memberCount })}
          onPress={splitBetweenMembers}
        />
      )}
      <BudgetTargetButton trip={trip} budget={budget} />
    </BrandCard>
  );
}

function CountingTotal({ currency, range }: { currency: string; range: CostRange }): ReactElement {
  const { formatCostRange } = useMoneyFormatter(currency);
  const { width, fontScale } = useWindowDimensions();
  const totalText = useCountingCost(currency, range);
  const fitsDisplayVariant =
    formatCostRange(range).length * DISPLAY_CHARACTER_WIDTH * fontScale <= width - 2 * CONTENT_INSET;

  return (
    <Text variant={fitsDisplayVariant ? 'display' : 'title'} color="onImage" isTabular>
      {totalText}
    </Text>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { paddingBottom: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 24,
  },
}));
