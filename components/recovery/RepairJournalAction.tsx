import { useMutation } from '@tanstack/react-query';
import { Button } from '@/components/_common/Button';
import { ConfirmSheet } from '@/components/_common/ConfirmSheet';
import { ErrorMessage } from '@/components/_common/ErrorMessage';
import { useServices } from '@/context/services';
import { formatCount } from '@/core/text/count';
import { getDatabaseErrorCode } from '@/services/database/DatabaseError';
import { describeError } from '@/services/describeError';
import { rebuildJournal } from '@/services/repair/rebuildJournal';
import { salvageRows } from '@/services/repair/salvageRows';

/** Reads what is left of a corrupt journal, and replaces the file only after confirmation. */
export function RepairJournalAction({ onRepaired }: { onRepaired: () => Promise<void> }) {
  const services = useServices();
  const salvage = useMutation({ mutationFn: () => salvageRows(services) });
  const rows = salvage.data;

  if (getDatabaseErrorCode(salvage.error) === 'corrupt') {
    return <ErrorMessage message='Nothing in this file can be read. It has not been changed.' />;
  }
  return (
    <>
      <ErrorMessage message={salvage.error && describeError(salvage.error)} />
      <Button
        label='Keep what can be read'
        isLoading={salvage.isPending}
        onPress={() => salvage.mutate()}
      />
      {rows && (
        <ConfirmSheet
          title={`Entries that can be read: ${formatCount(rows.confessions.length)}`}
          message='Hyssop moves everything that it can read, check-ins and notes included, to a new journal and erases the damaged one. If you have a backup, restore it afterwards to bring back the rest.'
          confirmLabel='Repair'
          onConfirm={() => rebuildJournal(services, rows).then(onRepaired)}
          onClose={salvage.reset}
        />
      )}
    </>
  );
}
