import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Button } from '@/components/_common/Button';
import { NoticeScreen } from '@/components/startup/NoticeScreen';
import { useDatabase } from '@/context/database';
import { useServices } from '@/context/services';
import { eraseLocalData } from '@/services/account/accountDeletion';
import { DeletionProgress } from './DeletionProgress';

/** Erases the phone's data as soon as it mounts. */
export function LocalErasure({ onErased }: { onErased: () => void }) {
  const database = useDatabase();
  const services = useServices();
  const { mutate: erase, isError } = useMutation({
    mutationFn: () => eraseLocalData(database, services),
    onSuccess: onErased,
  });

  useEffect(() => erase(), [erase]);

  if (!isError) return <DeletionProgress />;
  return (
    <NoticeScreen
      icon='alert-circle-outline'
      tone='warning'
      title='This phone is not yet cleared'
      message='Nothing of yours is left on the server, but Hyssop could not erase everything here. Try again, or restart the phone.'
      footer={<Button label='Retry' onPress={erase} />}
    />
  );
}
