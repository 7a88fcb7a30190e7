import { useState } from 'react';
import { ConfirmSheet } from '@/components/_common/ConfirmSheet';
import { IconButton } from '@/components/_common/IconButton';
import { useGoBack } from '@/hooks/useGoBack';

export function DiscardDraftButton({ onDiscard }: { onDiscard: () => Promise<void> }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const goBack = useGoBack();
  return (
    <>
      <IconButton
        label='Discard draft'
        icon='trash-outline'
        color='secondary'
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title='Discard this draft?'
          message='What you have not saved will be erased.'
          confirmLabel='Discard'
          cancelLabel='Keep writing'
          onConfirm={() => onDiscard().then(goBack)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
