import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/feedback/EmptyState';

interface CostsEmptyStateProps {
  /** True if the trip has costs and the filter hides them all. */
  isFiltered: boolean;
  onAddCost: () => void;
  onClearFilter: () => void;
}

export function CostsEmptyState({
  isFiltered,
  onAddCost,
  onClearFilter,
}: CostsEmptyStateProps): ReactElement {
  const { t } = useTranslation('budget');
  if (isFiltered) {
    return (
      <EmptyState
        illustration="search"
        title={t('costs.noMatches.title')}
        message={t('costs.noMatches.message')}
      >
        <Button label={t('costs.noMatches.action')} variant="tinted" onPress={onClearFilter} />
      </EmptyState>
    );
  }
  return (
    <EmptyState illustration="budget" title={t('empty.title')} message={t('empty.message')}>
      <Button label={t('empty.action')} icon="plus" onPress={onAddCost} />
    </EmptyState>
  );
}
