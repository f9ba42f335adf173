import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, type TextProps } from '@/components/core/Text';
import { useCountingNumber } from '@/components/core/useCountingNumber';
import type { Timeline } from '@/domain/timeline/types';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';

export function TripTotal({ timeline, ...textProps }: TextProps & { timeline: Timeline }): ReactElement {
  const { t } = useTranslation('timeline');
  const { formatCostRange } = useMoneyFormatter(timeline.snapshot.trip.currency);
  const minMinor = useCountingNumber(timeline.totalRange.minMinor);
  const maxMinor = useCountingNumber(timeline.totalRange.maxMinor);
  const isRange = timeline.totalRange.minMinor !== timeline.totalRange.maxMinor;

  return (
    <Text
      aria-label={t('hero.total', { total: formatCostRange(timeline.totalRange) })}
      color="onImage"
      isTabular
      {...textProps}
    >
      {formatCostRange({ minMinor, maxMinor: isRange ? maxMinor : minMinor })}
    </Text>
  );
}
