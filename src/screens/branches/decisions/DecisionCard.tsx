import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AvatarStack } from '@/components/core/AvatarStack';
import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { Divider } from '@/components/core/Divider';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import type { Decision } from '@/domain/branches/decisions';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { getDayTitle } from '@/screens/timeline/dayLabels';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { OptionRow } from '../OptionRow';

const MAX_LISTED_OPTIONS = 4;

interface DecisionCardProps {
  decision: Decision;
  currency: string;
  onPress: () => void;
}

/** Lists the chosen option of a decided branch, and the first options of an undecided one. */
export function DecisionCard({ decision, currency, onPress }: DecisionCardProps): ReactElement {
  const { t } = useTranslation(['branches', 'timeline']);
  const styles = useStyles();
  const { formatAmount } = useMoneyFormatter(currency);
  const { node, day, costSpreadMinor, voteCount } = decision;
  const { chosenOption, options } = node;
  const listedOptions = chosenOption ? [chosenOption] : options.slice(0, MAX_LISTED_OPTIONS);
  const details = compact([
    getDayTitle(day),
    t('timeline:branch.options', { count: options.length }),
    voteCount > 0 && t('votes', { count: voteCount }),
  ]);

  return (
    <Card onPress={onPress} accessibilityHint={t('decisions.openHint')} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text variant="subheading" numberOfLines={2}>
              {node.branch.label}
            </Text>
            <Text variant="caption" color="textMuted">
              {details.join(' · ')}
            </Text>
          </View>
          {!chosenOption && costSpreadMinor > 0 && (
            <Badge tone="warning" label={t('decisions.atStake', { amount: formatAmount(costSpreadMinor) })} />
          )}
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </View>
      <Divider />
      {listedOptions.map((option) => (
        <OptionRow
          key={option.id}
          option={option}
          currency={currency}
          isChosen={option === chosenOption}
          titleAccessory={<AvatarStack members={option.voters} size={24} />}
        />
      ))}
      {!chosenOption && options.length > MAX_LISTED_OPTIONS && (
        <Text variant="label" color="primary">
          {t('decisions.moreOptions', { count: options.length - MAX_LISTED_OPTIONS })}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: 10, marginTop: spacing.sm, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  header: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  titles: { flexGrow: 1, flexShrink: 1 },
}));
