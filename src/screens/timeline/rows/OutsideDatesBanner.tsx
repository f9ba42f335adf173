import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { useTheme } from '@/theme/useTheme';

export function OutsideDatesBanner(): ReactElement {
  const { t } = useTranslation('timeline');
  const { spacing } = useTheme();
  return (
    <Banner
      tone="warning"
      icon="calendar-alert"
      title={t('outsideDates.title')}
      message={t('outsideDates.message')}
      style={{ marginTop: spacing.sm, marginBottom: spacing.lg }}
    />
  );
}
