import { Button } from '@/components/_common/Button';
import { ErrorMessage } from '@/components/_common/ErrorMessage';
import { NoticeScreen } from '@/components/startup/NoticeScreen';
import { useConfirmIdentity } from '@/hooks/useConfirmIdentity';
import { describeError } from '@/services/describeError';

type UnfinishedDeletionProps = {
  error: Error | null;
  onFinish: () => void;
  onKeep: () => Promise<void>;
};

export function UnfinishedDeletion({ error, onFinish, onKeep }: UnfinishedDeletionProps) {
  const confirmIdentity = useConfirmIdentity();

  async function finishDeleting() {
    if (await confirmIdentity()) onFinish();
  }

  return (
    <NoticeScreen
      icon='trash-outline'
      tone='warning'
      title='Deletion did not finish'
      message='Your journal is still on this phone, untouched. Prayers that you shared may already have left the wall. You can finish deleting everything, or keep the journal.'
      footer={
        <>
          <ErrorMessage message={error && describeError(error)} />
          <Button label='Finish deleting' variant='danger' onPress={finishDeleting} />
          <Button label='Keep my journal' variant='neutral' onPress={onKeep} />
        </>
      }
    />
  );
}
