import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/core/IconButton';
import { NotificationsButton } from '@/screens/notifications/NotificationsButton';

export function TripsHeaderActions(): ReactElement {
  const { t } = useTranslation(['members', 'phrases', 'settings']);
  const navigation = useNavigation();

  return (
    <>
      <IconButton
        icon="translate"
        label={t('phrases:title')}
        onPress={() => navigation.navigate('Phrases')}
      />
      <IconButton
        icon="account-plus-outline"
        label={t('members:join.title')}
        onPress={() => navigation.navigate('JoinTrip')}
      />
      <NotificationsButton />
      <IconButton
        icon="cog-outline"
        label={t('settings:title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}
