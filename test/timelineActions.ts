import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildTimeline } from '@/domain/timeline/buildTimeline';

import type { ApiServer } from './apiServer/createApiServer';
import { TRIP_ID } from './factories';
import { listDayTitles } from './planFactories';
import { pressButton } from './renderApp';

export function getStoredTimeline(server: ApiServer) {
  return buildTimeline(server.getSnapshot(TRIP_ID));
}

export function expectStoredDay(server: ApiServer, titles: string[], date?: string) {
  return waitFor(() => expect(listDayTitles(getStoredTimeline(server), date)).toEqual(titles));
}

export async function pressMenuAction(title: string, actionName: string) {
  await pressButton(`Actions for ${title}`);
  await pressButton(actionName);
}

export async function performAccessibilityAction(
  role: 'button' | 'adjustable',
  name: string | RegExp,
  actionName: string,
) {
  const element = await screen.findByRole(role, { name });
  await act(async () => void fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }));
}
