import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionLetter } from '@/components/core/OptionLetter';
import { Text } from '@/components/core/Text';
import type { TimelineOption } from '@/domain/timeline/types';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { formatOptionCost, getOptionCostColor } from './OptionCost';
import { describeOption } from './optionNames';

interface OptionRowProps {
  option: TimelineOption;
  currency: string;
  isChosen: boolean;
  title?: string;
  /** Shown directly after the title. */
  titleAccessory?: ReactNode;
  subtitle?: string;
}

/** An option's letter, name and cost. The cost moves below a name that leaves no room for it. */
export function OptionRow({
  option,
  currency,
  isChosen,
  title = describeOption(option),
  titleAccessory,
  subtitle,
}: OptionRowProps): ReactElement {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  const money = useMoneyFormatter(currency);
  return (
    <View style={styles.row}>
      <View style={styles.firstLine}>
        <OptionLetter letter={option.letter} isChosen={isChosen} />
      </View>
      <View style={styles.texts}>
        <View style={styles.line}>
          <View style={[styles.row, styles.shrinking]}>
            <Text weight="medium" numberOfLines={2} style={styles.shrinking}>
              {title}
            </Text>
            {titleAccessory && <View style={styles.firstLine}>{titleAccessory}</View>}
          </View>
          <View style={[styles.line, styles.shrinking]}>
            <Text weight="semibold" color={getOptionCostColor(option)} isTabular>
              {formatOptionCost(option, money)}
            </Text>
            {option.missingCount > 0 && (
              <Text variant="caption" color="warning">
                {t('option.missing', { count: option.missingCount })}
              </Text>
            )}
          </View>
        </View>
        {!!subtitle && (
          <Text variant="footnote" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  firstLine: { alignSelf: 'flex-start' },
  texts: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: spacing.xl,
  },
  shrinking: { flexShrink: 1 },
}));
