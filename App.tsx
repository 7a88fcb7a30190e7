import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { RootNavigator } from '@/app/navigation/RootNavigator';
import { CrashBoundary } from '@/components/recovery/CrashBoundary';
import { LockGate } from '@/components/lock/LockGate';
import { JournalGate } from '@/components/startup/JournalGate';
import { createQueryClient } from '@/context/queryClient';
import { ServicesContext } from '@/context/services';
import { AppThemeProvider } from '@/context/theme/AppThemeProvider';
import { StoreProvider } from '@/redux/StoreProvider';
import type { Adapters } from '@/services/adapters';
import { createBackend } from '@/services/backend/backend';

export function App({ adapters }: { adapters: Adapters }) {
  const [queryClient] = useState(createQueryClient);
  const [services] = useState(() => ({
    ...adapters,
    backend: createBackend(adapters.firebase, adapters.network),
  }));

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StoreProvider>
            <AppThemeProvider>
              <CrashBoundary>
                <JournalGate>
                  <LockGate>
                    <RootNavigator />
                  </LockGate>
                </JournalGate>
              </CrashBoundary>
            </AppThemeProvider>
          </StoreProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
