import type { ReactElement } from 'react';

import { NETWORK_ERROR_CODE } from '@/api/ApiError';
import { Banner } from '@/components/feedback/Banner';

import { describeFailure } from './describeFailure';

/** Explains ahead of a request why it would fail with `code`. */
export function FailureBanner({ code }: { code: string }): ReactElement {
  const { title, message } = describeFailure(code);
  const icon = code === NETWORK_ERROR_CODE ? 'cloud-off-outline' : 'information-outline';
  return <Banner tone="warning" icon={icon} title={title} message={message} />;
}
