import type { DeviceServices } from '@/services/types';
import { JsonStorage } from '@/state/engine/JsonStorage';
import { USER_NAME } from '@/state/engine/storageNames';

import { readDeviceSettings, updateDeviceSettings } from '../standIns/deviceSettings';
import { createTestSession } from '../testLogins';

export async function createPendingSession(deviceId: string, email: string): Promise<void> {
  const { apiUrl, platform } = readDeviceSettings(deviceId);
  updateDeviceSettings(deviceId, { pendingSession: await createTestSession(apiUrl, email, platform) });
}

/** Runs before the app starts. If a test login is pending, it leaves the phone as a first sign-in would. */
export async function applyPendingSession(deviceId: string, services: DeviceServices): Promise<void> {
  const { pendingSession } = readDeviceSettings(deviceId);
  if (!pendingSession) return;

  const { keyValueStore, photoFiles, createId } = services;
  await keyValueStore.multiRemove(await keyValueStore.getAllKeys());
  await photoFiles.deleteAllFiles();
  await new JsonStorage(keyValueStore, createId).writeValue(USER_NAME, pendingSession.user);
  updateDeviceSettings(deviceId, { token: pendingSession.token, pendingSession: null });
}
