import { useEffect, useState } from 'react';
import { ErrorState } from '@/components/_common/ErrorState';
import { Card } from '@/components/_common/layout';
import { SkeletonLines } from '@/components/_common/Skeleton';
import {
  EMPTY_CHECK_IN_FORM,
  type CheckInContent,
  type CheckInFormValues,
} from '@/core/peace/checkInSchema';
import { useAutosave } from '@/hooks/useAutosave';
import { useAddCheckInForToday } from '@/hooks/useCheckIns';
import { useSetStoredValue, useStoredValue } from '@/hooks/useStoredValue';
import { CHECK_IN_DRAFT } from '@/services/peace/storedValues';
import { useCheckInForm } from './_hooks/useCheckInForm';
import { CheckInFields } from './CheckInFields';
import { SaveCheckInButton } from './SaveCheckInButton';

export function TodayCheckInCard({ onSaved }: { onSaved: () => void }) {
  const { data: draft, error, isPending, isLoadingError, refetch } = useStoredValue(CHECK_IN_DRAFT);
  return (
    <Card $gap='list'>
      {isPending && <SkeletonLines lineCount={11} />}
      {isLoadingError && (
        <ErrorState title='The check-in could not open' error={error} onRetry={refetch} />
      )}
      {draft && <TodayCheckInForm draft={draft} onSaved={onSaved} />}
    </Card>
  );
}

function TodayCheckInForm({ draft, onSaved }: { draft: CheckInFormValues; onSaved: () => void }) {
  const { form, submitForm } = useCheckInForm(draft);
  const addCheckIn = useAddCheckInForToday();
  const writeDraft = useSetStoredValue(CHECK_IN_DRAFT);
  const autosave = useAutosave(writeDraft.mutate);
  // The key of CheckInFields: each save remounts it, which collapses its optional sections.
  const [saveCount, setSaveCount] = useState(0);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => autosave.schedule(values),
      }),
    [form, autosave]
  );

  async function saveContent(content: CheckInContent) {
    // Queued before the insert, which clears the draft. If the insert fails, the draft remains.
    autosave.flush();
    await addCheckIn.mutateAsync(content);
    form.reset(EMPTY_CHECK_IN_FORM);
    setSaveCount((count) => count + 1);
    onSaved();
  }

  return (
    <>
      <CheckInFields key={saveCount} form={form} title='How is your mood?' />
      <SaveCheckInButton
        form={form}
        draftError={writeDraft.error}
        onPress={() => submitForm(saveContent)}
      />
    </>
  );
}
