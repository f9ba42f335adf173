import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '@/api/types';
import { Chip } from '@/components/core/Chip';
import { ChipRow } from '@/components/core/ChipRow';
import { TripDaySheet } from '@/components/fields/TripDaySheet';
import type { CostFilter } from '@/domain/budget/budgetLines';
import type { Budget } from '@/domain/budget/buildBudget';
import { formatDate } from '@/domain/time/formatDates';

import { DateSubtotal } from './DateSubtotal';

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
        {filter.amounts === 'missing' ? (
          <Chip
            role="checkbox"
            label={t('costs.onlyMissing')}
            trailingIcon="close"
            isSelected
            onPress={() => toggleAmounts('missing')}
          />
        ) : (
          <Chip
            role="checkbox"
            label={t('costs.onlyWithAmounts')}
            icon={filter.amounts === 'present' ? 'check' : undefined}
            isSelected={filter.amounts === 'present'}
            onPress={() => toggleAmounts('present')}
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
