import { useAccount } from './useAccount';
import { useAuthenticate } from './useAuthenticate';

/** With the lock on, asks the user to authenticate again. Resolves to whether to go ahead. */
export function useConfirmIdentity(): () => Promise<boolean> {
  const { data: account } = useAccount();
  const authenticate = useAuthenticate();
  return async () => {
    if (!account?.lockEnabled) return true;
    // A phone whose passcode was removed must not cut its owner off from their data.
    return (await authenticate.mutateAsync('Confirm that it is you')) !== 'rejected';
  };
}
