import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { NoteList } from '@/components/bible/notes/NoteList';

export function NotesScreen() {
  return (
    <Screen layout='fixed' header={<ScreenHeader title='My notes' />}>
      <NoteList />
    </Screen>
  );
}
