import type { ReactElement } from 'react';

import { TestLoginButtons } from './TestLoginButtons';
import { useDeviceSettings } from './useDeviceSettings';

/** Offers the test logins under the sign-in screen, in a window too narrow for the device panel. */
export function TestLoginBar({ deviceId }: { deviceId: string }): ReactElement | null {
  const { token, showsTestLogins } = useDeviceSettings(deviceId);
  if (token || !showsTestLogins) return null;

  return (
    <aside className="test-login-bar">
      Test logins
      <TestLoginButtons deviceId={deviceId} onSignedIn={() => window.location.reload()} />
    </aside>
  );
}
