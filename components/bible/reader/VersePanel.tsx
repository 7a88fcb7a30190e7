import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { IconButton } from '@/components/_common/IconButton';
import { Card, Row } from '@/components/_common/layout';
import { SettingRow } from '@/components/_common/SettingRow';
import { Text } from '@/components/_common/Text';
import { formatReference, type VerseReference } from '@/core/bible/reference';
import { formatDay } from '@/core/time/dates';
import type { VerseNote } from '@/services/database/schema/bible';
import { CompanionRows } from '../companion/CompanionRows';
import { NotePreview } from '../notes/NotePreview';

type VersePanelProps = { verse: VerseReference; notes: VerseNote[]; onClose: () => void };

/** The actions for the selected verse. It is not modal, so the chapter stays readable. */
export function VersePanel({ verse, notes, onClose }: VersePanelProps) {
  const navigation = useNavigation();
  const ref = formatReference(verse);

  return (
    <Panel $background='background' onAccessibilityEscape={onClose}>
      <TitleRow $justify='space-between'>
        <Text role='heading' variant='bodyStrong'>
          {ref}
        </Text>
        <IconButton label='Close verse actions' icon='close' color='secondary' onPress={onClose} />
      </TitleRow>
      <ScrollView alwaysBounceVertical={false}>
        {notes.map((note) => (
          <NotePreview
            key={note.id}
            target={{ ref, noteId: note.id }}
            text={note.text}
            caption={`Your note · ${formatDay(note.updatedAt)}`}
            numberOfLines={2}
          />
        ))}
        <SettingRow
          title='Add a note'
          icon='create-outline'
          onPress={() => navigation.navigate('VerseNote', { ref })}
        />
        <CompanionRows verse={verse} />
      </ScrollView>
    </Panel>
  );
}

const Panel = styled(Card)`
  max-height: 55%;
  margin: 8px ${({ theme }) => theme.spacing.screen}px 12px;
  padding-top: 0;
  padding-bottom: ${({ theme }) => theme.spacing.sm}px;
`;

// The negative margin aligns the close icon with the rows' chevrons.
const TitleRow = styled(Row)`
  margin: 4px -12px -4px 0;
`;
