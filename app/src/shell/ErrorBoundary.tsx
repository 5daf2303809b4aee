import { Component, type ReactElement, type ReactNode } from 'react';
import { GateScreen } from '../features/security/GateScreen';
import type { CrashReporter } from '../ports/crashReporter';
import { useSessionManager } from '../session/SessionContext';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

function CrashScreen({ onLeave }: { onLeave: () => void }): ReactElement {
  const sessionManager = useSessionManager();
  function restartApp(): void {
    void sessionManager.restoreSession();
    onLeave();
  }
  return (
    <GateScreen
      title="Something went wrong"
      text="Handrail ran into a problem. Restart it to carry on."
      action={{ label: 'Restart', onPress: restartApp }}
      onSignOut={onLeave}
    />
  );
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onLeave={() => this.setState({ hasError: false })} />;
  }
}
