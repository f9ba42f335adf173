import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';

/** The placeholder for the second column of a branch that has one option. */
export function EmptyColumn({ width }: { width: number }): ReactElement {
  const { t } = useTranslation('branches');
  const styles = useStyles();
  return (
    <View style={[styles.column, { width }]}>
      <Icon name="compare-horizontal" size={32} color="textMuted" />
      <Text variant="footnote" color="textMuted" align="center">
        {t('compare.onlyOption')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  column: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
