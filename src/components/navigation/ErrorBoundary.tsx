import { Component, type ReactNode } from 'react';

import { discardOpenColony } from '../../utils/runner/openColony';
import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  errorDetail: string | null;
}

/** Replaces its children with the recovery screen after an uncaught render error, and remounts them on request. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { errorDetail: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { errorDetail: String(error) };
  }

  override componentDidCatch(): void {
    // The open colony may be inconsistent, so it must not overwrite its last save.
    discardOpenColony();
  }

  override render(): ReactNode {
    const { errorDetail } = this.state;
    if (errorDetail === null) return this.props.children;
    return <RecoveryScreen errorDetail={errorDetail} onRestart={() => this.setState({ errorDetail: null })} />;
  }
}
