import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/feedback/useToast';
import { useServices } from '@/services/ServicesContext';

/** The returned function opens `url` in the in-app browser, or shows a toast if the phone refuses it. */
export function useOpenWebPage(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();

  return function openWebPage(url) {
    links.openWebPage(url).catch(() => showToast({ icon: 'alert-circle-outline', message: t('linkFailed') }));
  };
}
