import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useCallback, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { entryFormSchema, type EntryForm } from '@/core/journal/entrySchema';
import { isNotBlank } from '@/core/text/textSchema';
import { useAutosave } from '@/hooks/useAutosave';
import { useWriteDraft } from '@/hooks/useDrafts';
import { useSaveEntry } from '@/hooks/useEntries';
import type { Draft, Entry } from '@/services/database/schema/journal';
import { describeError } from '@/services/describeError';
import { NEW_DRAFT_ID, type DraftContent } from '@/services/journal/draftStore';

export type EntryFormSource = { entryId: string; entry: Entry | null; initialDraft: Draft | null };

/** The editor's text, with its validation, draft and save. */
export function useEntryForm({ entryId, entry, initialDraft }: EntryFormSource) {
  // Saving changes `entry`, and the draft id must not change with it.
  const [originalEntry] = useState(entry);
  const savedText = originalEntry?.text ?? '';
  const source = useRef(initialDraft?.source ?? entry?.source ?? 'typed');
  const form = useForm<EntryForm>({
    resolver: standardSchemaResolver(entryFormSchema),
    defaultValues: { text: initialDraft?.text ?? savedText },
  });
  const { control } = form;
  const { errors, isSubmitted } = form.formState;
  const hasChanges = useWatch({ control, name: 'text', compute: (text) => text !== savedText });
  const saveEntry = useSaveEntry();
  const { writeDraft, draftError } = useWriteDraft(originalEntry ? entryId : NEW_DRAFT_ID);
  const autosave = useAutosave(
    // `draftError` reports a failure.
    useCallback(
      (content: DraftContent | null) => writeDraft(content).catch(() => undefined),
      [writeDraft]
    )
  );

  function changeText(text: string, inputSource: Entry['source']) {
    if (inputSource === 'voice') source.current = 'voice';
    form.setValue('text', text, { shouldValidate: isSubmitted });
    const needsDraft = isNotBlank(text) && text !== savedText;
    autosave.schedule(needsDraft ? { text, source: source.current } : null);
  }

  /** Calls `onSaved` only if the text is valid and stored. Otherwise `errorMessage` says why. */
  function submit(onSaved: (savedEntry: Entry) => void) {
    return form.handleSubmit(async ({ text }) => {
      // Queued before the save, which removes the draft. If the save fails, the draft remains.
      autosave.flush();
      const input = { id: entryId, text, source: source.current };
      await saveEntry.mutateAsync(input).then(onSaved, () => undefined);
    })();
  }

  async function discardDraft() {
    autosave.cancel();
    await writeDraft(null);
  }

  const storageError = saveEntry.error ?? draftError;
  const storageMessage =
    storageError && `Not saved, but your words are still here. ${describeError(storageError)}`;

  return {
    control,
    errorMessage: errors.text?.message ?? storageMessage,
    hasChanges,
    /** True if leaving now would lose the text. */
    isAtRisk: draftError !== null && !saveEntry.isPending && !saveEntry.isSuccess,
    getText: () => form.getValues('text'),
    changeText,
    submit,
    discardDraft,
  };
}
