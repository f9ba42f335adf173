import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { MS_PER_MINUTE } from '@/domain/time/calendarDates';
import { getToday } from '@/domain/time/localTimes';
import { useServices } from '@/services/ServicesContext';

const CLOCK_POLL_INTERVAL_MS = 10_000;

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Returns the start of the current minute in epoch milliseconds, and re-renders when it changes. */
export function useNowMs(): number {
  const { getNowMs } = useServices();
  return useSyncExternalStore(subscribeToClock, () => Math.floor(getNowMs() / MS_PER_MINUTE) * MS_PER_MINUTE);
}

/** Returns the current date in `timeZone` (by default the device's), and re-renders when it changes. */
export function useToday(timeZone?: string): string {
  const { getNowMs, locale } = useServices();
  return useSyncExternalStore(subscribeToClock, () => getToday(getNowMs(), timeZone ?? locale.timeZone));
}
