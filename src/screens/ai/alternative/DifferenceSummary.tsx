import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AlternativeType } from '@/api/ai';
import { Icon } from '@/components/core/Icon';
import { IconTile } from '@/components/core/IconTile';
import { Text } from '@/components/core/Text';
import { getPlanDifference, type ResolvedProposal } from '@/domain/ai/proposals';
import { toCostRange } from '@/domain/budget/costRange';
import { formatDuration } from '@/domain/time/formatTimes';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { i18n } from '@/i18n/i18n';
import { describeDifference } from '@/screens/branches/describeDifference';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { tagStyles, type IconName } from '@/theme/icons';

interface DifferenceSummaryProps {
  type: AlternativeType;
  proposals: ResolvedProposal[];
  currency: string;
}

function describeDurationDifference(minutes: number): string {
  if (minutes === 0) return i18n.t('ai:difference.sameDuration');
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
  const isCheaper = type === 'cheaper';

  function getHeadline(): string {
    if (type === 'slower' && stopCount < 0) return t('difference.fewerStops', { count: -stopCount });
    return t(`types.${type}.headline`, { amount: moneyFormatter.formatAmount(Math.abs(costMinor)) });
  }

  return (
    <View accessible style={[styles.summary, isCheaper && styles.saving]}>
      <IconTile {...tagStyles[type]} size={44} />
      <View style={styles.texts}>
        <Text variant="heading" color={isCheaper ? 'success' : 'primary'}>
          {getHeadline()}
        </Text>
        <Text variant="footnote">
          {proposals.length === 1
            ? proposals[0]?.option.notes
            : t('difference.partCount', { count: proposals.length })}
        </Text>
        <View style={styles.facts}>
          {!isCheaper && (
            <Fact icon="wallet-outline" text={describeDifference(toCostRange(costMinor), moneyFormatter)} />
          )}
          {durationMinutes !== null && (
            <Fact icon="clock-outline" text={describeDurationDifference(durationMinutes)} />
          )}
          {missingAmountCount > 0 && (
            <Fact
              icon="alert-circle-outline"
              text={t('difference.missingAmounts', { count: missingAmountCount })}
            />
          )}
        </View>
      </View>
    </View>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} />
      <Text variant="label">{text}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  saving: { backgroundColor: colors.successTint },
  texts: { flex: 1, gap: spacing.xxs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
}));
