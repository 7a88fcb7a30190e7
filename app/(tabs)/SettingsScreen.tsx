import { RowGroup } from '@/components/_common/layout';
import { Screen } from '@/components/_common/Screen';
import { TabHeader } from '@/components/_common/ScreenHeader';
import { SettingRow } from '@/components/_common/SettingRow';
import { BackupSettingRow } from '@/components/account/BackupSettingRow';
import { SubscriptionSettings } from '@/components/premium/SubscriptionSettings';
import { useOpenSupportSheet } from '@/hooks/useSupportSheet';

export function SettingsScreen() {
  const openSupportSheet = useOpenSupportSheet();
  return (
    <Screen hasTabBar header={<TabHeader title='Settings' />}>
      <SubscriptionSettings />
      <RowGroup>
        <BackupSettingRow />
        <SettingRow
          icon='heart-outline'
          tone='danger'
          title='Get help now'
          onPress={() => openSupportSheet('requested')}
        />
      </RowGroup>
    </Screen>
  );
}
