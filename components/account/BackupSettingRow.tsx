import { useNavigation } from '@react-navigation/native';
import { SettingRow } from '@/components/_common/SettingRow';
import { useLastBackup } from '@/hooks/useBackup';

export function BackupSettingRow() {
  const navigation = useNavigation();
  return (
    <SettingRow
      icon='download-outline'
      tone='success'
      title='Export and backup'
      subtitle={useLastBackup()?.label}
      onPress={() => navigation.navigate('ExportAndBackup')}
    />
  );
}
