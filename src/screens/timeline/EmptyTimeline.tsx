import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/feedback/EmptyState';

import type { DispatchCommand } from './types';

export function EmptyTimeline({ date, dispatch }: { date: string; dispatch: DispatchCommand }): ReactElement {
  const { t } = useTranslation('timeline');
  return (
    <EmptyState illustration="timeline" title={t('empty.title')} message={t('empty.message')}>
      <Button icon="plus" label={t('add.item')} onPress={() => dispatch({ type: 'addItem', date })} />
      <Button
        variant="tinted"
        icon="source-branch"
        label={t('add.decision')}
        onPress={() => dispatch({ type: 'openSheet', sheet: { type: 'addDecision', date } })}
      />
    </EmptyState>
  );
}
