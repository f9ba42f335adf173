import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/core/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';

export function DistanceLabel({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <Text variant="caption" weight="semibold" color="textMuted" numberOfLines={1} allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  label: {
    height: 24,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
