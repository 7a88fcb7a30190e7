import { useState } from 'react';
import { Button } from '@/components/_common/Button';
import { Sheet } from '@/components/_common/Sheet';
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
  const footer = (
    <>
      {bookId && <Button label='All books' variant='tinted' onPress={() => setBookId(null)} />}
      <Button label='Cancel' variant='neutral' onPress={onClose} />
    </>
  );

  function selectBook(selectedId: BookId) {
    if (getBook(selectedId).chapterCount === 1) onSelect({ bookId: selectedId, chapter: 1 });
    else setBookId(selectedId);
  }

  return (
    // The key resets the scroll offset between the two steps.
    <Sheet
      key={bookId}
      title={bookId ? getBook(bookId).name : 'Books'}
      footer={footer}
      onClose={onClose}>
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
