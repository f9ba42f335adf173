import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/feedback/useConfirm';

/** Returns a function that asks whether to discard unsaved input, and resolves to the answer. */
function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation('fields');
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}

/** Returns the `onClose` handler of a sheet, which asks for confirmation while `hasUnsavedChanges` is true. */
export function useGuardedClose(hasUnsavedChanges: boolean, onClose: () => void): () => Promise<void> {
  const confirmDiscard = useConfirmDiscard();
  return async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  };
}

/**
 * Asks for confirmation before the screen is removed while `hasUnsavedChanges` is true.
 * Returns the function to call after saving, before navigating away.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function disableGuard(): void {
    isDisabledRef.current = true;
  };
}
