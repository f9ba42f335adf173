import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/feedback/useToast';
import { useServices } from '@/services/ServicesContext';

export function useCopyReservationCode(): (reservationCode: string) => Promise<void> {
  const { t } = useTranslation('timeline');
  const { clipboard } = useServices();
  const showToast = useToast();
  return async (reservationCode) => {
    await clipboard.copyText(reservationCode);
    showToast({ icon: 'content-copy', message: t('toasts.codeCopied') });
  };
}
