import { useState, type ComponentProps } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { IconButton } from './IconButton';

type DeleteButtonProps = Omit<ComponentProps<typeof ConfirmSheet>, 'isDestructive' | 'onClose'> & {
  label: string;
};

/** A bin icon that asks for confirmation. All props except `label` go to the ConfirmSheet. */
export function DeleteButton({ label, ...sheetProps }: DeleteButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        label={label}
        icon='trash-outline'
        color='secondary'
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet isDestructive {...sheetProps} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
