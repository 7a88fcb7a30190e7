import { useFormState } from 'react-hook-form';
import { Button } from '@/components/_common/Button';
import { ErrorMessage } from '@/components/_common/ErrorMessage';
import { describeSaveError } from '@/services/peace/checkInErrors';
import type { CheckInForm } from './_hooks/useCheckInForm';

type SaveCheckInButtonProps = {
  form: CheckInForm;
  draftError?: Error | null;
  onPress: () => Promise<void>;
};

/** Also shows the mood field's error, because that field can be scrolled out of view. */
export function SaveCheckInButton({ form, draftError, onPress }: SaveCheckInButtonProps) {
  const { errors } = useFormState({ control: form.control });
  const storageMessage = errors.root?.message ?? (draftError && describeSaveError(draftError));
  return (
    <>
      <ErrorMessage message={errors.mood?.message ?? storageMessage} />
      <Button label='Save check-in' onPress={onPress} />
    </>
  );
}
