import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/_common/Button';
import { Sheet } from '@/components/_common/Sheet';
import { Text } from '@/components/_common/Text';
import { MIN_PASSPHRASE_LENGTH, newPassphraseFormSchema } from '@/core/transfer/passphrase';
import { PassphraseField } from '../PassphraseField';

type NewPassphraseSheetProps = {
  onSubmit: (passphrase: string) => Promise<void>;
  onClose: () => void;
};

export function NewPassphraseSheet({ onSubmit, onClose }: NewPassphraseSheetProps) {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: standardSchemaResolver(newPassphraseFormSchema),
    defaultValues: { passphrase: '', confirmation: '' },
  });
  const submit = handleSubmit(({ passphrase }) => onSubmit(passphrase));

  // The buttons scroll with the fields: a fixed footer leaves a small phone no room to type.
  return (
    <Sheet title='Choose a passphrase' onClose={onClose}>
      <Text color='secondary'>
        Use {MIN_PASSPHRASE_LENGTH} characters or more. If you forget it, nobody can open the
        backup, not even us.
      </Text>
      <PassphraseField
        control={control}
        name='passphrase'
        label='Passphrase'
        returnKeyType='next'
        submitBehavior='submit'
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <PassphraseField
        control={control}
        name='confirmation'
        label='Passphrase again'
        returnKeyType='done'
        onSubmitEditing={() => submit()}
      />
      <Button label='Make backup' onPress={submit} />
      <Button label='Cancel' variant='neutral' onPress={onClose} />
    </Sheet>
  );
}
