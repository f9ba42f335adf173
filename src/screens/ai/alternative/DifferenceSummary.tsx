import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AlternativeType } from '@/api/ai';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { getPlanDifference, type ResolvedProposal } from '@/domain/ai/proposals';
import { toCostRange } from '@/domain/budget/costRange';
import { formatDuration } from '@/domain/time/formatTimes';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { i18n } from '@/i18n/i18n';
import { describeDifference } from '@/screens/branches/describeDifference';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';

import { TypeBanner } from './TypeBanner';

interface DifferenceSummaryProps {
  type: AlternativeType;
  proposals: ResolvedProposal[];
  currency: string;
}

function describeDurationDifference(minutes: number): string {
  return i18n.t(minutes < 0 ? 'ai:difference.shorter' : 'ai:difference.longer', {
    duration: formatDuration(Math.abs(minutes)),
  });
}

export function DifferenceSummary({ type, proposals, currency }: DifferenceSummaryProps): ReactElement {
  const { t } = useTranslation('ai');
  const styles = useStyles();
  const moneyFormatter = useMoneyFormatter(currency);
  const { costMinor, missingAmountCount, stopCount, durationMinutes } = getPlanDifference(
    proposals.flatMap(({ items }) => items),
    proposals.flatMap(({ currentItems }) => currentItems),
  );

  const title =
    type === 'slower' && stopCount < 0
      ? t('difference.fewerStops', { count: -stopCount })
      : t(`types.${type}.headline`, { amount: moneyFormatter.formatAmount(Math.abs(costMinor)) });
  const [firstProposal] = proposals;
  const message =
    proposals.length > 1
      ? t('difference.partCount', { count: proposals.length })
      : (firstProposal?.option.notes ?? '');

  return (
    <TypeBanner type={type} title={title} message={message}>
      <View style={styles.differences}>
        {type !== 'cheaper' && (
          <Difference
            icon="wallet-outline"
            text={describeDifference(toCostRange(costMinor), moneyFormatter)}
          />
        )}
        {!!durationMinutes && (
          <Difference icon="clock-outline" text={describeDurationDifference(durationMinutes)} />
        )}
        {missingAmountCount > 0 && (
          <Difference
            icon="alert-circle-outline"
            text={t('difference.missingAmounts', { count: missingAmountCount })}
          />
        )}
      </View>
    </TypeBanner>
  );
}

function Difference({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.difference}>
      <Icon name={icon} size={16} />
      <Text variant="label" style={styles.differenceText}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  differences: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  difference: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
  differenceText: { flexShrink: 1 },
}));
