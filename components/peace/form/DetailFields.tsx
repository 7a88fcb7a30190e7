import { useController } from 'react-hook-form';
import { CharacterCounter } from '@/components/_common/CharacterCounter';
import { Column } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { TextField } from '@/components/_common/TextField';
import { MAX_CHECK_IN_NOTE_LENGTH } from '@/core/limits';
import { CALM_LABELS } from '@/core/peace/ratings';
import type { CheckInForm } from './_hooks/useCheckInForm';
import { RatingScale } from './RatingScale';

// A longer note scrolls inside the input, which keeps the caret above the keyboard.
const NOTE_STYLE = { maxHeight: 160 };

/** The optional calm rating and note. */
export function DetailFields({ form }: { form: CheckInForm }) {
  const calm = useController({ control: form.control, name: 'calm' });
  const note = useController({ control: form.control, name: 'note' });

  return (
    <Column $gap='list'>
      <Column>
        <Text role='heading' variant='bodyStrong'>
          Calm
        </Text>
        <Text variant='footnote' color='secondary'>
          Optional. Tap a number again to clear it.
        </Text>
      </Column>
      <RatingScale
        name='Calm'
        labels={CALM_LABELS}
        value={calm.field.value}
        onSelect={(rating) => calm.field.onChange(rating === calm.field.value ? null : rating)}
      />
      <TextField
        multiline
        label='Note'
        placeholder='Anything you want to remember'
        variant='serifSmall'
        style={NOTE_STYLE}
        value={note.field.value}
        errorMessage={note.fieldState.error?.message}
        footer={<CharacterCounter text={note.field.value} limit={MAX_CHECK_IN_NOTE_LENGTH} />}
        onChangeText={note.field.onChange}
      />
    </Column>
  );
}
