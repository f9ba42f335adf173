import { useRef, type ReactElement } from 'react';

import { updateDeviceSettings, type DeviceSettings } from '../standIns/deviceSettings';
import { TestLoginButtons } from './TestLoginButtons';
import { useDeviceSettings } from './useDeviceSettings';

const PLATFORMS = [
  { platform: 'ios', label: 'iPhone' },
  { platform: 'android', label: 'Android' },
] as const;

const SWITCHES = [
  { setting: 'isOffline', label: 'Offline' },
  { setting: 'isCameraDenied', label: 'Camera denied' },
  { setting: 'isPushDenied', label: 'Notifications denied' },
] as const;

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
    if (platform === settings.platform) return;
    // The server records the platform at sign-in.
    updateDeviceSettings(deviceId, { platform, token: null });
    restartApp();
  }

  return (
    <section className="device" aria-label={title}>
      <div className={`bezel ${settings.platform}`}>
        <iframe
          ref={frameRef}
          name={deviceId}
          title={title}
          src={window.location.href}
          allow="clipboard-write"
        />
      </div>
      <div className="controls">
        <div className="control-group">
          <h2>Sign in as</h2>
          <TestLoginButtons deviceId={deviceId} onSignedIn={restartApp} />
          <small>Or enter any email in the app. The terminal prints its code.</small>
        </div>
        <div className="control-group">
          <h2>{title}</h2>
          <div className="platforms" role="group" aria-label="Platform">
            {PLATFORMS.map(({ platform, label }) => (
              <button
                key={platform}
                aria-pressed={platform === settings.platform}
                onClick={() => changePlatform(platform)}
              >
                {label}
              </button>
            ))}
          </div>
          {SWITCHES.map(({ setting, label }) => (
            <label key={setting}>
              {label}
              <input
                type="checkbox"
                role="switch"
                checked={settings[setting]}
                onChange={(event) => updateDeviceSettings(deviceId, { [setting]: event.target.checked })}
              />
            </label>
          ))}
          <button onClick={restartApp}>Restart app</button>
        </div>
      </div>
    </section>
  );
}
