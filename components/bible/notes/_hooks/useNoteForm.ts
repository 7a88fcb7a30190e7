import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useController, useForm } from 'react-hook-form';
import { showToast } from '@/components/_common/toast';
import { noteFormSchema, type NoteForm } from '@/core/bible/noteSchema';
import { hasCrisisPhrase } from '@/core/safety/crisisPhrases';
import { isNotBlank } from '@/core/text/textSchema';
import { useAutosave } from '@/hooks/useAutosave';
import { useGoBack } from '@/hooks/useGoBack';
import { useOpenSupportSheet } from '@/hooks/useSupportSheet';
import { useDeleteNote, useSaveNote, useWriteNoteDraft } from '@/hooks/useVerseNotes';
import type { NoteTarget } from '@/services/bible/noteDrafts';
import type { NoteContent } from '@/services/bible/noteStore';
import { describeError } from '@/services/describeError';

/** The note editor's text, with its validation, draft, save and deletion. */
export function useNoteForm(target: NoteTarget, { savedText, draftText }: NoteContent) {
  const goBack = useGoBack();
  const openSupportSheet = useOpenSupportSheet();
  const { control, handleSubmit } = useForm<NoteForm>({
    resolver: standardSchemaResolver(noteFormSchema),
    defaultValues: { text: draftText ?? savedText },
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const save = useSaveNote();
  const deletion = useDeleteNote();
  const draftWrite = useWriteNoteDraft();
  const autosave = useAutosave(draftWrite.mutate);

  function changeText(text: string) {
    field.onChange(text);
    autosave.schedule({ ...target, text: isNotBlank(text) && text !== savedText ? text : null });
  }

  async function saveNote({ text }: NoteForm) {
    // The draft is queued first, so it remains if the save fails.
    autosave.flush();
    try {
      await save.mutateAsync({ ...target, text });
    } catch {
      return; // `errorMessage` reports the failure.
    }
    goBack();
    if (hasCrisisPhrase(text)) openSupportSheet('offer');
    else showToast('Note saved');
  }

  async function discardDraft() {
    autosave.cancel();
    await draftWrite.mutateAsync({ ...target, text: null });
  }

  async function deleteNote() {
    autosave.cancel();
    await deletion.mutateAsync(target);
    goBack();
  }

  const storageError = save.error ?? draftWrite.error;
  const isClosing = [save, deletion].some(({ isPending, isSuccess }) => isPending || isSuccess);

  return {
    text: field.value,
    errorMessage:
      fieldState.error?.message ??
      (storageError && `Not saved, but your note is still here. ${describeError(storageError)}`),
    hasChanges: field.value !== savedText,
    /** True if the text is in neither the note nor its draft. */
    hasUnstoredText: draftWrite.isError && !isClosing,
    changeText,
    submitNote: () => handleSubmit(saveNote)(),
    discardDraft,
    deleteNote,
  };
}
