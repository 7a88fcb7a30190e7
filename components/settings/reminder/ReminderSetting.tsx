import { useState } from 'react';
import { SettingRow } from '@/components/_common/SettingRow';
import { useServices } from '@/context/services';
import { formatTimeOfDay } from '@/core/time/timeOfDay';
import { useAccount } from '@/hooks/useAccount';
import { useDeviceQuery } from '@/hooks/useDeviceQuery';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { ReminderSheet } from './ReminderSheet';

export function ReminderSetting() {
  const { reminders } = useServices();
  const reminderTime = useAccount().data?.reminderTime ?? null;
  const hasPermission = useDeviceQuery('canNotify', reminders.hasPermission);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SettingRow
        icon='notifications-outline'
        tone='warning'
        title='Daily reminder'
        subtitle={reminderTime ? formatTimeOfDay(reminderTime) : 'Off'}
        onPress={() => setIsOpen(true)}
      />
      {reminderTime !== null && hasPermission === false && <NotificationsOffBanner />}
      {isOpen && <ReminderSheet savedTime={reminderTime} onClose={() => setIsOpen(false)} />}
    </>
  );
}
