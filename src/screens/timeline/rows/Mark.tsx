import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import type { IconName } from '@/theme/icons';

export interface MarkProps {
  icon: IconName;
  text: string;
  /** Replaces `text` for screen readers, where that is only a count. */
  label?: string;
  isWarning?: boolean;
}

/** One small fact about an item or option. */
export function Mark({ icon, text, label, isWarning = false }: MarkProps): ReactElement {
  const color = isWarning ? 'warning' : 'textMuted';
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={14} color={color} />
      <Text
        aria-label={label}
        variant="footnote"
        weight={isWarning ? 'medium' : 'regular'}
        color={color}
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
