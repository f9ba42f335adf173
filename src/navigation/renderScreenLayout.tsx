import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';

import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { useDismissActionToastOnMount } from '@/components/feedback/useToast';
import { useToastClearance } from '@/components/feedback/useToastClearance';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useServices } from '@/services/ServicesContext';

function CrashHeader(): ReactElement | null {
  return useNavigation().canGoBack() ? <ScreenHeader title="" /> : null;
}

function ScreenLayout({ children }: { children: ReactElement }): ReactElement {
  const { crashReporter } = useServices();
  useDismissActionToastOnMount();
  useToastClearance(useContext(BottomTabBarHeightContext) ?? 0);
  return (
    <ErrorBoundary onError={crashReporter.reportError} header={<CrashHeader />}>
      {children}
    </ErrorBoundary>
  );
}

/** Confines a render error to its screen, so that the other screens and tabs stay usable. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}
