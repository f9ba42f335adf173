import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/core/Text';
import { useToastClearance } from '@/components/feedback/useToastClearance';
import { useAnnouncement } from '@/hooks/useScreenReader';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

import { useBottomInset } from './useBottomInset';

interface FooterProps {
  /** A line above the buttons, such as the reason that one is disabled. */
  note?: string;
  children: ReactNode;
}

/** The bar that holds a screen's main actions. */
export function Footer({ note, children }: FooterProps): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [height, setHeight] = useState(0);
  useToastClearance(height);

  return (
    <View
      style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {!!note && <FooterNote note={note} />}
      {children}
    </View>
  );
}

export function FooterNote({ note }: { note: string }): ReactElement {
  useAnnouncement(note);
  return (
    <Text variant="footnote" color="textMuted" align="center">
      {note}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
