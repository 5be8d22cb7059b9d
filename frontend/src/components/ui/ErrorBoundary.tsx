import { Component, type ReactNode } from 'react';

import { FailureView } from './StatusViews';

/** Replaces a subtree that failed to render with a way to render it again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureView
        title="Something went wrong"
        message="This screen could not be shown. Everything you saved is still on this device."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
