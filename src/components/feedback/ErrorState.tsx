import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  isOffline?: boolean;
  title?: string;
  message?: string;
}

export function ErrorState({ onRetry, isOffline = false, title, message }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const variant = isOffline ? 'offline' : 'error';
  return (
    <EmptyState
      illustration={variant}
      title={title ?? t(`states.${variant}.title`)}
      message={message ?? t(`states.${variant}.message`)}
    >
      <Button label={t('retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
