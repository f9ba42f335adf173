import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';

export function EmptyOption({ onAdd }: { onAdd?: () => void }): ReactElement {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Text variant="footnote" color="textMuted" align="center">
        {t(onAdd ? 'option.emptyPrompt' : 'day.empty')}
      </Text>
      {onAdd && (
        <Button variant="tinted" size="small" icon="plus" label={t('option.addItem')} onPress={onAdd} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginVertical: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
