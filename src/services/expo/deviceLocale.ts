import { getCalendars, getLocales } from 'expo-localization';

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
