import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { spacing } from '@/theme/metrics';

export function ModeButton({ hint, ...buttonProps }: ButtonProps & { hint: string }): ReactElement {
  return (
    <View style={styles.column}>
      <Button {...buttonProps} />
      <Text variant="caption" color="textMuted" align="center">
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: spacing.sm } });
