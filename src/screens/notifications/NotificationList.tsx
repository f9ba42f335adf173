import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl } from 'react-native';

import type { Notification } from '@/api/types';
import { ListCard } from '@/components/core/ListCard';
import { Banner } from '@/components/feedback/Banner';
import { usePullToRefresh } from '@/components/feedback/usePullToRefresh';
import { useScrollContentStyles } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { useBottomInset } from '@/components/layout/useBottomInset';
import { addDays } from '@/domain/time/calendarDates';
import { formatDate } from '@/domain/time/formatDates';
import { useToday } from '@/hooks/useClock';
import { useTimestampFormatter } from '@/hooks/useTimestampFormatter';
import { usePushPermission } from '@/state/push';
import { spacing } from '@/theme/metrics';

import { NotificationRow } from './NotificationRow';
import { useOpenNotification } from './useOpenNotification';

interface NotificationListProps {
  notifications: Notification[];
  onRefresh: () => Promise<unknown>;
  onEndReached: () => void;
}

/** Shows one card of notifications per day. */
export function NotificationList({
  notifications,
  onRefresh,
  onEndReached,
}: NotificationListProps): ReactElement {
  const { t } = useTranslation('notifications');
  const styles = useScrollContentStyles();
  const paddingBottom = useBottomInset() + spacing.xl;
  const { getLocalDate } = useTimestampFormatter();
  const today = useToday();
  const openNotification = useOpenNotification();
  const { shouldRequestPermission, requestPermission } = usePushPermission();
  const refreshProps = usePullToRefresh(onRefresh);

  const notificationsByDate = groupBy(notifications, ({ createdAt }) => getLocalDate(createdAt));

  function formatDayTitle(date: string): string {
    if (date === today) return t('today');
    if (date === addDays(today, -1)) return t('yesterday');
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isCurrentYear ? 'withWeekday' : 'withYear');
  }

  return (
    <FlatList
      data={Object.entries(notificationsByDate)}
      keyExtractor={([date]) => date}
      renderItem={({ item: [date, dayNotifications] }) => (
        <Section title={formatDayTitle(date)}>
          <ListCard>
            {dayNotifications.map((notification) => (
              <NotificationRow
                key={notification.id}
                notification={notification}
                onPress={() => openNotification(notification)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      ListHeaderComponent={
        shouldRequestPermission ? (
          <Banner
            icon="bell-ring-outline"
            message={t('permission.message')}
            action={{ label: t('permission.action'), onPress: requestPermission }}
          />
        ) : null
      }
      contentContainerStyle={[styles.content, { paddingBottom }]}
      refreshControl={<RefreshControl {...refreshProps} />}
      onEndReached={onEndReached}
    />
  );
}
