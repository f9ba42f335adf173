import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/core/Text';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';

interface ItemCostProps {
  costMinor: number | null;
  currency: string;
  isMuted?: boolean;
}

export function ItemCost({ costMinor, currency, isMuted = false }: ItemCostProps): ReactElement {
  const { t } = useTranslation('timeline');
  const { formatAmount } = useMoneyFormatter(currency);
  const variant = isMuted ? 'footnote' : 'label';

  if (costMinor === null) {
    return (
      <Text variant={variant} color="warning">
        {t('item.noAmount')}
      </Text>
    );
  }
  return (
    <Text variant={variant} color={isMuted ? 'textMuted' : 'text'} isTabular>
      {costMinor === 0 ? t('item.free') : formatAmount(costMinor)}
    </Text>
  );
}
