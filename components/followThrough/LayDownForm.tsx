import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useIsKeyboardVisible } from '@/components/_common/_hooks/useIsKeyboardVisible';
import { Button } from '@/components/_common/Button';
import { CharacterCounter } from '@/components/_common/CharacterCounter';
import { ErrorMessage } from '@/components/_common/ErrorMessage';
import { Row } from '@/components/_common/layout';
import { LeaveGuard } from '@/components/_common/LeaveGuard';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { Text } from '@/components/_common/Text';
import { TextButton } from '@/components/_common/TextButton';
import { DeleteEntriesSheet } from '@/components/confess/entry/DeleteEntriesSheet';
import { EntryText } from '@/components/confess/entry/EntryText';
import {
  layDownFormSchema,
  MAX_LAY_DOWN_NOTE_LENGTH,
  type LayDownFormValues,
} from '@/core/followThrough/layDownSchema';
import { useLayDownEntry } from '@/hooks/useLaidDownEntries';
import type { Entry } from '@/services/database/schema/journal';
import { describeError } from '@/services/describeError';
import type { ClosureOutcome } from './ClosureMessage';
import { NoteField } from './NoteField';

type LayDownFormProps = {
  entry: Entry;
  /** Disables the LeaveGuard. */
  isComplete: boolean;
  onComplete: (outcome: ClosureOutcome, note: string) => void;
};

export function LayDownForm({ entry, isComplete, onComplete }: LayDownFormProps) {
  const savedNote = entry.laidDownNote ?? '';
  const form = useForm<LayDownFormValues>({
    resolver: standardSchemaResolver(layDownFormSchema),
    defaultValues: { note: savedNote },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'note' });
  const layDownEntry = useLayDownEntry();
  const [isErasing, setIsErasing] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();

  const submitForm = form.handleSubmit(({ note }) =>
    layDownEntry.mutate(
      { entryId: entry.id, note },
      { onSuccess: () => onComplete('laid_down', note) }
    )
  );

  const footer = (
    <>
      <ErrorMessage message={layDownEntry.error && describeError(layDownEntry.error)} />
      <Button
        label='Lay it down'
        icon='leaf-outline'
        isLoading={layDownEntry.isPending}
        onPress={submitForm}
      />
      {!isKeyboardVisible && (
        <Row $justify='center'>
          <TextButton label='Erase it for good' color='danger' onPress={() => setIsErasing(true)} />
        </Row>
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title='Lay it down' />} footer={footer}>
      <Text color='secondary'>
        This entry will leave your list and rest under “Laid down”. You can bring it back at any
        time.
      </Text>
      <EntryText text={entry.text} isCollapsible />
      <NoteField
        label='What changed? (optional)'
        placeholder='A line to remember it by'
        value={field.value}
        errorMessage={fieldState.error?.message}
        footer={<CharacterCounter text={field.value} limit={MAX_LAY_DOWN_NOTE_LENGTH} />}
        onChangeText={field.onChange}
      />
      <LeaveGuard hasUnsavedText={!isComplete && field.value.trim() !== savedNote} />
      {isErasing && (
        <DeleteEntriesSheet
          verb='Erase'
          entryIds={[entry.id]}
          onDeleted={() => onComplete('erased', field.value)}
          onClose={() => setIsErasing(false)}
        />
      )}
    </Screen>
  );
}
