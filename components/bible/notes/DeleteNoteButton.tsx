import { useState } from 'react';
import { ConfirmSheet } from '@/components/_common/ConfirmSheet';
import { IconButton } from '@/components/_common/IconButton';
import { showToast } from '@/components/_common/toast';

type DeleteNoteButtonProps = { reference: string; onDelete: () => Promise<void> };

export function DeleteNoteButton({ reference, onDelete }: DeleteNoteButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteNote() {
    await onDelete();
    showToast('Note deleted');
  }

  return (
    <>
      <IconButton
        label={`Delete note on ${reference}`}
        icon='trash-outline'
        color='secondary'
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title='Delete this note?'
          message={`Your note on ${reference} will be removed from this phone. This cannot be undone.`}
          confirmLabel='Delete'
          onConfirm={deleteNote}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
