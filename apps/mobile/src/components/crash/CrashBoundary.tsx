import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { AppearanceProvider } from '../../state/AppearanceContext';
import type { CrashReporter } from '../../types/adapters';
import { CrashView } from './CrashView';

type Props = { crashReporter: CrashReporter; children: ReactNode };

type State = { hasError: boolean };

/**
 * Reports a render error and offers to mount `children` again. It must be the outermost component:
 * React Native turns an uncaught render error into a native crash, whose report includes the error's message.
 */
export class CrashBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
    // After an error during startup, the splash screen would cover the retry button.
    SplashScreen.hide();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <AppearanceProvider>
        <CrashView onRetry={() => this.setState({ hasError: false })} />
      </AppearanceProvider>
    );
  }
}
