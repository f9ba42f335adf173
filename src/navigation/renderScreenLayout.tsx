import type { ReactElement } from 'react';

import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';

/** Confines a render error to its screen, so that the other screens and tabs stay usable. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}
