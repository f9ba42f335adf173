import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/core/Text';
import type { OptionSummary } from '@/domain/branches/optionSummary';
import { toCostRange } from '@/domain/budget/costRange';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';

import { describeDifference } from '../describeDifference';

/** A longer amount does not fit a column in the title size. */
const MAX_TITLE_LENGTH = 8;

export function CostCell({ option, currency }: { option: OptionSummary; currency: string }): ReactElement {
  const { t } = useTranslation('branches');
  const money = useMoneyFormatter(currency);
  const { isEmpty, isChosen, differenceMinor, missingCount } = option;
  const amount = isEmpty ? t('emptyOption') : money.formatAmount(option.costMinor);

  return (
    <View accessible>
      <Text
        variant={amount.length > MAX_TITLE_LENGTH ? 'body' : 'title'}
        weight="bold"
        color={isEmpty ? 'textMuted' : 'text'}
        isTabular
      >
        {amount}
      </Text>
      {isChosen && (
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
      {missingCount > 0 && (
        <Text variant="footnote" color="warning">
          {t('missingAmounts', { count: missingCount })}
        </Text>
      )}
    </View>
  );
}
