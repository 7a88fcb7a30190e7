import { DeleteButton } from '@/components/_common/DeleteButton';
import { showToast } from '@/components/_common/toast';

type DeleteNoteButtonProps = { reference: string; onDelete: () => Promise<void> };

export function DeleteNoteButton({ reference, onDelete }: DeleteNoteButtonProps) {
  async function deleteNote() {
    await onDelete();
    showToast('Note deleted');
  }

  return (
    <DeleteButton
      label={`Delete note on ${reference}`}

      title='Delete this note?'
      message={`Your note on ${reference} will be removed from this phone. This cannot be undone.`}
      confirmLabel='Delete'
      onConfirm={deleteNote}
    />
  );
}
