import type { PropsWithChildren } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import styled from 'styled-components/native';
import { CharacterCounter } from '@/components/_common/CharacterCounter';
import { Card, Fill, Row } from '@/components/_common/layout';
import { TextInput } from '@/components/_common/TextInput';
import type { EntryForm } from '@/core/journal/entrySchema';
import { MAX_ENTRY_LENGTH } from '@/core/limits';

type EntryTextFieldProps = PropsWithChildren<{
  control: Control<EntryForm>;
  onChangeText: (text: string) => void;
}>;

/** The only subscriber to the text, so a keystroke renders nothing else. Children are its tools. */
export function EntryTextField({ control, onChangeText, children }: EntryTextFieldProps) {
  const text = useWatch({ control, name: 'text' });
  return (
    <Page>
      <Input
        label='Your entry'
        placeholder='What weighs on you?'
        variant='serif'
        multiline
        autoFocus
        value={text}
        onChangeText={onChangeText}
      />
      <Toolbar $gap='sm'>
        {children}
        <Fill>
          <CharacterCounter text={text} limit={MAX_ENTRY_LENGTH} />
        </Fill>
      </Toolbar>
    </Page>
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
