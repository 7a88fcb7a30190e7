import { DeleteButton } from '@/components/_common/DeleteButton';
import { useGoBack } from '@/hooks/useGoBack';

export function DiscardDraftButton({ onDiscard }: { onDiscard: () => Promise<void> }) {
  const goBack = useGoBack();
  return (
    <DeleteButton
      label='Discard draft'

      title='Discard this draft?'
      message='What you have not saved will be erased.'
      confirmLabel='Discard'
      cancelLabel='Keep writing'
      onConfirm={() => onDiscard().then(goBack)}
    />
  );
}
