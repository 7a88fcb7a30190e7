import type { BookId } from '@/core/bible/books';
import type { TopicId } from '@/core/bible/topics';
import type { NoteTarget } from '@/services/bible/noteDrafts';
import { RootStack } from '../navigation/RootStack';
import { BookScreen } from './BookScreen';
import { NoteScreen } from './NoteScreen';
import { NotesScreen } from './NotesScreen';
import { ReaderScreen } from './ReaderScreen';
import { SearchScreen } from './SearchScreen';
import { TopicScreen } from './TopicScreen';

export type BibleRoutes = {
  /** `reference` is canonical: "Psalm 51" or "1 John 1:9". `startVerse` scrolls without marking. */
  Reader: { reference: string; startVerse?: number };
  BibleBook: { bookId: BookId };
  BibleSearch: undefined;
  BibleTopic: { topicId: TopicId };
  VerseNotes: undefined;
  VerseNote: NoteTarget;
};

export const bibleScreens = (
  <>
    <RootStack.Screen name='Reader' getComponent={() => ReaderScreen} />
    <RootStack.Screen name='BibleBook' getComponent={() => BookScreen} />
    <RootStack.Screen name='BibleSearch' getComponent={() => SearchScreen} />
    <RootStack.Screen name='BibleTopic' getComponent={() => TopicScreen} />
    <RootStack.Screen name='VerseNotes' getComponent={() => NotesScreen} />
    <RootStack.Screen
      name='VerseNote'
      getComponent={() => NoteScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
  </>
);
