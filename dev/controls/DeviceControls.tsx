import { Column } from '@/components/_common/layout';
import { SectionHeading } from '@/components/_common/SectionHeading';
import { SwitchRow } from '@/components/_common/SwitchRow';
import { deviceState } from '../standIns/deviceState';
import { useStandInState } from '../standIns/standInState';

export function DeviceControls() {
  const state = useStandInState(deviceState);
  return (
    <Column>
      <SectionHeading title='Device' />
      <SwitchRow
        title='Has a passcode'
        isOn={state.hasPasscode}
        onChange={(hasPasscode) => deviceState.update({ hasPasscode })}
      />
      <SwitchRow
        title='Allows notifications'
        subtitle={`Scheduled: ${state.scheduledReminderTimes.join(', ') || 'none'}`}
        isOn={state.allowsNotifications}
        onChange={(allowsNotifications) => deviceState.update({ allowsNotifications })}
      />
    </Column>
  );
}
