import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useScreenReader';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label?: string;
  /** Replaces `hint` while it is set. */
  error?: string;
  /** Aligns `error` with the invalid one of several controls. */
  errorStyle?: StyleProp<ViewStyle>;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label above a form control, and the error or hint below it. */
export function Field({ label, error, errorStyle, hint, style, children }: FieldProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {!!label && (
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      )}
      {children}
      {!!error && (
        <View style={[styles.error, errorStyle]}>
          <Icon name="alert-circle" size={16} color="danger" />
          <Text role="alert" variant="footnote" color="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
      {!error && !!hint && (
        <Text variant="footnote" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flexShrink: 1, marginTop: -1 },
}));
