import { useState } from 'react';
import { QueryFallback } from '@/components/_common/QueryFallback';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { CheckInEditor } from '@/components/peace/form/CheckInEditor';
import { useCheckIn } from '@/hooks/useCheckIns';
import { createId } from '@/services/createId';
import type { ScreenProps } from '../navigation/routes';

export function CheckInScreen({ route: { params } }: ScreenProps<'CheckIn'>) {
  // Assigning the id before the first save makes saving idempotent.
  const [checkInId] = useState(() => params.checkInId ?? createId());
  const { data: checkIn, error, refetch } = useCheckIn(checkInId);
  const title = params.checkInId ? 'Edit check-in' : 'New check-in';

  if (checkIn !== undefined) {
    return (
      <CheckInEditor
        title={title}
        checkInId={checkInId}
        checkIn={checkIn}
        initialDate={params.localDate}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={title} leading='close' />}>
      <QueryFallback
        query={{ error, refetch }}
        errorTitle='The check-in could not open'
        cardCount={2}
      />
    </Screen>
  );
}
