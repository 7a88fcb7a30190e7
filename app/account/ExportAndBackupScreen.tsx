import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '@/components/_common/Button';
import { ErrorMessage } from '@/components/_common/ErrorMessage';
import { RowGroup } from '@/components/_common/layout';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { SettingRow } from '@/components/_common/SettingRow';
import { BackupStatusCard } from '@/components/account/backup/BackupStatusCard';
import { ExportWarningSheet } from '@/components/account/backup/ExportWarningSheet';
import { NewPassphraseSheet } from '@/components/account/backup/NewPassphraseSheet';
import { ShareOutcome } from '@/components/account/backup/ShareOutcome';
import { ProgressSheet } from '@/components/account/ProgressSheet';
import { useRestoreFlow } from '@/components/account/restore/_hooks/useRestoreFlow';
import { RestoreSheets } from '@/components/account/restore/RestoreSheets';
import { useShareJournalFile, type FileRequest } from '@/hooks/useBackup';
import { useConfirmIdentity } from '@/hooks/useConfirmIdentity';
import { useMergeIntoJournal } from '@/hooks/useRestore';
import { describeTransferError } from '@/services/transfer/describeTransferError';

export function ExportAndBackupScreen() {
  const confirmIdentity = useConfirmIdentity();
  const { sharing, progress } = useShareJournalFile();
  const restoreFlow = useRestoreFlow(useMergeIntoJournal());
  const scrollRef = useRef<ScrollView>(null);
  const [openSheet, setOpenSheet] = useState<FileRequest['kind'] | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function shareFile(request: FileRequest) {
    if (!(await confirmIdentity())) return;
    closeSheet();
    // The outcome appears at the top.
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    sharing.mutate(request);
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title='Export and backup' />}
      footer={<Button label='Make a backup' onPress={() => setOpenSheet('backup')} />}>
      <ErrorMessage
        message={sharing.error && `Your writing is safe. ${describeTransferError(sharing.error)}`}
      />
      {sharing.data && <ShareOutcome file={sharing.data} />}
      <BackupStatusCard />
      <RowGroup>
        <SettingRow
          icon='refresh-outline'
          title='Restore from a file'
          subtitle='A backup or an export'
          onPress={restoreFlow.pickFile}
        />
        <SettingRow
          icon='document-text-outline'
          tone='neutral'
          title='Export my data'
          subtitle='A readable JSON file, not encrypted'
          onPress={() => setOpenSheet('export')}
        />
      </RowGroup>

      {openSheet === 'backup' && (
        <NewPassphraseSheet
          onSubmit={(passphrase) => shareFile({ kind: 'backup', passphrase })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'export' && (
        <ExportWarningSheet onConfirm={() => shareFile({ kind: 'export' })} onClose={closeSheet} />
      )}
      {sharing.isPending && (
        <ProgressSheet title={`Preparing your ${sharing.variables.kind}`} fraction={progress} />
      )}
      <RestoreSheets flow={restoreFlow} destination='journal' />
    </Screen>
  );
}
