import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/_common/Banner';
import { useBackupOffer } from '@/hooks/useBackup';

/** Appears after the fifth entry, and never again once it is answered. */
export function BackupOffer() {
  const navigation = useNavigation();
  const { isOffered, dismissOffer } = useBackupOffer();

  function acceptOffer() {
    navigation.navigate('ExportAndBackup');
    return dismissOffer();
  }

  if (!isOffered) return null;
  return (
    <Banner
      tone='primary'
      icon='shield-checkmark-outline'
      message='Your journal is only on this phone. Without a backup, a new phone or a reinstall loses it.'
      actions={[
        { label: 'Make a backup', onPress: acceptOffer },
        { label: 'No thanks', onPress: dismissOffer },
      ]}
    />
  );
}
