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
  const isRow = !useHasLargeText() && !isStacked;
  const [wideField, narrowField] = children;

  // Both layouts have the same tree, so a field keeps its focus and its open picker when the layout changes.
  return (
    <View style={isRow ? styles.row : styles.stack}>
      <View style={isRow && styles.wide}>{wideField}</View>
      <View style={isRow && styles.narrow}>{narrowField}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  stack: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm },
  wide: { flex: 1 },
  narrow: { width: '38%' },
}));
