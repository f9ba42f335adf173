import { act, renderHook } from '@testing-library/react-native';
import { getCalendars, type Calendar } from 'expo-localization';
import { AppState } from 'react-native';

import { useDeviceLocale } from './deviceLocale';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: jest.fn(),
}));

function setTimeZone(timeZone: string) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone } as Calendar]);
}

function enterForeground() {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  act(() => listener('active'));
}

beforeEach(() => setTimeZone('Europe/Berlin'));

it('returns the new zone after a return to the foreground', () => {
  const { result } = renderHook(useDeviceLocale);

  setTimeZone('Asia/Tokyo');
  enterForeground();

  expect(result.current.timeZone).toBe('Asia/Tokyo');
});

it('returns the same object while the locale is unchanged', () => {
  const { result } = renderHook(useDeviceLocale);
  const initialLocale = result.current;

  enterForeground();

  expect(result.current).toBe(initialLocale);
});
