import { useState } from 'react';
import { Button } from '@/components/_common/Button';
import { Sheet } from '@/components/_common/Sheet';
import { TextButton } from '@/components/_common/TextButton';
import { getBook, type BookId } from '@/core/bible/books';
import type { ChapterReference } from '@/core/bible/chapters';
import { BookList } from './BookList';
import { ChapterGrid } from './ChapterGrid';

type ChapterPickerSheetProps = {
  current: ChapterReference;
  onSelect: (chapter: ChapterReference) => void;
  onClose: () => void;
};

export function ChapterPickerSheet({ current, onSelect, onClose }: ChapterPickerSheetProps) {
  const [bookId, setBookId] = useState<BookId | null>(current.bookId);

  function selectBook(selectedId: BookId) {
    if (getBook(selectedId).chapterCount === 1) onSelect({ bookId: selectedId, chapter: 1 });
    else setBookId(selectedId);
  }

  return (
    // The key resets the scroll offset between the two steps.
    <Sheet
      key={bookId}
      title={bookId ? getBook(bookId).name : 'Books'}
      footer={<Button label='Cancel' variant='neutral' onPress={onClose} />}
      onClose={onClose}>
      {bookId && (
        <TextButton label='All books' icon='chevron-back' onPress={() => setBookId(null)} />
      )}
      {bookId ? (
        <ChapterGrid
          bookId={bookId}
          currentChapter={bookId === current.bookId ? current.chapter : undefined}
          tileColor='background'
          onSelect={onSelect}
        />
      ) : (
        <BookList initialTestament={getBook(current.bookId).testament} onSelect={selectBook} />
      )}
    </Sheet>
  );
}
