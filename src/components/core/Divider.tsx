import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

interface DividerProps {
  /** Aligns the line with the content of padded list rows. */
  isInset?: boolean;
}

export function Divider({ isInset = false }: DividerProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.line, isInset && styles.inset]} />;
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  line: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: spacing.lg },
}));
