import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { isFullyPriced } from '@/domain/branches/optionRanking';
import type { PlanSwitch } from '@/domain/branches/switchPlan';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useChangeAnnouncement } from '@/hooks/useScreenReader';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { describeDifference } from '../describeDifference';

interface SwitchFooterProps extends Pick<PlanSwitch, 'choices' | 'differenceRange' | 'totalRange'> {
  currency: string;
  confirmLabel: string;
  onConfirm: () => void;
}

export function SwitchFooter({
  choices,
  differenceRange,
  totalRange,
  currency,
  confirmLabel,
  onConfirm,
}: SwitchFooterProps): ReactElement {
  const { t } = useTranslation('branches');
  const styles = useStyles();
  const money = useMoneyFormatter(currency);
  const { minMinor, maxMinor } = differenceRange;
  const isSaving = minMinor < 0 && maxMinor <= 0 && choices.every(({ option }) => isFullyPriced(option));
  const differenceText = describeDifference(differenceRange, money);
  useChangeAnnouncement(differenceText);
  return (
    <>
      <View accessible style={styles.totals}>
        <Text variant="heading" color={isSaving ? 'success' : 'text'} isTabular>
          {differenceText}
        </Text>
        <Text variant="footnote" color="textMuted" isTabular>
          {t('switchPlan.newTotal', { total: money.formatCostRange(totalRange) })}
        </Text>
      </View>
      <Button label={confirmLabel} onPress={onConfirm} />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
