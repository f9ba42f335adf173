import type { ReactElement, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

interface ChipRowProps extends Omit<ScrollViewProps, 'scrollViewRef'> {
  /** Scrolls one line from edge to edge instead of wrapping. The parent must have no horizontal padding. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
}

export function ChipRow({
  isScrollable = false,
  scrollViewRef,
  style,
  ...viewProps
}: ChipRowProps): ReactElement {
  const styles = useStyles();
  if (!isScrollable) return <View style={[styles.wrapping, style]} {...viewProps} />;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.scrollContent}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
}));
