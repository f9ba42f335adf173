import type { ReactElement } from 'react';

import { useTheme } from '@/theme/useTheme';

import { CoverScene } from './CoverScene';
import { selectCover, type CoverSubject } from './selectCover';

export function TripCoverScene({ trip }: { trip: CoverSubject }): ReactElement {
  const { isDark } = useTheme();
  return <CoverScene {...selectCover(trip, isDark)} />;
}
