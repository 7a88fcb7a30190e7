import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/_common/Button';
import { Sheet } from '@/components/_common/Sheet';
import { Text } from '@/components/_common/Text';
import { existingPassphraseFormSchema } from '@/core/transfer/passphrase';
import { describeTransferError } from '@/services/transfer/describeTransferError';
import { PassphraseField } from '../PassphraseField';

type OpenBackupSheetProps = {
  fileName: string;
  /** A rejection is shown beside the field. */
  onSubmit: (passphrase: string) => Promise<unknown>;
  onClose: () => void;
};

export function OpenBackupSheet({ fileName, onSubmit, onClose }: OpenBackupSheetProps) {
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: standardSchemaResolver(existingPassphraseFormSchema),
    defaultValues: { passphrase: '' },
  });
  const submit = handleSubmit(({ passphrase }) =>
    onSubmit(passphrase).catch((error: unknown) =>
      setError('passphrase', { message: describeTransferError(error) })
    )
  );

  return (
    <Sheet title='Open this backup' onClose={onClose}>
      <Text color='secondary'>Type the passphrase that you chose for {fileName}.</Text>
      <PassphraseField
        control={control}
        name='passphrase'
        label='Passphrase'
        returnKeyType='done'
        onSubmitEditing={() => submit()}
      />
      <Button label='Open backup' isLoading={formState.isSubmitting} onPress={submit} />
      <Button label='Cancel' variant='neutral' onPress={onClose} />
    </Sheet>
  );
}
