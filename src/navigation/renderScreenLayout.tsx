import type { ReactElement } from 'react';

import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { useServices } from '@/services/ServicesContext';

function ScreenErrorBoundary({ children }: { children: ReactElement }): ReactElement {
  const { crashReporter } = useServices();
  return <ErrorBoundary onError={crashReporter.reportError}>{children}</ErrorBoundary>;
}

/** Confines a render error to its screen, so that the other screens and tabs stay usable. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
