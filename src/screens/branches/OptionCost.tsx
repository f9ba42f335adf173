import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/core/Text';
import { isFullyPriced } from '@/domain/branches/optionRanking';
import type { MoneyFormatter } from '@/domain/money/formatMoney';
import type { TimelineOption } from '@/domain/timeline/types';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { i18n } from '@/i18n/i18n';
import type { ColorName } from '@/theme/colors';

/** Returns the amount, "Free" or "Empty". */
export function formatOptionCost(option: TimelineOption, money: MoneyFormatter): string {
  if (option.items.length === 0) return i18n.t('timeline:option.empty');
  if (option.items.every(({ costMinor }) => costMinor === null)) return i18n.t('timeline:item.noAmount');
  const isFree = option.costMinor === 0 && isFullyPriced(option);
  return isFree ? i18n.t('timeline:item.free') : money.formatAmount(option.costMinor);
}

export function getOptionCostColor({ items, missingCount }: TimelineOption): ColorName {
  if (items.length === 0) return 'textMuted';
  return missingCount === items.length ? 'warning' : 'text';
}

interface OptionCostProps {
  option: TimelineOption;
  currency: string;
  align?: 'left' | 'right';
}

/** An option's cost, with a note if that cost is incomplete. */
export function OptionCost({ option, currency, align = 'right' }: OptionCostProps): ReactElement {
  const { t } = useTranslation('timeline');
  const money = useMoneyFormatter(currency);
  return (
    <View>
      <Text weight="semibold" color={getOptionCostColor(option)} align={align} isTabular>
        {formatOptionCost(option, money)}
      </Text>
      {option.missingCount > 0 && (
        <Text variant="caption" color="warning" align={align}>
          {t('option.missing', { count: option.missingCount })}
        </Text>
      )}
    </View>
  );
}
