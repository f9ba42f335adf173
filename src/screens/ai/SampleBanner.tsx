import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';

export function SampleBanner(): ReactElement {
  const { t } = useTranslation('ai');
  return <Banner tone="neutral" icon="flask-outline" message={t('sample')} />;
}
