import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DraftResult } from '@/api/types';
import { Text } from '@/components/core/Text';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';

interface DraftDayThemeProps {
  day: DraftResult['days'][number];
  currency: string;
}

export function DraftDayTheme({ day, currency }: DraftDayThemeProps): ReactElement {
  const { t } = useTranslation('ai');
  const { formatAmount } = useMoneyFormatter(currency);
  const isOverBudget = day.overBudgetMinor > 0;

  return (
    <View style={styles.texts}>
      <Text weight="semibold" align="right" numberOfLines={1}>
        {day.area}
      </Text>
      <Text variant="footnote" color={isOverBudget ? 'warning' : 'textMuted'} align="right" numberOfLines={1}>
        {isOverBudget ? t('draft.dayOverBudget', { amount: formatAmount(day.overBudgetMinor) }) : day.theme}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ texts: { maxWidth: '50%' } });
