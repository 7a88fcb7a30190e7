import { useEffect } from 'react';
import { useServices } from '@/context/services';
import { useAccount } from './useAccount';

/**
 * Makes the system match the account at launch. Android drops alarms after a force stop, and a
 * reminder can outlive the journal that set it.
 */
export function useReminderSync(): void {
  const { reminders, crashReporter } = useServices();
  const reminderTime = useAccount().data?.reminderTime;

  useEffect(() => {
    const update = reminderTime ? reminders.schedule(reminderTime) : reminders.cancel();
    update.catch(crashReporter.recordError);
  }, [crashReporter, reminders, reminderTime]);
}
