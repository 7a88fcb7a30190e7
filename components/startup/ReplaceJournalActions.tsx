import { useState } from 'react';
import { Button } from '@/components/_common/Button';
import { ConfirmSheet } from '@/components/_common/ConfirmSheet';
import { useRestoreFlow } from '@/components/account/restore/_hooks/useRestoreFlow';
import { RestoreSheets } from '@/components/account/restore/RestoreSheets';
import { useReplaceJournal } from '@/hooks/useRestore';

type ReplaceJournalActionsProps = {
  restoreVariant: 'primary' | 'tinted';
  onRestored: () => Promise<void>;
  onStartFresh: () => Promise<void>;
};

/** The two ways on from a journal that can never be opened. */
export function ReplaceJournalActions({
  restoreVariant,
  onRestored,
  onStartFresh,
}: ReplaceJournalActionsProps) {
  const restoreFlow = useRestoreFlow(useReplaceJournal());
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label='Restore from a file'
        variant={restoreVariant}
        isLoading={restoreFlow.picking.isPending}
        onPress={restoreFlow.pickFile}
      />
      <Button label='Start fresh' variant='neutral' onPress={() => setIsConfirming(true)} />
      <RestoreSheets flow={restoreFlow} destination='unreadableJournal' onDone={onRestored} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title='Erase the old journal?'
          message='The journal that cannot be opened is erased for good, and you begin with an empty one.'
          confirmLabel='Erase and start fresh'
          onConfirm={onStartFresh}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
