import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/context/services';
import { useEntitlement } from './useEntitlement';
import { useNow } from './useNow';
import { useInvalidateEntitlement, useStoreSubscription } from './useStoreSubscription';

// A long timer overflows, and pauses in the background, so one is set only shortly before expiry.
const MAX_EXPIRY_TIMEOUT_MS = 120_000;

/** Keeps the entitlement current: at launch, in the foreground, on a store change and at expiry. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const { data: entitlement } = useEntitlement();
  const invalidateEntitlement = useInvalidateEntitlement();
  const now = useNow();
  const expiresAt = entitlement?.isActive ? entitlement.expiresAt : null;
  useStoreSubscription();

  useEffect(
    () => billing?.addChangeListener?.(invalidateEntitlement),
    [billing, invalidateEntitlement]
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void invalidateEntitlement();
    });
    return () => subscription.remove();
  }, [invalidateEntitlement]);

  useEffect(() => {
    if (expiresAt === null || expiresAt - now > MAX_EXPIRY_TIMEOUT_MS) return;
    const timer = setTimeout(invalidateEntitlement, expiresAt - Date.now() + 1);
    return () => clearTimeout(timer);
  }, [expiresAt, now, invalidateEntitlement]);
}
