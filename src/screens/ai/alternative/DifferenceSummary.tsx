import { compact } from 'es-toolkit';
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

  const title =
    type === 'slower' && stopCount < 0
      ? t('difference.fewerStops', { count: -stopCount })
      : t(`types.${type}.headline`, { amount: moneyFormatter.formatAmount(Math.abs(costMinor)) });
  const [firstProposal, secondProposal] = proposals;
  const message =
    firstProposal && !secondProposal
      ? firstProposal.option.notes
      : t('difference.partCount', { count: proposals.length });
  const differences = compact<{ icon: IconName; text: string } | false>([
    type !== 'cheaper' && {
      icon: 'wallet-outline',
      text: describeDifference(toCostRange(costMinor), moneyFormatter),
    },
    durationMinutes !== null && { icon: 'clock-outline', text: describeDurationDifference(durationMinutes) },
    missingAmountCount > 0 && {
      icon: 'alert-circle-outline',
      text: t('difference.missingAmounts', { count: missingAmountCount }),
    },
  ]);

  return (
    <TypeBanner type={type} title={title} message={message}>
      {differences.length > 0 && (
        <View style={styles.differences}>
          {differences.map(({ icon, text }) => (
            <View key={icon} style={styles.difference}>
              <Icon name={icon} size={14} />
              <Text variant="caption" weight="semibold" style={styles.differenceText}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      )}
    </TypeBanner>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  differences: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  difference: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  differenceText: { flexShrink: 1 },
}));
