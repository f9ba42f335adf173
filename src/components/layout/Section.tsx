import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/core/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface SectionProps {
  title: string;
  /** Shown at the end of the title line. */
  trailing?: ReactNode;
  /** Shown below the content. */
  note?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Section({ title, trailing, note, style, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]}>
      <View style={styles.header}>
        <Text role="heading" variant="label" color="textMuted" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
      {children}
      {!!note && (
        <Text variant="footnote" color="textMuted">
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
