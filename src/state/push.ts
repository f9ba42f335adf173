import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import { registerPushToken } from '@/api/notifications';
import type { PushPermission } from '@/services/push';
import { useServices } from '@/services/ServicesContext';

import { useApiClient } from './apiClient';
import { useCurrentUser } from './auth';
import { useIsOnline } from './connectivity';

const PERMISSION_KEY = ['pushPermission'];

interface PushPermissionResult {
  /** Undefined until the system has answered. */
  permission: PushPermission | undefined;
  /** Whether the user wants notifications and the system has not asked them yet. */
  shouldRequestPermission: boolean;
  requestPermission: () => void;
}

/** Reads the permission again on each return to the foreground, as from the system settings. */
export function usePushPermission(): PushPermissionResult {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { notificationsEnabled } = useCurrentUser();

  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    staleTime: 0,
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (newPermission) => queryClient.setQueryData(PERMISSION_KEY, newPermission),
  });

  return {
    permission,
    shouldRequestPermission: notificationsEnabled && permission === 'undetermined',
    requestPermission,
  };
}

/** Registers the device's token on each start and reconnect, because the system may replace it. */
export function usePushRegistration(): void {
  const { push } = useServices();
  const api = useApiClient();
  const isOnline = useIsOnline();
  const { permission } = usePushPermission();

  useEffect(() => {
    if (permission !== 'granted' || !isOnline) return;
    // Without a token, as in Expo Go on Android, notifications still reach the inbox.
    push
      .getDeviceToken()
      .then((token) => registerPushToken(api, token))
      .catch(noop);
  }, [api, push, permission, isOnline]);
}
