import { i18n } from '@/i18n/i18n';
import type errorMessages from '@/i18n/locales/en/errors.json';

import { getErrorCode } from './ApiError';

function isTranslatedCode(code: string): code is keyof typeof errorMessages {
  return i18n.exists(code, { ns: 'errors' });
}

export function getErrorCodeMessage(code: string): string {
  return i18n.t(isTranslatedCode(code) ? code : 'unknown', { ns: 'errors' });
}

/** Returns the message that the user reads for `error`. It never holds the error's own text. */
export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(getErrorCode(error));
}
