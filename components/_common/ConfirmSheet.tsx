import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { describeError } from '@/services/describeError';
import { Button } from './Button';
import { ErrorMessage } from './ErrorMessage';
import { Sheet } from './Sheet';
import { Text } from './Text';

type ConfirmSheetProps = PropsWithChildren<{
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** If it rejects, the sheet stays open and shows the error. */
  onConfirm: () => unknown;
  onClose: () => void;
}>;

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  const confirmation = useMutation({ mutationFn: async () => onConfirm(), onSuccess: onClose });
  const footer = (
    <>
      <ErrorMessage message={confirmation.error && describeError(confirmation.error)} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={confirmation.isPending}
        onPress={() => confirmation.mutateAsync().catch(() => undefined)}
      />
      <Button label={cancelLabel} variant='neutral' onPress={onClose} />
    </>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text color='secondary'>{message}</Text>
      {children}
    </Sheet>
  );
}
