import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useIsOnline } from '@/state/connectivity';

import { describeFailure } from './describeFailure';

interface JobFailureProps {
  code: string;
  backLabel: string;
  onRetry: () => void;
  onBack: () => void;
}

export function JobFailure({ code, backLabel, onRetry, onBack }: JobFailureProps): ReactElement {
  const { t } = useTranslation('ai');
  const isOnline = useIsOnline();
  const { title = t('draft.failed'), message, illustration, isRetryable } = describeFailure(code);

  return (
    <EmptyState illustration={illustration} title={title} message={message}>
      {isRetryable && (
        <Button label={t('tryAgain')} icon="refresh" isDisabled={!isOnline} onPress={onRetry} />
      )}
      <Button label={backLabel} variant={isRetryable ? 'text' : 'primary'} onPress={onBack} />
    </EmptyState>
  );
}
