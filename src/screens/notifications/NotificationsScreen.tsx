import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import type { RootScreenProps } from '@/navigation/types';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { useIsOnline } from '@/state/connectivity';
import { useInbox, useMarkNotificationsRead } from '@/state/notifications';

import { NotificationList } from './NotificationList';

export function NotificationsScreen({ navigation }: RootScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation('notifications');
  const isOnline = useIsOnline();
  const { notifications, unreadCount, status, refresh, loadNextPage } = useInbox(useIsFocused());
  const markRead = useMarkNotificationsRead();

  function renderContent(): ReactElement {
    if (status === 'loading') {
      return (
        <Skeleton>
          <SkeletonBlock width={56} />
          <SkeletonRows rowCount={6} />
        </Skeleton>
      );
    }
    if (status !== 'ready') return <ErrorState isOffline={status === 'offline'} onRetry={refresh} />;
    if (notifications.length === 0) {
      return (
        <EmptyState illustration="notifications" title={t('empty.title')} message={t('empty.message')}>
          <Button variant="tinted" label={t('empty.action')} onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    return <NotificationList notifications={notifications} onRefresh={refresh} onEndReached={loadNextPage} />;
  }

  return (
    <Screen>
      <SyncStatusHeader
        title={t('title')}
        subtitle={unreadCount > 0 ? t('unreadCount', { unreadCount }) : undefined}
        actions={
          unreadCount > 0 && (
            <IconButton
              icon="check-all"
              label={t('markAllRead')}
              isDisabled={!isOnline}
              onPress={() => markRead(null)}
            />
          )
        }
      />
      {renderContent()}
    </Screen>
  );
}
