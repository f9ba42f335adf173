import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/core/Text';
import type { TimelineOption } from '@/domain/timeline/types';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';

interface OptionCostProps {
  option: TimelineOption;
  currency: string;
  align?: 'left' | 'right';
}

/** An option's cost, with a note if that cost is incomplete. */
export function OptionCost({ option, currency, align = 'right' }: OptionCostProps): ReactElement {
  const { t } = useTranslation('branches');
  const { formatAmount } = useMoneyFormatter(currency);
  const isEmpty = option.items.length === 0;
  return (
    <View>
      <Text weight="semibold" color={isEmpty ? 'textMuted' : 'text'} align={align} isTabular>
        {isEmpty ? t('emptyOption') : formatAmount(option.costMinor)}
      </Text>
      {option.missingCount > 0 && (
        <Text variant="caption" color="warning" align={align}>
          {t('missingAmounts', { count: option.missingCount })}
        </Text>
      )}
    </View>
  );
}
