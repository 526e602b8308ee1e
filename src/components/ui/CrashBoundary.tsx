import { Component, type ReactNode } from 'react';
import { CrashMessage } from './CrashMessage';

interface CrashBoundaryProps {
  children: ReactNode;
}

/** The error boundary. Retry mounts `children` again. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashMessage onRetry={() => this.setState({ hasError: false })} />;
  }
}
