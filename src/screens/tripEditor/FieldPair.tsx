import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/metrics';

const MIN_WIDE_FIELD_WIDTH = 184;
const MIN_NARROW_FIELD_WIDTH = 128;

interface FieldPairProps {
  wideField: ReactElement;
  narrowField: ReactElement;
}

/** Two fields side by side, or one below the other if the screen is too narrow for the font scale. */
export function FieldPair({ wideField, narrowField }: FieldPairProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.column, { flexBasis: MIN_WIDE_FIELD_WIDTH * fontScale }]}>{wideField}</View>
      <View style={[styles.column, { flexBasis: MIN_NARROW_FIELD_WIDTH * fontScale }]}>{narrowField}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg },
  column: { flexGrow: 1, flexShrink: 1 },
});
