import { useTranslation } from 'react-i18next';

import type { OptionComparison } from '@/domain/branches/optionSummary';
import { formatDistance } from '@/domain/places/coordinates';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { useServices } from '@/services/ServicesContext';
import type { ColorName } from '@/theme/colors';

export interface FactRow {
  label: string;
  isProse?: boolean;
  color?: ColorName;
  /** Returns null if the option has no value in this row. */
  getText: (option: OptionComparison) => string | null;
  /** Returns a word such as "Shortest" if the option has the best value in this row. */
  getBestLabel?: (option: OptionComparison) => string | null;
}

function hasShortestDistance({ distanceMeters }: OptionComparison, options: OptionComparison[]): boolean {
  const distances = options.flatMap((option) => option.distanceMeters ?? []);
  return distanceMeters === Math.min(...distances) && distanceMeters < Math.max(...distances);
}

/** Returns the one-value rows of the comparison in which at least one of `options` has a value. */
export function useFactRows(options: OptionComparison[], currency: string): FactRow[] {
  const { t } = useTranslation('branches');
  const { locale } = useServices();
  const { formatCostRange } = useMoneyFormatter(currency);
  const { formatItemTimes } = useTimeFormatter();

  const rows: FactRow[] = [
    { label: t('compare.time'), getText: ({ timeSpan }) => timeSpan && formatItemTimes(timeSpan) },
    {
      label: t('compare.distance'),
      getText: ({ distanceMeters }) =>
        distanceMeters === null ? null : formatDistance(distanceMeters, locale),
      getBestLabel: (option) => (hasShortestDistance(option, options) ? t('compare.shortest') : null),
    },
    {
      label: t('compare.dayTotal'),
      getText: ({ dayCostRange }) => formatCostRange(dayCostRange),
      getBestLabel: ({ isCheapest }) => (isCheapest ? t('compare.lowest') : null),
    },
    {
      label: t('compare.overlaps'),
      color: 'warning',
      getText: ({ overlappingItems }) => overlappingItems.map(({ title }) => title).join(', ') || null,
    },
    { label: t('compare.notes'), isProse: true, getText: ({ option }) => option.notes || null },
  ];
  return rows.filter(({ getText }) => options.some((option) => getText(option) !== null));
}
