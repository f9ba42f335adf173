import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';

import { describeFailure } from './describeFailure';

/** Explains ahead of a request why it would fail with `code`. */
export function FailureBanner({ code }: { code: string }): ReactElement {
  const { title, message } = describeFailure(code);
  return <Banner tone="warning" icon="information-outline" title={title} message={message} />;
}
