import { createLaunchEvents } from './createLaunchEvents';

export function createFakeAppLinks() {
  const { emit: openUrl, subscribe } = createLaunchEvents<string>();
  return { openUrl, subscribe, shareMessage: jest.fn(async (_message: string) => true) };
}
