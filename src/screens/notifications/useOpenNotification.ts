import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { TripTabParamList } from '@/navigation/types';
import type { NotificationLink } from '@/services/push';
import { useServices } from '@/services/ServicesContext';
import { useMarkNotificationsRead } from '@/state/notifications';

function getSourceTab({ targetType, targetId }: NotificationLink): NavigatorScreenParams<TripTabParamList> {
  switch (targetType) {
    case 'item':
      return { screen: 'Timeline', params: { focus: { itemId: targetId } } };
    case 'branch':
      return { screen: 'Timeline', params: { focus: { branchId: targetId } } };
    case 'costLine':
      return { screen: 'Budget' };
    case 'albumEntry':
      return { screen: 'Album' };
    default:
      return { screen: 'Timeline' };
  }
}

/** The returned function marks a notification as read and navigates to its source. */
export function useOpenNotification(): (link: NotificationLink) => void {
  const navigation = useNavigation();
  const markRead = useMarkNotificationsRead();

  return (link) => {
    const { id, tripId, targetType, targetId } = link;
    markRead(id);

    if (targetType === 'aiJob') return navigation.navigate('AiDraftJob', { jobId: targetId });
    if (!tripId) return;
    navigation.navigate('Trip', { tripId, ...getSourceTab(link) }, { pop: true });
    if (targetType === 'member') navigation.navigate('Members', { tripId });
    if (targetType === 'albumEntry') navigation.navigate('AlbumEntry', { tripId, entryId: targetId });
  };
}

export function useOpenTappedPush(): void {
  const { push } = useServices();
  const openNotification = useEffectEvent(useOpenNotification());

  useEffect(() => push.subscribeToTaps((link) => openNotification(link)), [push]);
}
