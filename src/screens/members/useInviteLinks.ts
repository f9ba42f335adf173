import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { parseInviteCode } from '@/domain/invites/inviteCodes';
import { useServices } from '@/services/ServicesContext';
import { usePreference } from '@/state/preferences';

/** Stores the code of each opened invite link, so that it survives sign-in and a restart during it. */
export function useStoreInviteLinks(): void {
  const { appLinks } = useServices();
  const [, setPendingCode] = usePreference('pendingInviteCode');

  useEffect(
    () =>
      appLinks.subscribe((url) => {
        const code = parseInviteCode(url);
        if (code) void setPendingCode(code);
      }),
    [appLinks, setPendingCode],
  );
}

export function useOpenPendingInvite(): void {
  const navigation = useNavigation();
  const [code, setPendingCode] = usePreference('pendingInviteCode');

  useEffect(() => {
    if (!code) return;
    void setPendingCode(null);
    navigation.navigate('JoinTrip', { code });
  }, [code, navigation, setPendingCode]);
}
