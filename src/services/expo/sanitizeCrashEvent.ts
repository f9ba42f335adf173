import type { ErrorEvent } from '@sentry/react-native';
import { pick } from 'es-toolkit';

const ALLOWED_FIELDS = [
  'type',
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
] as const;

/** Keeps the error's class and stack. Its message is dropped too, because one can quote a name or a trip's text. */
export function sanitizeCrashEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...pick(event, ALLOWED_FIELDS),
    tags: { os: event.tags?.os },
    exception: {
      values: event.exception?.values?.map((exception) =>
        pick(exception, ['type', 'stacktrace', 'mechanism']),
      ),
    },
  };
}
