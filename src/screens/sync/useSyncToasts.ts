import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorCodeMessage } from '@/api/errorMessage';
import { useToast, type ToastOptions } from '@/components/feedback/useToast';
import { useSyncEvents } from '@/state/syncEvents';

/** Shows a toast for each sync event that the user should know of. Call it once, inside the navigation container. */
export function useSyncToasts(): void {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const showToast = useToast();

  function getReviewAction(): ToastOptions['action'] {
    const isReviewScreenOpen = navigation.getState()?.routes.at(-1)?.name === 'ReviewChanges';
    if (isReviewScreenOpen) return undefined;
    return { label: t('toasts.review'), onPress: () => navigation.navigate('ReviewChanges') };
  }

  useSyncEvents((event) => {
    switch (event.type) {
      case 'conflict':
        return showToast({
          icon: 'account-sync-outline',
          message: t('toasts.conflict'),
          detail: t(event.hasReplacedValues ? 'toasts.replaced' : 'toasts.merged'),
          action: event.hasReplacedValues ? getReviewAction() : undefined,
        });
      case 'editsRejected':
        return showToast({
          icon: 'alert-circle-outline',
          message: t('toasts.rejected'),
          action: getReviewAction(),
        });
      case 'uploadRejected':
        return showToast({
          icon: 'image-off-outline',
          message: t('toasts.uploadRejected'),
          detail: getErrorCodeMessage(event.errorCode),
          action: getReviewAction(),
        });
      case 'queueWriteFailed':
        return showToast({
          icon: 'alert-circle-outline',
          message: t('toasts.queueWriteFailed'),
          detail: t('toasts.queueWriteFailedDetail'),
        });
    }
  });
}
