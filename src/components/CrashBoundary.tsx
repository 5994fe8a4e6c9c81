import { Component, type PropsWithChildren, type ReactNode } from 'react';
import type { Services } from '@/services/types';
import { CrashFallback } from './CrashFallback';

type CrashBoundaryProps = PropsWithChildren<{ services: Services }>;

/** Replaces the app with a screen that can still dial when rendering throws. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <CrashFallback
        services={this.props.services}
        onRestart={() => this.setState({ hasError: false })}
      />
    );
  }
}
