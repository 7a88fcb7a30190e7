import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { useBibleNavigation } from '@/components/bible/_hooks/useBibleNavigation';
import { ChapterGrid } from '@/components/bible/books/ChapterGrid';
import { getBook } from '@/core/bible/books';
import { formatReference } from '@/core/bible/reference';
import { useBookText } from '@/hooks/useBible';
import type { ScreenProps } from '../navigation/routes';

export function BookScreen({ route }: ScreenProps<'BibleBook'>) {
  const { bookId } = route.params;
  const { openPassage } = useBibleNavigation();
  // Loads while the user chooses, so the reader's first render has its text.
  useBookText(bookId);
  return (
    <Screen header={<ScreenHeader title={getBook(bookId).name} />}>
      <ChapterGrid
        bookId={bookId}
        tileColor='card'
        onSelect={(chapter) => openPassage(formatReference(chapter))}
      />
    </Screen>
  );
}
