import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import { useIsOnline } from '@/state/connectivity';
import { radii, spacing } from '@/theme/metrics';

/** On a narrow screen a small button keeps only its icon, unless it says "Offline". */
export function AlternativesButton({ size, onPress }: Pick<ButtonProps, 'size' | 'onPress'>): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const isOnline = useIsOnline();
  const isNarrowScreen = useIsNarrowScreen();

  if (isOnline && isNarrowScreen && size === 'small') {
    return (
      <IconButton
        icon="creation"
        label={t('alternatives.button')}
        variant="tinted"
        size="small"
        onPress={onPress}
        style={styles.iconOnly}
      />
    );
  }
  return (
    <Button
      label={t(isOnline ? 'alternatives.button' : 'common:offline')}
      aria-label={t(isOnline ? 'alternatives.button' : 'alternatives.buttonOffline')}
      icon="creation"
      variant="tinted"
      size={size}
      isDisabled={!isOnline}
      onPress={onPress}
      style={size !== 'small' && styles.fullSize}
    />
  );
}

const styles = StyleSheet.create({
  iconOnly: { borderRadius: radii.control },
  fullSize: { paddingHorizontal: spacing.xs },
});
