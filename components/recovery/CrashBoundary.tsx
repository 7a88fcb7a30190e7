import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Fill } from '@/components/_common/layout';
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
    // The one landmark, because this is the only view around both the app and RecoveryScreen.
    <Fill role='main'>
      <ErrorBoundary FallbackComponent={RecoveryScreen} onError={handleError}>
        {children}
      </ErrorBoundary>
    </Fill>
  );
}
