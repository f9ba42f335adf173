import { useEffect, useState } from 'react';

import {
  readDeviceSettings,
  subscribeToDeviceSettings,
  type DeviceSettings,
} from '../standIns/deviceSettings';

export function useDeviceSettings(deviceId: string): DeviceSettings {
  const [settings, setSettings] = useState(() => readDeviceSettings(deviceId));
  useEffect(
    () => subscribeToDeviceSettings(deviceId, () => setSettings(readDeviceSettings(deviceId))),
    [deviceId],
  );
  return settings;
}
