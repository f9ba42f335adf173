import axios from 'axios';

import type { Session } from '@/api/types';
import type { DeviceServices } from '@/services/types';

/** The accounts that server/dev creates. */
export const TEST_LOGINS = [
  { email: 'mia@example.com', name: 'Mia', description: 'Owns the sample trips' },
  { email: 'jonas@example.com', name: 'Jonas', description: 'Shares Mia’s Kyoto trip' },
  { email: 'new@example.com', name: 'Empty account', description: 'No trips yet' },
];

/** Returns the last code that the dev server mailed to `email`. */
export async function fetchSignInCode(apiUrl: string, email: string): Promise<string> {
  const response = await axios.get<{ code: string }>(`${apiUrl}/dev/sign-in-code`, { params: { email } });
  return response.data.code;
}

/** Signs in through the real routes of the dev server at `apiUrl`. */
export async function createTestSession(
  apiUrl: string,
  email: string,
  platform: DeviceServices['platform'],
): Promise<Session> {
  await axios.post(`${apiUrl}/auth/request-code`, { email });
  const code = await fetchSignInCode(apiUrl, email);
  const response = await axios.post<Session>(`${apiUrl}/auth/verify`, { email, code, platform });
  return response.data;
}
