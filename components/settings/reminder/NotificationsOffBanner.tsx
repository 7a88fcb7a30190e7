import { Banner } from '@/components/_common/Banner';
import { useServices } from '@/context/services';

export function NotificationsOffBanner() {
  const { system } = useServices();
  return (
    <Banner
      role='status'
      icon='notifications-off-outline'
      message='Notifications are turned off for Hyssop, so a reminder cannot appear. Allow them in the phone’s settings.'
      actions={[{ label: 'Open settings', onPress: system.openAppSettings }]}
    />
  );
}
