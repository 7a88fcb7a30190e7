import { useEffect } from 'react';
import { useServices } from '@/context/services';
import { useAccount } from './useAccount';

/** Schedules the stored reminder again at launch: Android drops alarms after a force stop. */
export function useReminderSync(): void {
  const { reminders, crashReporter } = useServices();
  const reminderTime = useAccount().data?.reminderTime;

  useEffect(() => {
    if (reminderTime) reminders.schedule(reminderTime).catch(crashReporter.recordError);
  }, [crashReporter, reminders, reminderTime]);
}
