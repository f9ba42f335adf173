import type { ReactElement } from 'react';

import { ScreenHeader, type ScreenHeaderProps } from '@/components/layout/ScreenHeader';

import { SyncBanner } from './SyncBanner';

export function SyncStatusHeader(props: ScreenHeaderProps): ReactElement {
  return (
    <>
      <ScreenHeader {...props} />
      <SyncBanner />
    </>
  );
}
