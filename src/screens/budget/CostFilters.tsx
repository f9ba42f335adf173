import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { Card } from '@/components/core/Card';
import { Chip } from '@/components/core/Chip';
import { ChipRow } from '@/components/core/ChipRow';
import { Text } from '@/components/core/Text';
import { TripDaySheet } from '@/components/fields/TripDaySheet';
import { Columns } from '@/components/layout/Columns';
import { filterBudgetLines, sumBudgetLines } from '@/domain/budget/budgetLines';
import type { Budget } from '@/domain/budget/buildBudget';
import { formatDate } from '@/domain/time/formatDates';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';

import type { CostFilter } from './budgetRows';

interface CostFiltersProps {
  trip: Trip;
  budget: Budget;
  filter: CostFilter;
  onChange: (filter: CostFilter) => void;
}

export function CostFilters({ trip, budget, filter, onChange }: CostFiltersProps): ReactElement {
  const { t } = useTranslation('budget');
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);

  function toggleAmounts(amounts: CostFilter['amounts']): void {
    onChange({ ...filter, amounts: amounts === filter.amounts ? 'all' : amounts });
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={filter.date ? formatDate(filter.date, 'short') : t('costs.allDates')}
          trailingIcon="chevron-down"
          isSelected={filter.date !== null}
          onPress={() => setIsDateSheetOpen(true)}
        />
        <Chip
          role="checkbox"
          label={t('costs.onlyWithAmounts')}
          icon={filter.amounts === 'present' ? 'check' : undefined}
          isSelected={filter.amounts === 'present'}
          onPress={() => toggleAmounts('present')}
        />
        {filter.amounts === 'missing' && (
          <Chip
            role="checkbox"
            label={t('costs.onlyMissing')}
            trailingIcon="close"
            isSelected
            onPress={() => toggleAmounts('missing')}
          />
        )}
      </ChipRow>
      {filter.date && <DateSubtotal currency={trip.currency} budget={budget} date={filter.date} />}
      {isDateSheetOpen && (
        <TripDaySheet
          title={t('costs.filterByDate')}
          trip={trip}
          value={filter.date}
          emptyOption={{ label: t('costs.allDates'), onSelect: () => onChange({ ...filter, date: null }) }}
          onChange={(date) => onChange({ ...filter, date })}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </>
  );
}

interface DateSubtotalProps {
  currency: string;
  budget: Budget;
  date: string;
}

function DateSubtotal({ currency, budget, date }: DateSubtotalProps): ReactElement {
  const { t } = useTranslation('budget');
  const { formatRange } = useMoneyFormatter(currency);
  const subtotalRange = sumBudgetLines(filterBudgetLines(budget.lines, { date, onlyWithAmounts: false }));
  const figures = [
    { label: t('costs.subtotal', { date: formatDate(date, 'short') }), amount: formatRange(subtotalRange) },
    { label: t('total.title'), amount: formatRange(budget.totalRange) },
  ];

  return (
    <Card>
      <Columns>
        {figures.map(({ label, amount }) => (
          <View key={label} accessible aria-label={`${label}, ${amount}`}>
            <Text variant="footnote" color="textMuted">
              {label}
            </Text>
            <Text weight="semibold" isTabular>
              {amount}
            </Text>
          </View>
        ))}
      </Columns>
    </Card>
  );
}
