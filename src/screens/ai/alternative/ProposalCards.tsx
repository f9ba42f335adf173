import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { OptionLetter } from '@/components/core/OptionLetter';
import { Text } from '@/components/core/Text';
import type { ResolvedProposal } from '@/domain/ai/proposals';
import { sumCostsMinor } from '@/domain/budget/costRange';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { OptionItemRow } from '@/screens/timeline/OptionItemRow';
import type { TripFormat } from '@/screens/timeline/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

/** The width of an item row's icon and the gap after it. */
const ITEM_TEXT_INSET = 38;

interface ProposalCardProps {
  proposal: ResolvedProposal;
  trip: TripFormat;
}

export function NewOptionCard({
  proposal,
  trip,
  isSample,
}: ProposalCardProps & { isSample: boolean }): ReactElement {
  const { t } = useTranslation('ai');
  const styles = useStyles();
  const { formatAmount } = useMoneyFormatter(trip.currency);
  const { formatTime } = useTimeFormatter();
  const { option, items, letter, nextItem } = proposal;

  return (
    <Card isSelected>
      <View style={styles.header}>
        <OptionLetter letter={letter} isChosen />
        <Text role="heading" variant="heading" numberOfLines={2} style={styles.heading}>
          {option.name}
        </Text>
        <Badge
          tone="primary"
          icon={isSample ? 'flask-outline' : 'creation'}
          label={t(isSample ? 'alternatives.sample' : 'alternatives.new')}
        />
      </View>
      {items.map((item) => (
        <View key={item.id} accessible>
          <OptionItemRow item={item} optionItems={items} trip={trip} isCompact />
          <Text variant="footnote" color="textMuted" style={styles.reason}>
            {item.notes}
          </Text>
        </View>
      ))}
      <View style={styles.footer}>
        <Text variant="subheading" isTabular>
          {formatAmount(sumCostsMinor(items))}
          <Text variant="footnote" color="textMuted">{` ${t('alternatives.estimated')}`}</Text>
        </Text>
        {nextItem?.startAt && (
          <Text variant="footnote" color="textMuted">
            {t('alternatives.nextItem', { time: formatTime(nextItem.startAt, nextItem.timeZone) })}
          </Text>
        )}
      </View>
    </Card>
  );
}

export function CurrentPlanCard({ proposal, trip }: ProposalCardProps): ReactElement {
  const { t } = useTranslation(['ai', 'timeline']);
  const styles = useStyles();
  const { formatAmount } = useMoneyFormatter(trip.currency);
  const { currentLetter, currentItems, isUndecided } = proposal;
  const isFree = currentItems.length > 0 && currentItems.every((item) => item.costMinor === 0);

  return (
    <Card>
      <View style={styles.header}>
        <OptionLetter letter={currentLetter} isChosen={false} />
        <Text role="heading" variant="subheading" style={styles.heading}>
          {t(isUndecided ? 'alternatives.comparedOption' : 'alternatives.currentPlan')}
        </Text>
        <Text variant="subheading" isTabular>
          {isFree ? t('timeline:item.free') : formatAmount(sumCostsMinor(currentItems))}
        </Text>
      </View>
      {currentItems.map((item) => (
        <OptionItemRow key={item.id} item={item} optionItems={currentItems} trip={trip} isCompact />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  heading: { flex: 1, paddingLeft: spacing.xs },
  reason: { paddingLeft: ITEM_TEXT_INSET, paddingBottom: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
