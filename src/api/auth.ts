import type { DeviceServices } from '@/services/types';

import type { ApiClient } from './client';
import type { Session, User } from './types';

const SIGN_OUT_TIMEOUT_MS = 3000;

export type ProfileFields = Partial<Pick<User, 'displayName' | 'notificationsEnabled'>>;

interface Credentials {
  email: string;
  code: string;
  platform: DeviceServices['platform'];
}

export async function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  await api.post('/auth/request-code', { email });
}

export async function createSession(api: ApiClient, credentials: Credentials): Promise<Session> {
  return (await api.post<Session>('/auth/verify', credentials)).data;
}

export async function revokeSession(api: ApiClient): Promise<void> {
  await api.post('/auth/sign-out', {}, { timeout: SIGN_OUT_TIMEOUT_MS });
}

export async function fetchCurrentUser(api: ApiClient): Promise<User> {
  return (await api.get<User>('/me')).data;
}

export async function updateCurrentUser(api: ApiClient, fields: ProfileFields): Promise<User> {
  return (await api.patch<User>('/me', fields)).data;
}

export async function deleteCurrentUser(api: ApiClient): Promise<void> {
  await api.delete('/me');
}
