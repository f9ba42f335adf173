import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { OptionLetter } from '@/components/core/OptionLetter';
import { Text } from '@/components/core/Text';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import type { OptionSummary } from '@/domain/branches/optionSummary';
import { getOptionName } from '@/screens/branches/optionNames';
import { hasTagBadge, OptionTagBadge } from '@/screens/branches/OptionTagBadge';
import { spacing } from '@/theme/metrics';

/** Has room for one badge, in this order: "Chosen", the tag, "Cheapest". A tag without room keeps its icon. */
export function OptionHeader({ option }: { option: OptionSummary }): ReactElement {
  const { t } = useTranslation('timeline');
  const hasLargeText = useHasLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const { isChosen, isCheapest } = option;
  const tagVariant = isNarrowScreen ? 'short' : 'full';
  const isChosenMainPlan = isChosen && option.option.tag === 'main';

  return (
    <View style={[styles.header, hasLargeText && styles.wrappingHeader]}>
      <OptionLetter letter={option.letter} isChosen={isChosen} />
      <Text weight="semibold" numberOfLines={2} style={[styles.name, hasLargeText && styles.wideName]}>
        {getOptionName(option)}
      </Text>
      <View style={styles.badges}>
        {!isChosenMainPlan && <OptionTagBadge option={option} variant={isChosen ? 'icon' : tagVariant} />}
        {isChosen && (
          <Badge tone="solid" icon={isNarrowScreen ? undefined : 'check'} label={t('option.chosen')} />
        )}
        {!isChosen && !hasTagBadge(option) && isCheapest && (
          <Badge tone="success" label={t('option.cheapest')} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The paddings align the letter and the name with the icons and titles of the items below.
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.xxs },
  wrappingHeader: { flexWrap: 'wrap' },
  name: { flex: 1, minWidth: 0, paddingLeft: spacing.xs },
  wideName: { minWidth: '70%' },
  badges: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
