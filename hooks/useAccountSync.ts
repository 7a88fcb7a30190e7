import { useEffect } from 'react';
import { useServices } from '@/context/services';
import { maintainSession } from '@/services/account/maintainSession';
import { useAccount, useUpdateAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';
import { useRegionCode } from './useRegion';

/** Keeps the user signed in and the Account record current. */
export function useAccountSync(): void {
  const { backend } = useServices();
  const { data: account } = useAccount();
  const { mutate: updateAccount } = useUpdateAccount();
  const isOnline = useIsOnline();
  const regionCode = useRegionCode();
  const storedUid = account?.uid;
  const storedRegionCode = account?.regionCode;

  useEffect(() => {
    if (!isOnline) return;
    return maintainSession(backend, (uid) => {
      if (uid !== storedUid) updateAccount({ uid });
    });
  }, [backend, isOnline, storedUid, updateAccount]);

  useEffect(() => {
    if (regionCode !== storedRegionCode) updateAccount({ regionCode });
  }, [regionCode, storedRegionCode, updateAccount]);
}
