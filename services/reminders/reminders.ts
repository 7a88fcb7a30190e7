/** It shows on the phone's lock screen, so it says nothing about what the app is for. */
export const REMINDER_CONTENT = {
  title: 'Hyssop',
  body: 'A quiet moment, whenever you are ready.',
};

export type Reminders = {
  hasPermission(): Promise<boolean>;
  /** Asks the user if the system still allows asking. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Schedules the daily reminder at a local "HH:mm", replacing any existing one. */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
};
