import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { Text } from './Text';

interface OptionLetterProps {
  letter: string;
  isChosen?: boolean;
}

export function OptionLetter({ letter, isChosen = false }: OptionLetterProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, isChosen && styles.chosen]}>
      <Text variant="caption" weight="bold" color={isChosen ? 'onPrimary' : 'text'} allowFontScaling={false}>
        {letter}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  tile: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.surfaceSunken,
  },
  chosen: { backgroundColor: colors.primary },
}));
