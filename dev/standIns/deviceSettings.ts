import type { Session } from '@/api/types';
import type { DeviceServices } from '@/services/types';

/** The state of one simulated phone. It lives in localStorage, which the preview page shares with its frames. */
export interface DeviceSettings {
  apiUrl: string;
  platform: DeviceServices['platform'];
  token: string | null;
  /** A test login that replaces the phone's account at its next start. */
  pendingSession: Session | null;
  isOffline: boolean;
  isCameraDenied: boolean;
  isPushDenied: boolean;
  showsTestLogins: boolean;
}

export const FIRST_DEVICE_ID = 'phone-1';
export const SECOND_DEVICE_ID = 'phone-2';

const DEFAULT_SETTINGS: DeviceSettings = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  platform: 'ios',
  token: null,
  pendingSession: null,
  isOffline: false,
  isCameraDenied: false,
  isPushDenied: false,
  showsTestLogins: true,
};

export function getSettingsKey(deviceId: string): string {
  return `${deviceId}:settings`;
}

function readStoredSettings(deviceId: string): Partial<DeviceSettings> {
  return JSON.parse(localStorage.getItem(getSettingsKey(deviceId)) ?? '{}');
}

export function readDeviceSettings(deviceId: string): DeviceSettings {
  return { ...DEFAULT_SETTINGS, ...readStoredSettings(deviceId) };
}

export function updateDeviceSettings(deviceId: string, changes: Partial<DeviceSettings>): void {
  const key = getSettingsKey(deviceId);
  localStorage.setItem(key, JSON.stringify({ ...readStoredSettings(deviceId), ...changes }));
  // The browser sends `storage` to every window but the one that wrote.
  window.dispatchEvent(new StorageEvent('storage', { key }));
}

export function subscribeToDeviceSettings(deviceId: string, listener: () => void): () => void {
  function handleStorage(event: StorageEvent): void {
    if (event.key === getSettingsKey(deviceId)) listener();
  }
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
