import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/core/SegmentedControl';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import type { CombinationList } from '@/domain/budget/combinations';

const LIST_NAMES = ['combinations', 'costs'] as const;

export type ListName = (typeof LIST_NAMES)[number];

interface ListSelectorProps {
  value: ListName;
  combinations: CombinationList;
  costCount: number;
  onChange: (listName: ListName) => void;
}

export function ListSelector({ value, combinations, costCount, onChange }: ListSelectorProps): ReactElement {
  const { t } = useTranslation('budget');
  const showsCounts = !useIsNarrowScreen();
  const countTexts: Record<ListName, string> = {
    combinations: `${combinations.cheapest.length}${combinations.isTruncated ? '+' : ''}`,
    costs: String(costCount),
  };
  const segments = LIST_NAMES.map((listName) => {
    const name = t(`lists.${listName}`);
    return { value: listName, label: showsCounts ? `${name} · ${countTexts[listName]}` : name };
  });

  return <SegmentedControl label={t('lists.label')} segments={segments} value={value} onChange={onChange} />;
}
