import { useEffect, useState } from 'react';
import { DeleteButton } from '@/components/_common/DeleteButton';
import { Card } from '@/components/_common/layout';
import { LeaveGuard } from '@/components/_common/LeaveGuard';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { showToast } from '@/components/_common/toast';
import { EMPTY_CHECK_IN_FORM, toFormValues, type CheckInContent } from '@/core/peace/checkInSchema';
import { useDeleteCheckIn, useSaveCheckIn } from '@/hooks/useCheckIns';
import { useGoBack } from '@/hooks/useGoBack';
import type { CheckIn } from '@/services/database/schema/peace';
import { useCheckInForm } from './_hooks/useCheckInForm';
import { CheckInFields } from './CheckInFields';
import { DateField } from './DateField';
import { SaveCheckInButton } from './SaveCheckInButton';

type CheckInEditorProps = {
  title: string;
  checkInId: string;
  /** Null for a new check-in. */
  checkIn: CheckIn | null;
  initialDate: string;
};

export function CheckInEditor({ title, checkInId, checkIn, initialDate }: CheckInEditorProps) {
  const { form, submitForm } = useCheckInForm(
    checkIn ? toFormValues(checkIn) : EMPTY_CHECK_IN_FORM
  );
  const [localDate, setLocalDate] = useState(initialDate);
  const saveCheckIn = useSaveCheckIn();
  const deleteCheckIn = useDeleteCheckIn();
  const goBack = useGoBack();
  const hasChanges = form.formState.isDirty || localDate !== initialDate;
  const isFinished = saveCheckIn.isSuccess || deleteCheckIn.isSuccess;

  // In an effect, so that LeaveGuard is disabled before the screen closes.
  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished, goBack]);

  function saveContent(content: CheckInContent) {
    return saveCheckIn.mutateAsync({ ...content, id: checkInId, localDate });
  }

  async function confirmDeletion() {
    await deleteCheckIn.mutateAsync(checkInId);
    showToast('Check-in deleted');
  }

  const header = (
    <ScreenHeader title={title} leading='close'>
      {checkIn && (
        <DeleteButton
          label='Delete check-in'
          title='Delete this check-in?'
          message='It will be removed from this phone, with its note. This cannot be undone.'
          confirmLabel='Delete'
          onConfirm={confirmDeletion}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen
      header={header}
      footer={<SaveCheckInButton form={form} onPress={() => submitForm(saveContent)} />}>
      <DateField localDate={localDate} onChange={setLocalDate} />
      <Card>
        <CheckInFields form={form} title='How was your mood?' />
      </Card>
      <LeaveGuard hasUnsavedText={hasChanges && !isFinished} />
    </Screen>
  );
}
