import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices } from '@/context/services';
import { RecoveryScreen } from './RecoveryScreen';

export function CrashBoundary({ children }: PropsWithChildren) {
  const { crashReporter, system } = useServices();

  function handleError(error: unknown) {
    crashReporter.recordError(error);
    // After a crash at launch the splash screen would still cover the recovery screen.
    system.hideSplashScreen();
  }

  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}
