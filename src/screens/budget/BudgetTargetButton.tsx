import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import type { Budget, BudgetTarget } from '@/domain/budget/buildBudget';
import { buildUpdateChanges } from '@/domain/changes/buildChanges';
import type { MoneyFormatter } from '@/domain/money/formatMoney';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { i18n } from '@/i18n/i18n';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { AmountSheet } from './AmountSheet';
import { RangeBar } from './RangeBar';
import { TotalCardButton } from './TotalCardButton';

function describeTarget({ status, differenceRange }: BudgetTarget, money: MoneyFormatter): string {
  const { minMinor, maxMinor } = differenceRange;
  if (status === 'over') {
    return i18n.t('budget:total.over', { amount: money.formatCostRange(differenceRange) });
  }
  if (status === 'depends' && minMinor === 0) {
    return i18n.t('budget:total.upToOver', { amount: money.formatAmount(maxMinor) });
  }
  if (status === 'depends') {
    return i18n.t('budget:total.depends', {
      under: money.formatAmount(-minMinor),
      over: money.formatAmount(maxMinor),
    });
  }
  if (minMinor !== maxMinor) return i18n.t('budget:total.withinEitherWay');
  if (minMinor === 0) return i18n.t('budget:total.exact');
  return i18n.t('budget:total.under', { amount: money.formatAmount(-minMinor) });
}

/** The long status text of 'depends' pushes the amount onto a line of its own, where it needs a label. */
function formatBudgetAmount({ status, budgetMinor }: BudgetTarget, money: MoneyFormatter): string {
  const amount = money.formatAmount(budgetMinor);
  return status === 'depends' ? i18n.t('budget:total.budgetAmount', { amount }) : amount;
}

/** Shows the total against the trip's budget, and opens the sheet that sets that budget. */
export function BudgetTargetButton({ trip, budget }: { trip: Trip; budget: Budget }): ReactElement {
  const { t } = useTranslation('budget');
  const styles = useStyles();
  const money = useMoneyFormatter(trip.currency);
  const applyEdit = useUndoableEdit(trip.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { target, totalRange } = budget;

  function saveBudget([budgetMinor]: (number | null)[]): boolean {
    const message = t(budgetMinor === null ? 'total.budgetRemoved' : 'total.budgetSaved');
    return applyEdit(buildUpdateChanges('trips', trip, { budgetMinor }), message);
  }

  return (
    <>
      {target ? (
        <Touchable
          aria-label={t('total.editBudget', {
            amount: money.formatAmount(target.budgetMinor),
            status: describeTarget(target, money),
          })}
          style={styles.target}
          onPress={() => setIsSheetOpen(true)}
        >
          <RangeBar
            range={totalRange}
            scaleMinor={Math.max(target.budgetMinor, totalRange.maxMinor)}
            color="onImage"
            trackColor="onImageTrack"
            limitMinor={target.budgetMinor}
          />
          <View style={styles.labels}>
            <View style={styles.row}>
              {target.status !== 'within' && <Icon name="alert-circle" size={16} color="onImage" />}
              <Text variant="footnote" color="onImage" style={styles.status}>
                {describeTarget(target, money)}
              </Text>
            </View>
            <View style={[styles.row, styles.budgetAmount]}>
              <Text variant="footnote" color="onImage" isTabular>
                {formatBudgetAmount(target, money)}
              </Text>
              <Icon name="pencil-outline" size={14} color="onImage" />
            </View>
          </View>
        </Touchable>
      ) : (
        <TotalCardButton
          icon="plus-circle-outline"
          label={t('total.setBudget')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <AmountSheet
          title={t('total.budgetTitle')}
          hint={t('total.budgetHint')}
          currency={trip.currency}
          fields={[{ label: t('total.budgetLabel'), amountMinor: trip.budgetMinor }]}
          onSave={saveBudget}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  target: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  budgetAmount: { marginLeft: 'auto' },
  status: { flexShrink: 1 },
}));
