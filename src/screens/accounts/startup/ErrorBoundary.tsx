import { Component, type ReactNode } from 'react';

import { EmptyState, ScreenFrame } from '../../../components';
import { reportError } from '../../../services/errorReporting';

/** Replaces the app after a render error. Restarting remounts it; unsent logs are on disk. */
export class ErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    reportError('render', error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenFrame isHeaderless>
        <EmptyState
          icon="leaf"
          title="Something went wrong"
          message="Everything you've logged is safe."
          action={{ label: 'Restart Sorrel', onPress: () => this.setState({ hasError: false }) }}
        />
      </ScreenFrame>
    );
  }
}
