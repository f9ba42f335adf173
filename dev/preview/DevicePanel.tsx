import { useRef, type ReactElement } from 'react';

import { updateDeviceSettings, type DeviceSettings } from '../standIns/deviceSettings';
import { TestLoginButtons } from './TestLoginButtons';
import { useDeviceSettings } from './useDeviceSettings';

interface DevicePanelProps {
  deviceId: string;
  title: string;
}

/** One simulated phone beside its controls. The frame gives the app a window of phone size. */
export function DevicePanel({ deviceId, title }: DevicePanelProps): ReactElement {
  const settings = useDeviceSettings(deviceId);
  const frameRef = useRef<HTMLIFrameElement>(null);

  function restartApp(): void {
    frameRef.current?.contentWindow?.location.reload();
  }

  function changePlatform(platform: DeviceSettings['platform']): void {
    // The server records the platform at sign-in.
    updateDeviceSettings(deviceId, { platform, token: null });
    restartApp();
  }

  return (
    <section className="device" aria-label={title}>
      <iframe
        ref={frameRef}
        name={deviceId}
        title={title}
        src={window.location.href}
        allow="clipboard-write"
      />
      <div className="controls">
        <h2>Sign in as</h2>
        <TestLoginButtons deviceId={deviceId} onSignedIn={restartApp} />
        <h2>{title}</h2>
        <select
          aria-label="Platform"
          value={settings.platform}
          onChange={(event) => changePlatform(event.target.value as DeviceSettings['platform'])}
        >
          <option value="ios">iPhone</option>
          <option value="android">Android</option>
        </select>
        <label>
          <input
            type="checkbox"
            checked={settings.isOffline}
            onChange={(event) => updateDeviceSettings(deviceId, { isOffline: event.target.checked })}
          />
          Offline
        </label>
        <label>
          <input
            type="checkbox"
            checked={settings.isCameraDenied}
            onChange={(event) => updateDeviceSettings(deviceId, { isCameraDenied: event.target.checked })}
          />
          Camera denied
        </label>
        <button onClick={restartApp}>Restart app</button>
      </div>
    </section>
  );
}
