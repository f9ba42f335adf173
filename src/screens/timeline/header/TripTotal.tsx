import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, type TextProps } from '@/components/core/Text';
import type { Timeline } from '@/domain/timeline/types';
import { useCountingCost } from '@/hooks/useCountingCost';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';

export function TripTotal({ timeline, ...textProps }: TextProps & { timeline: Timeline }): ReactElement {
  const { t } = useTranslation('timeline');
  const { currency } = timeline.snapshot.trip;
  const { formatCostRange } = useMoneyFormatter(currency);
  const totalText = useCountingCost(currency, timeline.totalRange);

  return (
    <Text
      aria-label={t('hero.total', { total: formatCostRange(timeline.totalRange) })}
      color="onImage"
      isTabular
      {...textProps}
    >
      {totalText}
    </Text>
  );
}
