import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';

import { ErrorState } from './ErrorState';

interface ErrorBoundaryProps {
  onError: (error: Error) => void;
  /** Shown only above the error. */
  header?: ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` with a screen that offers Retry if rendering them throws. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        {this.props.header}
        <CrashState onRetry={() => this.setState({ hasError: false })} />
      </Screen>
    );
  }
}

function CrashState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return <ErrorState title={t('states.crash.title')} message={t('states.crash.message')} onRetry={onRetry} />;
}
