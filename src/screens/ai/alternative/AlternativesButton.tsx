import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import { useIsOnline } from '@/state/connectivity';

/** On a narrow screen a small button keeps only its icon, and any other only its label. Offline, both fit. */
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
      />
    );
  }
  return (
    <Button
      label={t(isOnline ? 'alternatives.button' : 'common:offline')}
      aria-label={t(isOnline ? 'alternatives.button' : 'alternatives.buttonOffline')}
      icon={isOnline && isNarrowScreen ? undefined : 'creation'}
      variant="tinted"
      size={size}
      isDisabled={!isOnline}
      onPress={onPress}
    />
  );
}
