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
  /** Returns null if the option has no value in this row. */
  getText: (option: OptionComparison) => string | null;
  getColor?: (option: OptionComparison) => ColorName;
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
      getColor: (option) => (hasShortestDistance(option, options) ? 'success' : 'text'),
    },
    { label: t('compare.dayTotal'), getText: ({ dayCostRange }) => formatCostRange(dayCostRange) },
    {
      label: t('compare.clashes'),
      getText: ({ overlappingItems }) => overlappingItems.map(({ title }) => title).join(', ') || null,
      getColor: ({ overlappingItems }) => (overlappingItems.length > 0 ? 'warning' : 'text'),
    },
    { label: t('compare.notes'), isProse: true, getText: ({ option }) => option.notes || null },
  ];
  return rows.filter(({ getText }) => options.some((option) => getText(option) !== null));
}
