import { Component, type ReactNode } from 'react';
import { getPlatform } from '../platform';

interface ErrorBoundaryProps {
  renderFallback(error: unknown, retry: () => void): ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  error?: unknown;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = {};

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { error };
  }

  componentDidCatch(error: unknown): void {
    getPlatform().reportError(error);
  }

  render(): ReactNode {
    const { error } = this.state;
    if (error === undefined) return this.props.children;
    return this.props.renderFallback(error, () => this.setState({ error: undefined }));
  }
}
