import { captureException, init } from '@sentry/react-native';
import { noop } from 'es-toolkit';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { CrashReporter } from '../crashReporter';
import { sanitizeCrashEvent } from './sanitizeCrashEvent';

/** Starts Sentry. Without `dsn` nothing is installed or sent. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: noop };

  init({
    dsn,
    release: `branchline@${Constants.expoConfig?.version}`,
    initialScope: { tags: { os: `${Platform.OS} ${Platform.Version}` } },
    // The native SDK adds an installation ID and stores unsent events on disk.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: sanitizeCrashEvent,
  });
  return { reportError: (error) => void captureException(error) };
}
