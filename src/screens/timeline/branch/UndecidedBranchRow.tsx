import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionLetter } from '@/components/core/OptionLetter';
import { Text } from '@/components/core/Text';
import type { BranchNode } from '@/domain/timeline/types';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { describeOption } from '@/screens/branches/optionNames';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { BranchFrame } from './BranchFrame';
import { BranchHeader } from './BranchHeader';

/** An undecided branch in the final plan: its option names and its cost range. */
export function UndecidedBranchRow({ node, currency }: { node: BranchNode; currency: string }): ReactElement {
  const { formatCostRange } = useMoneyFormatter(currency);
  const styles = useStyles();
  return (
    <BranchFrame label={node.branch.label}>
      <BranchHeader node={node} />
      <View style={styles.options}>
        {node.options.map((option) => (
          <View key={option.id} style={styles.option}>
            <OptionLetter letter={option.letter} />
            <Text weight="medium" numberOfLines={2} style={styles.name}>
              {describeOption(option)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="label" align="right" isTabular style={styles.range}>
        {formatCostRange(node.costRange)}
      </Text>
    </BranchFrame>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  options: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    marginHorizontal: 10,
    padding: 10,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  range: { paddingHorizontal: 13, paddingVertical: 10 },
}));
