import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { IconButton } from '@/components/_common/IconButton';
import { Card, Fill, Row } from '@/components/_common/layout';
import { TextButton } from '@/components/_common/TextButton';
import { useDeleteNote } from '@/hooks/useVerseNotes';
import { useBibleNavigation } from '../_hooks/useBibleNavigation';
import { DeleteNoteButton } from './DeleteNoteButton';
import { NotePreview, type NoteSummary } from './NotePreview';

export function NoteCard({ note }: { note: NoteSummary }) {
  const navigation = useNavigation();
  const { openPassage } = useBibleNavigation();
  const deleteNote = useDeleteNote();
  const { ref: reference, noteId } = note.target;

  return (
    <Container>
      <TitleRow>
        <Fill $align='flex-start'>
          <TextButton
            label={reference}
            accessibilityHint='Opens the verse in the Bible'
            trailingIcon='chevron-forward'
            onPress={() => openPassage(reference)}
          />
        </Fill>
        <IconButton
          label={`Edit note on ${reference}`}
          icon='create-outline'
          color='secondary'
          onPress={() => navigation.navigate('VerseNote', note.target)}
        />
        <DeleteNoteButton
          // The list recycles cards, and an open confirmation must not transfer to another note.
          key={noteId ?? reference}
          reference={reference}
          onDelete={() => deleteNote.mutateAsync(note.target)}
        />
      </TitleRow>
      <NotePreview {...note} numberOfLines={5} />
    </Container>
  );
}

const Container = styled(Card)`
  padding-top: ${({ theme }) => theme.spacing.xs}px;
  padding-bottom: 6px;
  border-radius: ${({ theme }) => theme.radius.card}px;
`;

const TitleRow = styled(Row)`
  margin-right: -10px;
`;
