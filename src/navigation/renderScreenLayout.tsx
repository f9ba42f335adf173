import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';

import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { useDismissActionToastOnMount } from '@/components/feedback/useToast';
import { useToastClearance } from '@/components/feedback/useToastClearance';
import { useServices } from '@/services/ServicesContext';

function ScreenLayout({ children }: { children: ReactElement }): ReactElement {
  const { crashReporter } = useServices();
  useDismissActionToastOnMount();
  useToastClearance(useContext(BottomTabBarHeightContext) ?? 0);
  return <ErrorBoundary onError={crashReporter.reportError}>{children}</ErrorBoundary>;
}

/** Confines a render error to its screen, so that the other screens and tabs stay usable. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}
