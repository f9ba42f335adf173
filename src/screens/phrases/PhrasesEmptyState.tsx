import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/feedback/EmptyState';

export function PhrasesEmptyState({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation('phrases');
  return (
    <EmptyState illustration="phrases" title={t('empty.title')} message={t('empty.message')}>
      <Button icon="plus" label={t('empty.action')} onPress={onAdd} />
    </EmptyState>
  );
}
