import { useTranslation } from 'react-i18next';

import type { Trip } from '@/api/types';
import type { SheetAction } from '@/components/feedback/ActionSheet';
import { useIsOnline } from '@/state/connectivity';

/** Returns the trip menu's "Add alternatives" row. */
export function useAlternativesAction({ createdByAi }: Trip, onPress: () => void): SheetAction {
  const { t } = useTranslation(['ai', 'common']);
  const isOnline = useIsOnline();
  return {
    icon: 'creation',
    label: t('alternatives.title'),
    description: createdByAi ? undefined : t('alternatives.aiTripsOnly'),
    badge: createdByAi && !isOnline ? t('common:offline') : undefined,
    isDisabled: !createdByAi || !isOnline,
    onPress,
  };
}
