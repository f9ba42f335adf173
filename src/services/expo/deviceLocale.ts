import { isEqual } from 'es-toolkit';
import { getCalendars, getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { DeviceLocale } from '../types';

export function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    regionCode,
    currencyCode,
    timeZone: timeZone ?? 'UTC',
    uses24HourClock: uses24hourClock ?? true,
  };
}

/** Reads the locale again on each return to the foreground, because a traveller's phone changes its zone. */
export function useDeviceLocale(): DeviceLocale {
  const [locale, setLocale] = useState(readDeviceLocale);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      const nextLocale = readDeviceLocale();
      setLocale((currentLocale) => (isEqual(currentLocale, nextLocale) ? currentLocale : nextLocale));
    });
    return () => subscription.remove();
  }, []);
  return locale;
}
