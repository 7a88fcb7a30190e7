import { useServices } from '@/context/services';
import { updateAccount } from '@/services/account/accountStore';
import { queryKeys } from './queryKeys';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useWithoutLocking } from './useWithoutLocking';

/** Takes "HH:mm", or null to turn the reminder off. */
export function useSetReminder() {
  const { reminders } = useServices();
  const runWithoutLocking = useWithoutLocking();

  return useDatabaseMutation(
    async (database, reminderTime: string | null) => {
      if (reminderTime === null) await reminders.cancel();
      else if (await runWithoutLocking(reminders.requestPermission))
        await reminders.schedule(reminderTime);
      else return 'permission_denied';
      await updateAccount(database, { reminderTime });
      return 'saved';
    },
    [queryKeys.account, queryKeys.device]
  );
}
