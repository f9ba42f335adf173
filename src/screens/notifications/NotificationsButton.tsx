import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/core/IconButton';
import { useInbox } from '@/state/notifications';

export function NotificationsButton(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { unreadCount } = useInbox(useIsFocused());

  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? t('titleWithUnread', { unreadCount }) : t('title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
