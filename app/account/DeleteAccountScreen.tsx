import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { Controller, useForm } from 'react-hook-form';
import { Banner } from '@/components/_common/Banner';
import { Button } from '@/components/_common/Button';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { TextField } from '@/components/_common/TextField';
import { DeletionEffects } from '@/components/account/deletion/DeletionEffects';
import { useStartDeletion } from '@/context/accountDeletion';
import { DELETION_WORD, deletionFormSchema } from '@/core/account/deletion';
import { useAccount } from '@/hooks/useAccount';
import { useConfirmIdentity } from '@/hooks/useConfirmIdentity';
import { useIsOnline } from '@/hooks/useIsOnline';

export function DeleteAccountScreen() {
  const { data: account } = useAccount();
  const isOnline = useIsOnline();
  const confirmIdentity = useConfirmIdentity();
  const startDeletion = useStartDeletion();
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(deletionFormSchema),
    defaultValues: { confirmation: '' },
  });
  // Someone who never signed in has nothing on the server.
  const isBlocked = !isOnline && Boolean(account?.uid);

  async function deleteAccount() {
    if (await confirmIdentity()) startDeletion();
  }

  const footer = (
    <>
      <Controller
        control={control}
        name='confirmation'
        render={({ field }) => (
          <TextField
            label={`Type ${DELETION_WORD} to confirm`}
            value={field.value}
            onChangeText={field.onChange}
            autoCapitalize='characters'
            autoCorrect={false}
            returnKeyType='done'
          />
        )}
      />
      <Button
        label='Delete everything'
        variant='danger'
        disabled={isBlocked || !formState.isValid}
        onPress={handleSubmit(deleteAccount)}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title='Delete account' />} footer={footer}>
      {isBlocked && (
        <Banner
          role='alert'
          tone='danger'
          icon='cloud-offline-outline'
          message='You’re offline. Deleting needs a connection, so that nothing of yours is left on the server.'
        />
      )}
      <DeletionEffects />
    </Screen>
  );
}
