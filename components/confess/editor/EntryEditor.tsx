import { memo } from 'react';
import { LeaveGuard } from '@/components/_common/LeaveGuard';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { Text } from '@/components/_common/Text';
import { useDictation } from '@/components/speech/_hooks/useDictation';
import { DictationButton } from '@/components/speech/DictationButton';
import { DictationProblemSheet } from '@/components/speech/DictationProblemSheet';
import type { Entry } from '@/services/database/schema/journal';
import type { EntryDetail } from '@/services/journal/entryStore';
import { useAfterSave } from './_hooks/useAfterSave';
import { useEntryForm, type EntryFormSource } from './_hooks/useEntryForm';
import { DiscardDraftButton } from './DiscardDraftButton';
import { EditorActions } from './EditorActions';
import { EntryTextField } from './EntryTextField';

type EntryEditorProps = EntryFormSource & {
  title: string;
  entry: EntryDetail | null;
  hasDraft: boolean;
};

// Memoized, so that an autosave during typing renders nothing.
export const EntryEditor = memo(function EntryEditor(props: EntryEditorProps) {
  const { title, entryId, entry, initialDraft, hasDraft } = props;
  const form = useEntryForm({ entryId, entry, initialDraft });
  const { closeEditor, askForGuidance } = useAfterSave(entryId, entry);
  const dictation = useDictation({
    getText: form.getText,
    setText: (text) => form.changeText(text, 'voice'),
  });

  function handleTyping(text: string) {
    dictation.cancel();
    form.changeText(text, 'typed');
  }

  function saveEntry(onSaved: (savedEntry: Entry) => void) {
    dictation.cancel();
    return form.submit(onSaved);
  }

  const header = (
    <ScreenHeader title={title} leading='close'>
      {hasDraft && !form.isAtRisk && (
        <Text variant='caption' color='secondary' maxFontSizeMultiplier={1.2}>
          Draft kept
        </Text>
      )}
      {form.hasChanges && <DiscardDraftButton onDiscard={form.discardDraft} />}
    </ScreenHeader>
  );
  const footer = (
    <EditorActions
      errorMessage={form.errorMessage}
      onSave={() => saveEntry(closeEditor)}
      onSaveAndAsk={() => saveEntry(askForGuidance)}
    />
  );

  return (
    <Screen layout='fixed' header={header} footer={footer}>
      <EntryTextField control={form.control} onChangeText={handleTyping}>
        <DictationButton
          isListening={dictation.isListening}
          onStart={dictation.start}
          onStop={dictation.stop}
        />
      </EntryTextField>
      {dictation.problem && (
        <DictationProblemSheet problem={dictation.problem} onClose={dictation.cancel} />
      )}
      <LeaveGuard hasUnsavedText={form.isAtRisk} />
    </Screen>
  );
});
