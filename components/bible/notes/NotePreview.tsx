import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { Text } from '@/components/_common/Text';
import { Touchable } from '@/components/_common/Touchable';
import { usePreference } from '@/hooks/usePreference';
import type { NoteTarget } from '@/services/bible/noteDrafts';

export type NoteSummary = { target: NoteTarget; text: string; caption: string };

/** The first lines of a note, unless previews are hidden. A tap opens the note's editor. */
export function NotePreview(props: NoteSummary & { numberOfLines: number }) {
  const { target, text, caption, numberOfLines } = props;
  const navigation = useNavigation();
  const [hidePreviews] = usePreference('hidePreviews');
  const label = `Edit note on ${target.ref}, ${caption}`;

  return (
    <Container
      testID='note-preview'
      label={hidePreviews ? label : `${label}, ${text}`}
      onPress={() => navigation.navigate('VerseNote', target)}>
      {!hidePreviews && (
        <Text variant='serifSmall' numberOfLines={numberOfLines}>
          {text.trim()}
        </Text>
      )}
      <Text variant='caption' color='secondary'>
        {caption}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)`
  justify-content: center;
  gap: ${({ theme }) => theme.spacing.xs}px;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  padding-bottom: ${({ theme }) => theme.spacing.sm}px;
`;
