import { QueryFallback } from '@/components/_common/QueryFallback';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { NoteEditor } from '@/components/bible/notes/NoteEditor';
import { useNoteContent } from '@/hooks/useVerseNotes';
import type { ScreenProps } from '../navigation/routes';

export function NoteScreen({ route }: ScreenProps<'VerseNote'>) {
  const content = useNoteContent(route.params);
  if (content.data) return <NoteEditor target={route.params} content={content.data} />;

  return (
    <Screen header={<ScreenHeader title={route.params.ref} leading='close' />}>
      <QueryFallback query={content} errorTitle='The note could not open' cardCount={1} />
    </Screen>
  );
}
