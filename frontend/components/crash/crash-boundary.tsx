import { Component, type ReactNode } from 'react';
import { reportCrash } from '@/services/crash-reports';
import { RecoveryScreen } from './recovery-screen';

interface CrashState {
  hasCrashed: boolean;
}

export class CrashBoundary extends Component<{ children: ReactNode }, CrashState> {
  override state: CrashState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashState {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    void reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <RecoveryScreen onRecovered={() => this.setState({ hasCrashed: false })} />;
  }
}
