import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Mark } from '@/screens/timeline/rows/Mark';

export function UnsyncedMark(): ReactElement {
  const { t } = useTranslation('sync');
  return <Mark icon="cloud-upload-outline" text={t('waitingToSync')} />;
}
