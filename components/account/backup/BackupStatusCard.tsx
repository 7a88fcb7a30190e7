import { IconBadge } from '@/components/_common/IconBadge';
import { Card } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { useLastBackup } from '@/hooks/useBackup';

export function BackupStatusCard() {
  const lastBackup = useLastBackup();
  return (
    <Card $gap='list'>
      <IconBadge
        icon={lastBackup?.hasBackup ? 'shield-checkmark-outline' : 'shield-outline'}
        tone={lastBackup?.hasBackup ? 'success' : 'warning'}
        size={56}
      />
      <Text role='heading' variant='bodyStrong'>
        {lastBackup?.label ?? 'Backup'}
      </Text>
      <Text color='secondary'>
        Your journal is stored only on this phone. Without a backup, a new phone or a reinstall
        loses it.
      </Text>
      <Text color='secondary'>
        A backup is one encrypted file that opens only with a passphrase you choose. Keep it
        somewhere other than this phone.
      </Text>
    </Card>
  );
}
