import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/core/Button';
import { useIsOnline } from '@/state/connectivity';

export function AlternativesButton(buttonProps: Pick<ButtonProps, 'size' | 'onPress'>): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const isOnline = useIsOnline();
  return (
    <Button
      label={t(isOnline ? 'alternatives.button' : 'common:offline')}
      aria-label={t(isOnline ? 'alternatives.button' : 'alternatives.buttonOffline')}
      icon="creation"
      variant="tinted"
      isDisabled={!isOnline}
      {...buttonProps}
    />
  );
}
