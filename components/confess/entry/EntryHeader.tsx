import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '@/components/_common/IconButton';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { formatDayAndTime } from '@/core/time/dates';
import { useGoBack } from '@/hooks/useGoBack';
import type { Entry } from '@/services/database/schema/journal';
import { DeleteEntriesSheet } from './DeleteEntriesSheet';

export function EntryHeader({ entry }: { entry: Entry }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <ScreenHeader title={formatDayAndTime(entry.createdAt)}>
      <IconButton
        label='Edit'
        icon='create-outline'
        onPress={() => navigation.navigate('Editor', { entryId: entry.id })}
      />
      <IconButton label='Delete' icon='trash-outline' onPress={() => setIsDeleting(true)} />
      {isDeleting && (
        <DeleteEntriesSheet
          entryIds={[entry.id]}
          onDeleted={goBack}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </ScreenHeader>
  );
}
