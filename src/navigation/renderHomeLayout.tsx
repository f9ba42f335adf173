import type { ReactElement } from 'react';

import { useOpenPendingInvite } from '@/screens/members/useInviteLinks';
import { useOpenTappedPush } from '@/screens/notifications/useOpenNotification';
import { usePushRegistration } from '@/state/push';

import { renderScreenLayout } from './renderScreenLayout';

function SessionEffects(): null {
  usePushRegistration();
  useOpenPendingInvite();
  useOpenTappedPush();
  return null;
}

/** The home screen is mounted exactly while the signed-in routes exist, so it hosts what navigates to them. */
export function renderHomeLayout(props: { children: ReactElement }): ReactElement {
  return (
    <>
      <SessionEffects />
      {renderScreenLayout(props)}
    </>
  );
}
