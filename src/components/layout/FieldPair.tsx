import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface FieldPairProps {
  /** Stacks the fields at any text size. */
  isStacked?: boolean;
  children: [wideField: ReactElement, narrowField: ReactElement];
}

/** Lays out a wide field beside a narrow one, or one below the other with large text. */
export function FieldPair({ isStacked = false, children }: FieldPairProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const [wideField, narrowField] = children;

  if (isStacked || hasLargeText) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.row}>
      <View style={styles.wide}>{wideField}</View>
      <View style={styles.narrow}>{narrowField}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  stack: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm },
  wide: { flex: 1 },
  narrow: { width: '38%' },
}));
