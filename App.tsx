import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { RootNavigator } from '@/app/navigation/RootNavigator';
import { DoubleTapGuard } from '@/components/_common/DoubleTapGuard';
import { CrashBoundary } from '@/components/recovery/CrashBoundary';
import { DeletionGate } from '@/components/startup/DeletionGate';
import { JournalGate } from '@/components/startup/JournalGate';
import { createQueryClient } from '@/context/queryClient';
import { ServicesContext } from '@/context/services';
import { AppThemeProvider } from '@/context/theme/AppThemeProvider';
import { createStore } from '@/redux/store';
import { createSuspendableBackend } from '@/services/account/suspendableBackend';
import type { Adapters } from '@/services/adapters';
import { createBackend, type Backend } from '@/services/backend/backend';

export function App({ adapters }: { adapters: Adapters }) {
  const [backend] = useState(() => createBackend(adapters.firebase, adapters.network));
  const [erasureCount, setErasureCount] = useState(0);

  useEffect(() => {
    // An export stays cached for the app that receives it. The next launch or export retries.
    adapters.fileExchange.deleteAllFiles().catch(() => undefined);
  }, [adapters]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DoubleTapGuard>
        <AccountScope
          key={erasureCount}
          adapters={adapters}
          backend={backend}
          onErased={() => setErasureCount(erasureCount + 1)}
        />
      </DoubleTapGuard>
    </SafeAreaProvider>
  );
}

type AccountScopeProps = { adapters: Adapters; backend: Backend; onErased: () => void };

/** Owns all in-memory state of one account, so remounting it after a deletion resets all of it. */
function AccountScope({ adapters, backend, onErased }: AccountScopeProps) {
  const [queryClient] = useState(createQueryClient);
  const [store] = useState(() => createStore(adapters.keyValueStore));
  const [services] = useState(() => ({ ...adapters, backend: createSuspendableBackend(backend) }));

  function handleErased() {
    queryClient.clear();
    onErased();
  }

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <StoreProvider store={store}>
          <AppThemeProvider>
            <CrashBoundary>
              <JournalGate>
                <DeletionGate backend={services.backend} onErased={handleErased}>
                  <RootNavigator />
                </DeletionGate>
              </JournalGate>
            </CrashBoundary>
          </AppThemeProvider>
        </StoreProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
