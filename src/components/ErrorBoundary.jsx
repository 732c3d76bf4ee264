import { Component } from 'react';

import { CrashView } from './CrashView';

/** Replaces a tree that failed to render with a screen that can mount it again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <CrashView onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
