import { Button } from '@/components/_common/Button';
import { RepairJournalAction } from '@/components/recovery/RepairJournalAction';
import type { DatabaseErrorCode } from '@/services/database/DatabaseError';
import { NoticeScreen } from './NoticeScreen';
import { OPEN_FAILURES } from './openFailures';
import { ReplaceJournalActions } from './ReplaceJournalActions';

type JournalUnavailableProps = {
  errorCode: DatabaseErrorCode;
  onRetry: () => Promise<void>;
  onStartFresh: () => Promise<void>;
};

export function JournalUnavailable({ errorCode, onRetry, onStartFresh }: JournalUnavailableProps) {
  const { title, message, canReplace } = OPEN_FAILURES[errorCode];
  const canRepair = errorCode === 'corrupt';
  const footer = (
    <>
      {canRepair && <RepairJournalAction onRepaired={onRetry} />}
      {canReplace && (
        <ReplaceJournalActions
          restoreVariant={canRepair ? 'tinted' : 'primary'}
          onRestored={onRetry}
          onStartFresh={onStartFresh}
        />
      )}
      <Button label='Retry' variant={canReplace ? 'neutral' : 'primary'} onPress={onRetry} />
    </>
  );

  return (
    <NoticeScreen
      icon='key-outline'
      tone='warning'
      title={title}
      message={message}
      footer={footer}
    />
  );
}
