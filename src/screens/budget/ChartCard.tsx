import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import type { CostFilter } from '@/domain/budget/budgetLines';
import type { Budget } from '@/domain/budget/buildBudget';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { DayChart } from './DayChart';
import { DayChartCaption } from './DayChartCaption';
import { KindChart } from './KindChart';

const CHART_NAMES = ['day', 'kind'] as const;

interface ChartCardProps {
  trip: Trip;
  budget: Budget;
  selectedDate: string | null;
  onFilter: (filter: CostFilter) => void;
}

export function ChartCard({ trip, budget, selectedDate, onFilter }: ChartCardProps): ReactElement {
  const { t } = useTranslation('budget');
  const styles = useStyles();
  const hasDatedCosts = budget.byDay.some(({ costRange }) => costRange.maxMinor > 0);
  const [chartName, setChartName] = useState<(typeof CHART_NAMES)[number]>(hasDatedCosts ? 'day' : 'kind');
  const { missingCount, totalRange } = budget;
  const missingLabel = t(useIsNarrowScreen() ? 'missing' : 'charts.missing', { count: missingCount });

  function toggleDate(date: string): void {
    onFilter({ date: date === selectedDate ? null : date, amounts: 'all' });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View role="tablist" style={styles.tabs}>
          {CHART_NAMES.map((name) => (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === chartName}
              style={styles.control}
              onPress={() => setChartName(name)}
            >
              <Text weight="semibold" color={name === chartName ? 'text' : 'textMuted'}>
                {t(`charts.${name}`)}
              </Text>
              {name === chartName && <View style={styles.underline} />}
            </Touchable>
          ))}
        </View>
        {missingCount > 0 && (
          <Touchable
            aria-label={t('charts.showMissing', { count: missingCount })}
            style={styles.control}
            onPress={() => onFilter({ date: null, amounts: 'missing' })}
          >
            <Badge label={missingLabel} icon="alert-circle-outline" tone="warning" />
          </Touchable>
        )}
      </View>
      {chartName === 'day' ? (
        <DayChart trip={trip} days={budget.byDay} selectedDate={selectedDate} onDatePress={toggleDate} />
      ) : (
        <KindChart currency={trip.currency} kinds={budget.byKind} />
      )}
      <View style={styles.footer}>
        {chartName === 'day' && (
          <DayChartCaption currency={trip.currency} days={budget.byDay} selectedDate={selectedDate} />
        )}
        {totalRange.maxMinor > totalRange.minMinor && (
          <View style={[styles.legend, chartName === 'kind' && styles.rightAlignedLegend]}>
            <View style={styles.swatch} />
            <Text variant="caption" color="textMuted">
              {t('undecided')}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  card: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  tabs: { flexDirection: 'row', gap: spacing.lg },
  control: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
  },
  rightAlignedLegend: { marginLeft: 'auto' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: 2, backgroundColor: colors.accent },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 6,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.primary,
  },
}));
