import type { ReactElement } from 'react';

import { NETWORK_ERROR_CODE } from '@/api/ApiError';
import { Banner } from '@/components/feedback/Banner';

import { describeFailure } from './describeFailure';

/** Explains ahead of a request why it would fail with `code`. */
export function FailureBanner({ code }: { code: string }): ReactElement {
  const { title, message } = describeFailure(code);
  // The screen's bar or the sheet's button already says "Offline".
  if (code === NETWORK_ERROR_CODE)
    return <Banner tone="warning" icon="cloud-off-outline" message={message} />;
  return <Banner tone="warning" icon="information-outline" title={title} message={message} />;
}
