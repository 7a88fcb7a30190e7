import type { Reminders } from '@/services/reminders/reminders';

export const reminders: Reminders = {};
