import { Component, type ReactNode } from 'react';

import { restartApp } from '@/services/installed-app';

import { EmptyState } from './EmptyState';
import { Page } from './Page';
import { Screen } from './Screen';

export function ErrorScreen(): ReactNode {
  return (
    <Screen>
      <Page>
        <EmptyState
          icon="warning-outline"
          title="Something went wrong"
          hint="Everything that you saved is still on this device, and so is a half-typed job or entry."
          action={{ label: 'Restart', onPress: restartApp }}
        />
      </Page>
    </Screen>
  );
}

interface CrashGuardProps {
  /** Shown in place of children that threw. */
  fallback: ReactNode;
  children: ReactNode;
}

export class CrashGuard extends Component<CrashGuardProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? this.props.fallback : this.props.children;
  }
}
