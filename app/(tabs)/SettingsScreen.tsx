import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { RowGroup } from '@/components/_common/layout';
import { Screen } from '@/components/_common/Screen';
import { TabHeader } from '@/components/_common/ScreenHeader';
import { SettingRow } from '@/components/_common/SettingRow';
import { Text } from '@/components/_common/Text';
import { BackupSettingRow } from '@/components/account/BackupSettingRow';
import { SubscriptionSettings } from '@/components/premium/SubscriptionSettings';
import { GeneralSettings } from '@/components/settings/GeneralSettings';
import { LockSettings } from '@/components/settings/LockSettings';
import { useServices } from '@/context/services';
import { useOpenSupportSheet } from '@/hooks/useSupportSheet';

export function SettingsScreen() {
  const navigation = useNavigation();
  const { appInfo } = useServices();
  const openSupportSheet = useOpenSupportSheet();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen hasTabBar scrollRef={scrollRef} header={<TabHeader title='Settings' />}>
      <LockSettings />
      <GeneralSettings />
      <SubscriptionSettings />
      <RowGroup>
        <BackupSettingRow />
        <SettingRow
          icon='heart-outline'
          tone='danger'
          title='Get help now'
          onPress={() => openSupportSheet('requested')}
        />
        <SettingRow
          icon='information-circle-outline'
          tone='neutral'
          title='Disclaimers and privacy'
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      <RowGroup>
        <SettingRow
          icon='trash-outline'
          tone='danger'
          title='Delete account'
          titleColor='danger'
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <Text variant='footnote' color='secondary' align='center'>
        {`Hyssop ${appInfo.version}`}
      </Text>
    </Screen>
  );
}
