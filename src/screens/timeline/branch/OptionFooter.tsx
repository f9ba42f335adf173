import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import type { OptionSummary } from '@/domain/branches/optionSummary';
import type { MoneyFormatter } from '@/domain/money/formatMoney';
import { formatDuration } from '@/domain/time/formatTimes';
import { getDurationMinutes } from '@/domain/time/localTimes';
import type { BranchNode } from '@/domain/timeline/types';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { formatOptionCost, getOptionCostColor } from '@/screens/branches/OptionCost';
import { getOptionName } from '@/screens/branches/optionNames';
import { hasTagBadge } from '@/screens/branches/OptionTagBadge';
import { createThemedStyles } from '@/theme/createThemedStyles';

import type { DispatchCommand, TimelineTrip } from '../types';
import { OptionVotes } from './OptionVotes';

interface OptionFooterProps {
  node: BranchNode;
  option: OptionSummary;
  trip: TimelineTrip;
  dispatch?: DispatchCommand;
}

export function OptionFooter({ node, option, trip, dispatch }: OptionFooterProps): ReactElement {
  const { t } = useTranslation('timeline');
  const money = useMoneyFormatter(trip.currency);
  const styles = useStyles();
  const canChoose = dispatch !== undefined && !option.isChosen;

  return (
    <View style={styles.footer}>
      <View style={[styles.figures, !canChoose && styles.inlineFigures]}>
        <Text weight="semibold" color={getOptionCostColor(option)} isTabular>
          {formatOptionCost(option, money)}
        </Text>
        <CostNote option={option} money={money} />
      </View>
      <View style={[styles.actions, !canChoose && styles.votesOnly]}>
        {dispatch && trip.isShared && <OptionVotes node={node} option={option} />}
        {canChoose && (
          <Button
            size="small"
            variant={option.isEmpty ? 'outlined' : 'primary'}
            label={t('option.choose')}
            aria-label={t('option.chooseLabel', { name: getOptionName(option) })}
            onPress={() => dispatch({ type: 'chooseOption', choice: { node, option } })}
          />
        )}
      </View>
    </View>
  );
}

/** The first that applies: missing amounts, the cost difference, "Cheapest" if a tag displaced it, the duration. */
function CostNote({ option, money }: { option: OptionSummary; money: MoneyFormatter }): ReactElement | null {
  const { t } = useTranslation('timeline');
  const { missingCount, differenceMinor, timeSpan, isEmpty } = option;

  if (missingCount > 0) {
    return (
      <Text variant="caption" weight="semibold" color="warning">
        {t('option.missing', { count: missingCount })}
      </Text>
    );
  }
  if (differenceMinor && !isEmpty) {
    return (
      <Text
        variant="caption"
        weight="semibold"
        color={differenceMinor < 0 ? 'success' : 'textMuted'}
        isTabular
      >
        {money.formatDifference(differenceMinor)}
      </Text>
    );
  }
  if (option.isCheapest && !option.isChosen && hasTagBadge(option)) {
    return (
      <Text variant="caption" weight="semibold" color="success">
        {t('option.cheapest')}
      </Text>
    );
  }
  // The row of a single item already shows its times.
  if (!timeSpan?.endAt || option.items.length === 1) return null;
  return (
    <Text variant="caption" color="textMuted">
      {formatDuration(getDurationMinutes(timeSpan.startAt, timeSpan.endAt))}
    </Text>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.xxs,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  figures: { flexShrink: 1 },
  inlineFigures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  actions: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  // Aligns the heart, not its touch target, with the card's content.
  votesOnly: { marginRight: -spacing.sm },
}));
