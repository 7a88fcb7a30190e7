import styled from 'styled-components/native';
import { useIsKeyboardVisible } from '@/components/_common/_hooks/useIsKeyboardVisible';
import { Button } from '@/components/_common/Button';
import { CharacterCounter } from '@/components/_common/CharacterCounter';
import { ErrorMessage } from '@/components/_common/ErrorMessage';
import { Card, Divider, Fill, Row } from '@/components/_common/layout';
import { LeaveGuard } from '@/components/_common/LeaveGuard';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { MAX_BAR_FONT_SCALE, Text } from '@/components/_common/Text';
import { TextInput } from '@/components/_common/TextInput';
import { DiscardDraftButton } from '@/components/confess/editor/DiscardDraftButton';
import { MAX_VERSE_NOTE_LENGTH } from '@/core/limits';
import { usePassageText } from '@/hooks/useBible';
import type { NoteTarget } from '@/services/bible/noteDrafts';
import type { NoteContent } from '@/services/bible/noteStore';
import { useNoteForm } from './_hooks/useNoteForm';
import { DeleteNoteButton } from './DeleteNoteButton';

export function NoteEditor({ target, content }: { target: NoteTarget; content: NoteContent }) {
  const { ref: reference, noteId } = target;
  const form = useNoteForm(target, content);
  const { data: verseText } = usePassageText(reference);
  const isKeyboardVisible = useIsKeyboardVisible();

  const header = (
    <ScreenHeader title={reference} leading='close'>
      {form.hasChanges && <DiscardDraftButton onDiscard={form.discardDraft} />}
      {!form.hasChanges && noteId !== undefined && (
        <DeleteNoteButton reference={reference} onDelete={form.deleteNote} />
      )}
    </ScreenHeader>
  );
  const footer = (
    <>
      <ErrorMessage message={form.errorMessage} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} />
      <Button label='Save note' onPress={form.submitNote} />
    </>
  );

  return (
    <Screen layout='fixed' header={header} footer={footer}>
      <EditorCard $gap='sm'>
        <Text
          variant='serifItalic'
          color='secondary'
          numberOfLines={isKeyboardVisible ? 2 : 5}
          maxFontSizeMultiplier={1.2}>
          {verseText}
        </Text>
        <Divider />
        <Input
          label='Your note'
          placeholder='Your note on this verse'
          variant='serif'
          multiline
          autoFocus
          value={form.text}
          onChangeText={form.changeText}
        />
        <Row $gap='sm'>
          {content.draftText !== null && !form.hasUnstoredText && (
            <Text variant='caption' color='secondary' maxFontSizeMultiplier={1.2}>
              Draft kept
            </Text>
          )}
          <Fill>
            <CharacterCounter text={form.text} limit={MAX_VERSE_NOTE_LENGTH} />
          </Fill>
        </Row>
      </EditorCard>
      <LeaveGuard hasUnsavedText={form.hasUnstoredText} />
    </Screen>
  );
}

const EditorCard = styled(Card)`
  flex: 1;
  margin: 0 ${({ theme }) => theme.spacing.screen}px;
`;

// With a minimum height, the verse above shrinks first when the keyboard leaves little room.
const Input = styled(TextInput)`
  flex: 1;
  min-height: 56px;
`;
