import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { describeDifference } from '../describeDifference';
import type { PlanOffer } from './planOffers';

interface SwitchFooterProps {
  offer: PlanOffer;
  currency: string;
  onConfirm: () => void;
}

export function SwitchFooter({ offer, currency, onConfirm }: SwitchFooterProps): ReactElement {
  const { t } = useTranslation('branches');
  const styles = useStyles();
  const money = useMoneyFormatter(currency);
  const isSaving = offer.differenceRange.minMinor < 0 && offer.differenceRange.maxMinor <= 0;
  return (
    <>
      <View accessible aria-live="polite" style={styles.totals}>
        <Text variant="heading" color={isSaving ? 'success' : 'text'} isTabular>
          {describeDifference(offer.differenceRange, money)}
        </Text>
        <Text variant="footnote" color="textMuted" isTabular>
          {t('tripTotal', { total: money.formatRange(offer.totalRange) })}
        </Text>
      </View>
      <Button
        label={t('switchPlan.submit', { plan: t(`switchPlan.planPhrases.${offer.name}`) })}
        onPress={onConfirm}
      />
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
