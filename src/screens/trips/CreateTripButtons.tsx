import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { useIsOnline } from '@/state/connectivity';

export function NewTripButton(): ReactElement {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  return <Button label={t('newTrip')} icon="plus" onPress={() => navigation.navigate('TripEditor')} />;
}

export function DraftWithAiButton(): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <Button
      label={t(isOnline ? 'draftWithAi' : 'common:offline')}
      aria-label={t(isOnline ? 'draftWithAi' : 'draftWithAiOffline')}
      icon="creation"
      variant="tinted"
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('AiDraft')}
    />
  );
}
