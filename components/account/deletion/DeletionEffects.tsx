import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/_common/Banner';
import { RowGroup } from '@/components/_common/layout';
import { SettingRow } from '@/components/_common/SettingRow';
import { Text } from '@/components/_common/Text';

export function DeletionEffects() {
  const navigation = useNavigation();
  return (
    <>
      <Banner
        icon='card-outline'
        message='Deleting does not end a subscription. If you have one, it must be cancelled in the App Store or Google Play.'
      />
      <Text color='secondary'>This erases everything below for good. It cannot be undone.</Text>
      <RowGroup>
        <SettingRow
          icon='phone-portrait-outline'
          tone='danger'
          title='On this phone'
          subtitle='Your entries, reflections, check-ins, notes, settings and reminder'
        />
        <SettingRow
          icon='cloud-outline'
          tone='danger'
          title='On the server'
          subtitle='Your anonymous account, the prayers you shared, and which ones you prayed for or reported'
        />
      </RowGroup>
      <Banner
        tone='primary'
        icon='download-outline'
        message='Backups and exports that you saved elsewhere are not erased.'
        actions={[
          { label: 'Make a backup first', onPress: () => navigation.navigate('ExportAndBackup') },
        ]}
      />
    </>
  );
}
