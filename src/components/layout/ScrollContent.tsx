import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

import { useBottomInset } from './useBottomInset';

/** The scrolling body of a screen, with gutters and a gap between its children. */
export function ScrollContent({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps): ReactElement {
  const { spacing } = useTheme();
  const styles = useScrollContentStyles();
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

export const useScrollContentStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.sm },
}));
