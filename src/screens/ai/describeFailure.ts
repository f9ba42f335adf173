import { NETWORK_ERROR_CODE } from '@/api/ApiError';
import { getErrorCodeMessage } from '@/api/errorMessage';
import type { IllustrationName } from '@/components/feedback/Illustration';
import { i18n } from '@/i18n/i18n';

/** The failures that repeating the request cannot fix. Each has a title of its own. */
const illustrationByPermanentCode = {
  ai_unavailable: 'ai',
  ai_search_unavailable: 'search',
  ai_daily_limit: 'ai',
  ai_job_not_found: 'search',
  ai_target_changed: 'decisions',
  ai_no_target: 'timeline',
  ai_target_free: 'budget',
  ai_target_unpriced: 'budget',
  ai_target_too_short: 'timeline',
  ai_target_too_large: 'timeline',
  too_many_options: 'decisions',
} satisfies Record<string, IllustrationName>;

interface FailureDescription {
  /** Undefined if the caller's general title applies. */
  title?: string;
  message: string;
  illustration: IllustrationName;
  isRetryable: boolean;
}

function isPermanentCode(code: string): code is keyof typeof illustrationByPermanentCode {
  return code in illustrationByPermanentCode;
}

/** @param code the error code of a request or of a failed job */
export function describeFailure(code: string): FailureDescription {
  const message = getErrorCodeMessage(code);
  if (isPermanentCode(code)) {
    return {
      title: i18n.t(`ai:failureTitles.${code}`),
      message,
      illustration: illustrationByPermanentCode[code],
      isRetryable: false,
    };
  }
  if (code === NETWORK_ERROR_CODE) {
    return {
      title: i18n.t('common:offline'),
      message: i18n.t('ai:needsConnection'),
      illustration: 'offline',
      isRetryable: true,
    };
  }
  return { message, illustration: 'error', isRetryable: true };
}
