import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { useHasLargeText } from './useHasLargeText';

/** Lays out its children side by side at equal widths, or one below the other with large text. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();

  if (hasLargeText) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  stack: { gap: spacing.sm },
}));
