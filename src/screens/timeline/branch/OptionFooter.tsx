import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import type { OptionSummary } from '@/domain/branches/optionSummary';
import { formatDuration } from '@/domain/time/formatTimes';
import { getDurationMinutes } from '@/domain/time/localTimes';
import type { BranchNode } from '@/domain/timeline/types';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { formatOptionCost } from '@/screens/branches/OptionCost';
import { getOptionName } from '@/screens/branches/optionNames';
import { createThemedStyles } from '@/theme/createThemedStyles';

import type { DispatchCommand } from '../types';

interface OptionFooterProps {
  node: BranchNode;
  option: OptionSummary;
  currency: string;
  dispatch?: DispatchCommand;
}

export function OptionFooter({ node, option, currency, dispatch }: OptionFooterProps): ReactElement {
  const { t } = useTranslation('timeline');
  const money = useMoneyFormatter(currency);
  const styles = useStyles();
  const { differenceMinor, timeSpan, isEmpty } = option;

  return (
    <View style={styles.footer}>
      <View style={styles.figures}>
        <View style={styles.amounts}>
          <Text weight="semibold" color={isEmpty ? 'textMuted' : 'text'} isTabular>
            {formatOptionCost(option, money)}
          </Text>
          {!!differenceMinor && !isEmpty && (
            <Text
              variant="label"
              color={differenceMinor < 0 && option.missingCount === 0 ? 'success' : 'textMuted'}
              isTabular
            >
              {money.formatDifference(differenceMinor)}
            </Text>
          )}
        </View>
        {!!timeSpan?.endAt && (
          <Text variant="caption" color="textMuted">
            {formatDuration(getDurationMinutes(timeSpan.startAt, timeSpan.endAt))}
          </Text>
        )}
      </View>
      {dispatch && option.isChosen && (
        <Button
          variant="text"
          size="small"
          label={t('option.decideLater')}
          onPress={() => dispatch({ type: 'decideLater', node })}
          style={styles.decideLaterButton}
        />
      )}
      {dispatch && !option.isChosen && (
        <Button
          size="small"
          variant={isEmpty ? 'outlined' : 'primary'}
          label={t('option.choose')}
          aria-label={t('option.chooseLabel', { name: getOptionName(option) })}
          onPress={() => dispatch({ type: 'chooseOption', choice: { node, option } })}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.control,
    paddingTop: spacing.sm,
    paddingBottom: 10,
  },
  figures: { flexGrow: 1, flexShrink: 1 },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  decideLaterButton: { paddingHorizontal: 0 },
}));
