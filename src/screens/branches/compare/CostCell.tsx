import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/core/Text';
import type { OptionSummary } from '@/domain/branches/optionSummary';
import { toCostRange } from '@/domain/budget/costRange';
import type { MoneyFormatter } from '@/domain/money/formatMoney';
import { typography, type TextVariant } from '@/theme/typography';

import { describeDifference } from '../describeDifference';
import { formatOptionCost, getOptionCostColor } from '../OptionCost';

const AMOUNT_VARIANTS: TextVariant[] = ['title', 'heading', 'callout'];
/** The mean width of an amount's characters in Inter Bold, as a share of the font size. */
const CHARACTER_WIDTH_EM = 0.6;

/** Returns the largest text variant in which the cost of each of `options` fits `width`. */
export function getAmountVariant(
  options: OptionSummary[],
  money: MoneyFormatter,
  width: number,
): TextVariant {
  const maxLength = Math.max(...options.map((option) => formatOptionCost(option, money).length));
  const maxFontSize = width / (maxLength * CHARACTER_WIDTH_EM);
  return AMOUNT_VARIANTS.find((variant) => typography[variant].fontSize <= maxFontSize) ?? 'caption';
}

interface CostCellProps {
  option: OptionSummary;
  money: MoneyFormatter;
  amountVariant: TextVariant;
}

export function CostCell({ option, money, amountVariant }: CostCellProps): ReactElement {
  const { t } = useTranslation(['branches', 'timeline']);
  const { isEmpty, differenceMinor, missingCount } = option;
  return (
    <View accessible>
      <Text variant={amountVariant} weight="bold" color={getOptionCostColor(option)} isTabular>
        {formatOptionCost(option, money)}
      </Text>
      {option.isChosen && (
        <Text variant="label" color="primary">
          {t('compare.currentChoice')}
        </Text>
      )}
      {differenceMinor !== null && !isEmpty && (
        <Text
          variant="footnote"
          color={differenceMinor < 0 && missingCount === 0 ? 'success' : 'textMuted'}
          isTabular
        >
          {describeDifference(toCostRange(differenceMinor), money)}
        </Text>
      )}
      {option.isCheapest && !option.isChosen && differenceMinor === null && (
        <Text variant="label" color="success">
          {t('timeline:option.cheapest')}
        </Text>
      )}
      {missingCount > 0 && (
        <Text variant="footnote" color="warning">
          {t('timeline:option.missing', { count: missingCount })}
        </Text>
      )}
    </View>
  );
}
