import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/context/services';
import { useAppDispatch } from '@/redux/hooks';
import { lockActions } from '@/redux/lockSlice';
import { readClock } from '@/services/lock/readClock';
import { useWithoutLocking } from './useWithoutLocking';

type AuthenticationResult = 'confirmed' | 'rejected' | 'unavailable';

/** Shows the system prompt with the given message, and unlocks the app on success. */
export function useAuthenticate() {
  const { authenticator } = useServices();
  const dispatch = useAppDispatch();
  const runWithoutLocking = useWithoutLocking();

  return useMutation({
    async mutationFn(promptMessage: string): Promise<AuthenticationResult> {
      if (!(await authenticator.isAvailable())) return 'unavailable';
      if (!(await runWithoutLocking(() => authenticator.authenticate(promptMessage))))
        return 'rejected';
      dispatch(lockActions.unlock(readClock()));
      return 'confirmed';
    },
  });
}
