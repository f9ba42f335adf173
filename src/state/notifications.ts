import { useInfiniteQuery, useMutation, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchNotificationPage, markNotificationsRead } from '@/api/notifications';
import type { Notification, NotificationPage } from '@/api/types';

import { useApiClient } from './apiClient';
import { useIsOnline } from './connectivity';
import { useMissingDataStatus, type LoadStatus } from './loadStatus';
import { buildPersistedKey } from './queryKeys';

const QUERY_KEY = buildPersistedKey('notifications');
const POLL_INTERVAL_MS = 15_000;

interface Inbox {
  notifications: Notification[];
  unreadCount: number;
  status: LoadStatus;
  refresh: () => Promise<unknown>;
  loadNextPage: () => void;
}

/** Returns the inbox, newest first. It is fetched when `isVisible` becomes true, and polled while it stays so. */
export function useInbox(isVisible: boolean): Inbox {
  const api = useApiClient();
  const isOnline = useIsOnline();
  const { data, error, refetch, fetchNextPage, hasNextPage } = useInfiniteQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ pageParam, signal }) => fetchNotificationPage(api, pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isVisible && isOnline,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const missingDataStatus = useMissingDataStatus(error);

  return {
    notifications: useMemo(() => data?.pages.flatMap((page) => page.data) ?? [], [data]),
    unreadCount: data?.pages[0]?.unreadCount ?? 0,
    status: data ? 'ready' : missingDataStatus,
    refresh: refetch,
    loadNextPage() {
      if (hasNextPage) void fetchNextPage();
    },
  };
}

function markPagesRead(pages: NotificationPage[], notificationId: string | null): NotificationPage[] {
  const isAffected = ({ id, read }: Notification): boolean =>
    !read && (notificationId === null || id === notificationId);
  const affectedCount = pages.flatMap((page) => page.data).filter(isAffected).length;

  return pages.map((page) => ({
    ...page,
    data: page.data.map((notification) =>
      isAffected(notification) ? { ...notification, read: true } : notification,
    ),
    unreadCount: notificationId === null ? 0 : page.unreadCount - affectedCount,
  }));
}

/** The returned function marks one notification as read, or all of them if `notificationId` is null. */
export function useMarkNotificationsRead(): (notificationId: string | null) => void {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (notificationId: string | null) => markNotificationsRead(api, notificationId),
    async onMutate(notificationId) {
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData<InfiniteData<NotificationPage>>(
        QUERY_KEY,
        (data) => data && { ...data, pages: markPagesRead(data.pages, notificationId) },
      );
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  }).mutate;
}
