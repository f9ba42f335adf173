import { readDeviceLocale } from '@/services/expo/deviceLocale';
import type { DeviceLocale } from '@/services/types';

/** A browser does not expose the system's clock setting, so the clock follows its language. */
export function readBrowserLocale(): DeviceLocale {
  const locale = readDeviceLocale();
  const { hour12 } = new Intl.DateTimeFormat(locale.languageTag, { hour: 'numeric' }).resolvedOptions();
  return { ...locale, uses24HourClock: !hour12 };
}
