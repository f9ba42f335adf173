import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionLetter } from '@/components/core/OptionLetter';
import { Text } from '@/components/core/Text';
import type { OptionSummary } from '@/domain/branches/optionSummary';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { getOptionName } from '../optionNames';

export function TitleCell({ option }: { option: OptionSummary }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <OptionLetter letter={option.letter} isChosen={option.isChosen} />
      <Text role="heading" weight="semibold" numberOfLines={2} style={styles.name}>
        {getOptionName(option)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  cell: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1, marginTop: spacing.xxs },
}));
