import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/feedback/useConfirm';

/** Returns a function that calls `discard` after the user confirms a dialog with `title`. */
export function useConfirmedDiscard(title: string, discard: () => void): () => Promise<void> {
  const { t } = useTranslation('sync');
  const confirm = useConfirm();

  return async function confirmDiscard() {
    const isConfirmed = await confirm({
      title,
      message: t('review.discardMessage'),
      confirmLabel: t('review.actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discard();
  };
}
