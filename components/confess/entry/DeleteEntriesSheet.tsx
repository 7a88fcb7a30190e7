import { ConfirmSheet } from '@/components/_common/ConfirmSheet';
import { useDeleteEntries } from '@/hooks/useEntries';

type DeleteEntriesSheetProps = {
  entryIds: string[];
  verb?: 'Delete' | 'Erase';
  onDeleted: () => void;
  onClose: () => void;
};

export function DeleteEntriesSheet(props: DeleteEntriesSheetProps) {
  const { entryIds, verb = 'Delete', onDeleted, onClose } = props;
  const deleteEntries = useDeleteEntries();
  const isSingle = entryIds.length === 1;

  return (
    <ConfirmSheet
      isDestructive
      title={isSingle ? `${verb} this entry?` : `${verb} these ${entryIds.length} entries?`}
      message='What you wrote, and any reflection on it, is erased from this phone for good.'
      confirmLabel={isSingle ? `${verb} entry` : `${verb} entries`}
      onConfirm={() => deleteEntries.mutateAsync(entryIds).then(onDeleted)}
      onClose={onClose}
    />
  );
}
