import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/core/Text';
import type { CombinationList } from '@/domain/budget/combinations';
import { useServices } from '@/services/ServicesContext';

import { isDescribedByDifferences } from './describeCombination';

/** Hermes cannot format a BigInt, and a Number is exact up to this count. */
const MAX_EXACT_COUNT = 1_000_000_000_000_000n;

export function CombinationsNote({ combinations }: { combinations: CombinationList }): ReactElement | null {
  const { t } = useTranslation('budget');
  const { locale } = useServices();
  const { count, cheapest, isTruncated } = combinations;

  const total =
    count > MAX_EXACT_COUNT ? t('combinations.hugeCount') : Number(count).toLocaleString(locale.languageTag);
  const sentences = compact([
    isTruncated && t('combinations.truncated', { listedCount: cheapest.length, total }),
    cheapest.some(isDescribedByDifferences) && t('combinations.differencesOnly'),
  ]);
  if (sentences.length === 0) return null;

  return (
    <Text variant="footnote" color="textMuted">
      {sentences.join(' ')}
    </Text>
  );
}
