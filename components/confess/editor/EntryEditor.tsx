import styled from 'styled-components/native';
import { CharacterCounter } from '@/components/_common/CharacterCounter';
import { Card, Fill, Row } from '@/components/_common/layout';
import { LeaveGuard } from '@/components/_common/LeaveGuard';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { Text } from '@/components/_common/Text';
import { TextInput } from '@/components/_common/TextInput';
import { MAX_ENTRY_LENGTH } from '@/core/limits';
import type { EntryDetail } from '@/services/journal/entryStore';
import { useAfterSave } from './_hooks/useAfterSave';
import { useEntryForm, type EntryFormSource } from './_hooks/useEntryForm';
import { DiscardDraftButton } from './DiscardDraftButton';
import { EditorActions } from './EditorActions';

type EntryEditorProps = EntryFormSource & { title: string; entry: EntryDetail | null };

export function EntryEditor({ title, entryId, entry, draft }: EntryEditorProps) {
  const form = useEntryForm({ entryId, entry, draft });
  const { closeEditor, askForGuidance } = useAfterSave(entryId, entry);

  const header = (
    <ScreenHeader title={title} leading='close'>
      {draft && !form.isAtRisk && (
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
      onSave={() => form.submit(closeEditor)}
      onSaveAndAsk={() => form.submit(askForGuidance)}
    />
  );

  return (
    <Screen layout='fixed' header={header} footer={footer}>
      <Page>
        <Input
          label='Your entry'
          placeholder='What weighs on you?'
          variant='serif'
          multiline
          autoFocus
          value={form.text}
          onChangeText={(text) => form.changeText(text)}
        />
        <Toolbar $gap='sm'>
          <Fill>
            <CharacterCounter text={form.text} limit={MAX_ENTRY_LENGTH} />
          </Fill>
        </Toolbar>
      </Page>
      <LeaveGuard hasUnsavedText={form.isAtRisk} />
    </Screen>
  );
}

const Page = styled(Card)`
  flex: 1;
  margin: 0 ${({ theme }) => theme.spacing.screen}px;
  padding-bottom: ${({ theme }) => theme.spacing.list}px;
`;

const Input = styled(TextInput)`
  flex: 1;
`;

const Toolbar = styled(Row)`
  padding-top: ${({ theme }) => theme.spacing.xs}px;
`;
