import { useState } from 'react';
import { Button } from '@/components/_common/Button';
import { Sheet } from '@/components/_common/Sheet';
import { Text } from '@/components/_common/Text';
import { useSetReminder } from '@/hooks/useReminder';
import { REMINDER_CONTENT } from '@/services/reminders/reminders';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { TimePicker } from './TimePicker';

const DEFAULT_TIME = '21:00';

type ReminderSheetProps = { savedTime: string | null; onClose: () => void };

export function ReminderSheet({ savedTime, onClose }: ReminderSheetProps) {
  const [time, setTime] = useState(savedTime ?? DEFAULT_TIME);
  const setReminder = useSetReminder();

  async function saveReminder(reminderTime: string | null) {
    if ((await setReminder.mutateAsync(reminderTime)) === 'saved') onClose();
  }

  const footer = (
    <>
      {setReminder.data === 'permission_denied' && <NotificationsOffBanner />}
      <Button label='Set reminder' onPress={() => saveReminder(time)} />
      {savedTime !== null && (
        <Button label='Turn off' variant='tinted' onPress={() => saveReminder(null)} />
      )}
      <Button label='Cancel' variant='neutral' onPress={onClose} />
    </>
  );

  return (
    <Sheet title='Daily reminder' footer={footer} onClose={onClose}>
      <Text color='secondary'>{`It only ever says “${REMINDER_CONTENT.body}”`}</Text>
      <TimePicker time={time} onChange={setTime} />
    </Sheet>
  );
}
