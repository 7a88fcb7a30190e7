import type { Reminders } from '@/services/reminders/reminders';
import { deviceState } from './deviceState';

const readPermission = async () => deviceState.get().allowsNotifications;

/** Records the scheduled time and shows no notification. */
export const reminders: Reminders = {
  hasPermission: readPermission,
  requestPermission: readPermission,
  schedule: async (time) => deviceState.update({ scheduledReminderTimes: [time] }),
  cancel: async () => deviceState.update({ scheduledReminderTimes: [] }),
};
